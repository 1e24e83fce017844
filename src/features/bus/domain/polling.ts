import { ageOf, MINUTE, SECOND } from '@/core/time';

export const MAX_CARD_REQUESTS = 4;

const REFRESH_MS = 30 * SECOND;
const SLOWEST_REFRESH_MS = 2 * MINUTE;
const EMPTY_RECHECK_MS = SECOND;

export type Watcher = 'board' | 'card';

/**
 * How young a request must be to serve a new watcher. LTA updates every 20 s,
 * but a board always asks, unless a request has only just left.
 */
const REUSE_MS: Record<Watcher, number> = {
  card: 20 * SECOND,
  board: 3 * SECOND,
};

/** The asking that is going on for one stop. */
export interface Poll {
  watchers: Record<Watcher, number>;
  /** When the last request started. */
  askedAt: number;
  /** The request whose reply is awaited. Any earlier one is ignored. */
  pending: Promise<void> | null;
  isWantedNow: boolean;
  failures: number;
  /** When an empty reply came that a second one has yet to confirm. */
  doubtedAt: number | null;
}

export const newPoll = (): Poll => ({
  watchers: { board: 0, card: 0 },
  askedAt: -Infinity,
  pending: null,
  isWantedNow: false,
  failures: 0,
  doubtedAt: null,
});

export const isWatched = ({ watchers }: Poll): boolean =>
  watchers.board + watchers.card > 0;

/** Whether a new watcher can make do with the last request. */
export const canReuse = (poll: Poll, watcher: Watcher, now: number): boolean =>
  ageOf(poll.askedAt, now) < REUSE_MS[watcher] &&
  (watcher === 'card' || poll.pending !== null);

/** How long until the stop's next request is due; 0 or less is now. */
export function waitFor(poll: Poll, now: number): number {
  if (poll.isWantedNow) return 0;
  if (poll.pending) return Infinity;
  if (poll.doubtedAt !== null) {
    return EMPTY_RECHECK_MS - ageOf(poll.doubtedAt, now);
  }
  const backOff = poll.watchers.board > 0 ? 1 : 2 ** poll.failures;
  const interval = Math.min(REFRESH_MS * backOff, SLOWEST_REFRESH_MS);
  return interval - ageOf(poll.askedAt, now);
}
