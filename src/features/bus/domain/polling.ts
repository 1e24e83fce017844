// When a stop is asked for. Every time here is steady time.
import { backOff, SECOND } from '@/core/time';
import {
  FEED_UPDATE_MS,
  REPLY_LIFETIME_MS,
  type Answer,
  type Outcome,
} from './stop-arrivals';

export const MAX_CARD_REQUESTS = 4;

const REFRESH_MS = 30 * SECOND;
const FIRST_RETRY_MS = 2 * SECOND;
const FIRST_RECHECK_MS = SECOND;

/** With a slow reply on top, times are still back within 30 s of the feed. */
const SLOWEST_RETRY_MS = 25 * SECOND;

export type Watcher = 'board' | 'card';

/** Where a stop's request stands. */
export type Request =
  /** It leaves as soon as the app may ask and there is room. */
  | { status: 'queued' }
  /** Whoever else wants this stop joins it. */
  | { status: 'out'; settled: Promise<void> }
  /** The last one has ended, and the next is due later if anyone watches. */
  | { status: 'resting'; dueAt: number };

/** The asking that is going on for one stop. */
export interface Poll {
  request: Request;
  /** When the last request left. */
  askedAt: number;
  /** A prefetch counts until the first screen takes its request over. */
  wantedBy: Record<Watcher | 'prefetch', number>;
  /** Requests are numbered, so that a late reply never replaces a newer one. */
  lastAsked: number;
  lastAnswered: number;
}

export const newPoll = (): Poll => ({
  request: { status: 'queued' },
  askedAt: -Infinity,
  wantedBy: { board: 0, card: 0, prefetch: 0 },
  lastAsked: 0,
  lastAnswered: 0,
});

export const isWatched = ({ wantedBy }: Poll): boolean =>
  wantedBy.board + wantedBy.card > 0;

/** Queues a request, or joins the one that is out. */
export function want(poll: Poll): void {
  if (poll.request.status !== 'out') poll.request = { status: 'queued' };
}

/** Boards go first, then whichever stop has waited longest, so none starves. */
export const compareTurns = (a: Poll, b: Poll): number =>
  b.wantedBy.board - a.wantedBy.board ||
  Number(a.askedAt > b.askedAt) - Number(a.askedAt < b.askedAt);

/** Whether the last request is too young for LTA to have anything newer. */
export const isRecent = ({ askedAt }: Poll, now: number): boolean =>
  now - askedAt < FEED_UPDATE_MS;

/** Whether nobody wants the stop, and its reply is too old to show. */
export const isForgettable = (poll: Poll, now: number): boolean =>
  !isWatched(poll) &&
  waitFor(poll, now) > 0 &&
  now - poll.askedAt > REPLY_LIFETIME_MS;

/** Whether a new watcher needs a new request. A board reuses only a prefetch. */
export function needsRequest(
  poll: Poll,
  watcher: Watcher,
  now: number,
): boolean {
  if (poll.wantedBy[watcher] > 0) return false;
  const mayReuse = watcher === 'card' || poll.wantedBy.prefetch > 0;
  return !(mayReuse && isRecent(poll, now));
}

/** How long until the stop's next request is due; 0 or less is now. */
export function waitFor(poll: Poll, now: number): number {
  const { request, wantedBy } = poll;
  if (request.status === 'queued') {
    return isWatched(poll) || wantedBy.prefetch > 0 ? 0 : Infinity;
  }
  return request.status === 'resting' && isWatched(poll)
    ? request.dueAt - now
    : Infinity;
}

/** When the next request is due, after one that ended this way. */
export function dueAfter(
  outcome: Outcome,
  { askedAt, receivedAt }: Answer,
): number {
  switch (outcome.status) {
    case 'answered':
      return askedAt + REFRESH_MS;
    case 'failed':
      return Math.min(
        receivedAt + backOff(outcome.tries, FIRST_RETRY_MS, Infinity),
        askedAt + SLOWEST_RETRY_MS,
      );
    case 'doubted':
      return Math.min(
        receivedAt + backOff(outcome.tries, FIRST_RECHECK_MS, Infinity),
        outcome.until,
      );
  }
}
