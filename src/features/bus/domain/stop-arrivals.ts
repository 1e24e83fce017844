// What the feed's answers come to for one stop, and which of them to believe.
import { FEED_TIMEOUT_MS } from '@/core/http';
import type { Result } from '@/core/result';
import { MINUTE, SECOND } from '@/core/time';
import type { BusArrival } from './bus-arrival';
import { LONGEST_WAIT_MINUTES } from './countdown';

/** Rows go at this age. */
export const REPLY_LIFETIME_MS = 5 * MINUTE;

/** LTA updates this often, so a glitch can last as long. */
export const FEED_UPDATE_MS = 20 * SECOND;

/** Even a stop with no buses due is asked twice before it is called empty. */
const EMPTY_CONFIRM_MS = SECOND;

/** A running feed times no bus this long ago, or this far ahead. */
const LONG_GONE_MS = 3 * MINUTE;
const FAR_AHEAD_MS = LONGEST_WAIT_MINUTES * MINUTE;

/** Only a reply that waited out the phone's sleep can take longer. */
const SLOWEST_REPLY_MS = 2 * FEED_TIMEOUT_MS;

export interface Reply {
  services: BusArrival[];
  /** By the feed's clock, for showing. */
  fetchedAt: number;
  /** In steady time, for its age. */
  receivedAt: number;
}

/** How the latest tries went. `tries` counts those in a row that went this way. */
export type Outcome =
  | { status: 'answered' }
  | { status: 'failed'; tries: number }
  /** The replies are empty, but are not believed before `until`, in steady time. */
  | { status: 'doubted'; tries: number; until: number };

/** What is known of one stop: its last good reply, and how the last try went. */
export interface StopArrivals {
  reply: Reply | null;
  outcome: Outcome;
}

/** The end of one request. `askedAt` and `receivedAt` are in steady time. */
export interface Answer {
  result: Result<BusArrival[]>;
  askedAt: number;
  receivedAt: number;
  now: number;
}

const waitsOf = (services: BusArrival[], now: number): number[] =>
  services.flatMap(({ nextBuses }) =>
    nextBuses.flatMap(({ estimatedArrival: due }) =>
      due === null ? [] : due - now,
    ),
  );

/** The answer's services, or `null` if they cannot pass for live times. */
export function liveServices(answer: Answer): BusArrival[] | null {
  const { result, askedAt, receivedAt, now } = answer;
  if (!result.ok || receivedAt - askedAt > SLOWEST_REPLY_MS) return null;
  const waits = waitsOf(result.value, now);
  const isCurrent =
    waits.length === 0 ||
    waits.some((wait) => wait > -LONG_GONE_MS && wait <= FAR_AHEAD_MS);
  return isCurrent ? result.value : null;
}

/** How long empty replies must go on before they replace this one. */
function doubtSpan(reply: Reply | null, { receivedAt, now }: Answer): number {
  if (!reply || receivedAt - reply.receivedAt >= REPLY_LIFETIME_MS) {
    return EMPTY_CONFIRM_MS;
  }
  if (reply.services.length === 0) return 0;
  const hasBusesDue = waitsOf(reply.services, now).some((wait) => wait > 0);
  return hasBusesDue ? FEED_UPDATE_MS : EMPTY_CONFIRM_MS;
}

/** What is known of a stop after one more answer. */
export function afterAnswer(
  known: StopArrivals | undefined,
  answer: Answer,
): StopArrivals {
  const { reply = null, outcome } = known ?? {};
  const { receivedAt, now } = answer;
  const services = liveServices(answer);

  if (!services) {
    const tries = outcome?.status === 'failed' ? outcome.tries + 1 : 1;
    return { reply, outcome: { status: 'failed', tries } };
  }
  // LTA sometimes sends a busy stop as empty.
  if (services.length === 0) {
    const { tries, until } =
      outcome?.status === 'doubted'
        ? outcome
        : { tries: 0, until: receivedAt + doubtSpan(reply, answer) };
    if (receivedAt < until) {
      return { reply, outcome: { status: 'doubted', tries: tries + 1, until } };
    }
  }
  return {
    reply: { services, fetchedAt: now, receivedAt },
    outcome: { status: 'answered' },
  };
}
