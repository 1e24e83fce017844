import type { ClockReading } from '@/core/clock';
import { SECOND } from '@/core/time';
import { REPLY_LIFETIME_MS, type StopArrivals } from './stop-arrivals';

/** A refresh and its time limit fit in this, so an older reply missed one. */
const LIVE_MS = 45 * SECOND;

export interface Freshness {
  /**
   * `waiting` is for a first reply, for one to replace what grew old while
   * nobody looked, or for empty replies to be confirmed. Rows are greyed unless
   * `live`.
   */
  status: 'live' | 'waiting' | 'unavailable';
  /** Whether the reply is young enough to show at all. */
  isUsable: boolean;
}

/** How far a stop's times can be trusted right now. */
export function freshnessOf(
  arrivals: StopArrivals | undefined,
  isOnline: boolean,
  { steady, unsureAt }: ClockReading,
): Freshness {
  const receivedAt = arrivals?.reply?.receivedAt ?? -Infinity;
  const age = steady - receivedAt;
  const isUsable = age < REPLY_LIFETIME_MS;
  const outcome = arrivals?.outcome.status;
  if (!isOnline || outcome === 'failed') {
    return { status: 'unavailable', isUsable };
  }
  const isLive =
    outcome === 'answered' && age < LIVE_MS && receivedAt >= unsureAt;
  return { status: isLive ? 'live' : 'waiting', isUsable };
}
