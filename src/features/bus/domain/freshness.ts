import { ageOf, MINUTE, SECOND } from '@/core/time';
import type { BusArrival } from './bus-arrival';

/** Rows go at this age. */
export const REPLY_LIFETIME_MS = 5 * MINUTE;

/** A refresh and its time limit fit in this, so an older reply missed one. */
export const LIVE_MS = 45 * SECOND;

export interface Reply {
  services: BusArrival[];
  fetchedAt: number;
}

/** What is known of one stop: its last good reply, and how the last try went. */
export interface StopArrivals {
  reply: Reply | null;
  hasFailed: boolean;
}

export interface Freshness {
  /**
   * `waiting` is for a first reply, or for one to replace what grew old while
   * nobody looked. Rows are greyed unless `live`.
   */
  status: 'live' | 'waiting' | 'unavailable';
  /** Whether the reply is young enough to show at all. */
  isUsable: boolean;
}

/** How far a stop's times can be trusted right now. */
export function freshnessOf(
  arrivals: StopArrivals | undefined,
  isOnline: boolean,
  now: number,
): Freshness {
  const age = arrivals?.reply ? ageOf(arrivals.reply.fetchedAt, now) : Infinity;
  const isUsable = age < REPLY_LIFETIME_MS;
  if (!isOnline || arrivals?.hasFailed) {
    return { status: 'unavailable', isUsable };
  }
  return { status: age < LIVE_MS ? 'live' : 'waiting', isUsable };
}
