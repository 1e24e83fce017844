import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/core/clock';
import {
  mayRequest,
  onResume,
  type DeviceStatusStore,
} from '@/core/device-status';
import type { Pacer } from '@/core/pacer';
import type { BusDataSource } from './bus-data-source';
import {
  compareTurns,
  dueAfter,
  isForgettable,
  isRecent,
  isWatched,
  MAX_CARD_REQUESTS,
  needsRequest,
  newPoll,
  waitFor,
  want,
  type Poll,
  type Watcher,
} from './polling';
import {
  afterAnswer,
  liveServices,
  type Answer,
  type StopArrivals,
} from './stop-arrivals';

/** The one in-memory store of arrivals, shared by every screen. */
export interface Arrivals {
  store: StoreApi<ReadonlyMap<string, StopArrivals>>;
  /** Keeps these stops fresh until the returned function is called. */
  watch(codes: readonly string[], watcher: Watcher): () => void;
  /** Asks once. The board or card that opens next joins or reuses the request. */
  prefetch(codes: readonly string[]): void;
  /** Asks for every watched stop, or joins its request; settles when they end. */
  refresh(): Promise<void>;
}

interface ArrivalsTools {
  clock: Clock;
  device: DeviceStatusStore;
  pacer: Pacer;
  signal: AbortSignal;
}

export function createArrivals(
  source: BusDataSource,
  { clock, device, pacer, signal }: ArrivalsTools,
): Arrivals {
  const store = createStore<ReadonlyMap<string, StopArrivals>>(() => new Map());
  const polls = new Map<string, Poll>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const watchedPolls = (): Poll[] => [...polls.values()].filter(isWatched);
  const requestsOut = (): Promise<void>[] =>
    [...polls.values()].flatMap(({ request }) =>
      request.status === 'out' ? request.settled : [],
    );

  function pollOf(code: string): Poll {
    const poll = polls.get(code) ?? newPoll();
    polls.set(code, poll);
    return poll;
  }

  function settle(code: string, poll: Poll, id: number, answer: Answer): void {
    const isAwaited = id === poll.lastAsked && poll.request.status === 'out';
    // A request that was given up on still counts if it brings newer times.
    const isNews = id > poll.lastAnswered && liveServices(answer) !== null;
    if (!isAwaited && !isNews) return;

    const arrivals = afterAnswer(store.getState().get(code), answer);
    if (isNews) poll.lastAnswered = id;
    if (isAwaited) {
      const dueAt = dueAfter(arrivals.outcome, answer);
      poll.request = { status: 'resting', dueAt };
    }
    // Stops that were forgotten go too, so memory stays flat.
    const kept = [...store.getState()].filter(([known]) => polls.has(known));
    store.setState(new Map(kept).set(code, arrivals), true);
  }

  function ask(code: string, poll: Poll): void {
    const id = ++poll.lastAsked;
    const askedAt = clock.steady();
    const settled = pacer
      .first(() => source.getArrivals(code))
      .then((result) => {
        const times = { askedAt, receivedAt: clock.steady(), now: clock.now() };
        settle(code, poll, id, { result, ...times });
        askWhatIsDue();
      });
    poll.askedAt = askedAt;
    poll.request = { status: 'out', settled };
  }

  function askWhatIsDue(): void {
    clearTimeout(timer);
    if (signal.aborted || !mayRequest(device.getState())) return;
    const now = clock.steady();
    let nextWait = Infinity;

    const inOrder = [...polls].sort(([, a], [, b]) => compareTurns(a, b));
    let room = MAX_CARD_REQUESTS - requestsOut().length;
    for (const [code, poll] of inOrder) {
      const isBoard = poll.wantedBy.board > 0;
      const wait = Math.max(
        waitFor(poll, now),
        isBoard ? 0 : pacer.waitForCard(),
      );
      if (isForgettable(poll, now)) polls.delete(code);
      else if (wait > 0) nextWait = Math.min(nextWait, wait);
      else if (room-- > 0 || isBoard) ask(code, poll);
    }
    if (nextWait < Infinity) timer = setTimeout(askWhatIsDue, nextWait);
  }

  async function refresh(): Promise<void> {
    let waiting = watchedPolls();
    waiting.forEach(want);
    askWhatIsDue();
    // Each reply lets a queued stop go, so wait until every stop had its turn.
    while (waiting.length > 0 && requestsOut().length > 0) {
      await Promise.race(requestsOut());
      waiting = waiting.filter(
        (poll) => isWatched(poll) && poll.request.status !== 'resting',
      );
    }
  }

  device.subscribe((status) => {
    if (mayRequest(status)) return;
    // A request may hang through an outage or a sleep, so nobody joins it later.
    for (const poll of polls.values()) {
      if (poll.request.status === 'out') poll.request = { status: 'queued' };
    }
  });
  onResume(device, () => void refresh());
  clock.subscribe(({ unsureAt }, previous) => {
    if (unsureAt !== previous.unsureAt) void refresh();
  });
  signal.addEventListener('abort', () => clearTimeout(timer));

  return {
    store,
    refresh,
    prefetch(codes) {
      for (const poll of codes.map(pollOf)) {
        if (isRecent(poll, clock.steady())) continue;
        poll.wantedBy.prefetch = 1;
        want(poll);
      }
      askWhatIsDue();
    },
    watch(codes, watcher) {
      const watched = codes.map(pollOf);
      for (const poll of watched) {
        if (needsRequest(poll, watcher, clock.steady())) want(poll);
        poll.wantedBy.prefetch = 0;
        poll.wantedBy[watcher] += 1;
      }
      askWhatIsDue();
      return () => {
        for (const poll of watched) poll.wantedBy[watcher] -= 1;
      };
    },
  };
}
