import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  mayRequest,
  onResume,
  type DeviceStatusStore,
} from '@/core/device-status';
import type { Result } from '@/core/result';
import { ageOf } from '@/core/time';
import type { BusArrival } from './bus-arrival';
import type { BusDataSource } from './bus-data-source';
import { LIVE_MS, REPLY_LIFETIME_MS, type StopArrivals } from './freshness';
import {
  canReuse,
  isWatched,
  MAX_CARD_REQUESTS,
  newPoll,
  waitFor,
  type Poll,
  type Watcher,
} from './polling';

/** The one in-memory store of arrivals, shared by every screen. */
export interface Arrivals {
  store: StoreApi<ReadonlyMap<string, StopArrivals>>;
  /** Keeps these stops fresh until the returned function is called. */
  watch(codes: readonly string[], watcher: Watcher): () => void;
  /** Asks again for every watched stop; settles when the replies are in. */
  refresh(): Promise<void>;
}

export function createArrivals(
  source: BusDataSource,
  device: DeviceStatusStore,
  signal: AbortSignal,
): Arrivals {
  const store = createStore<ReadonlyMap<string, StopArrivals>>(() => new Map());
  const polls = new Map<string, Poll>();
  let requestsInFlight = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publish(code: string, arrivals: StopArrivals): void {
    // Stops that were forgotten go too, so memory stays flat.
    const kept = [...store.getState()].filter(([known]) => polls.has(known));
    store.setState(new Map(kept).set(code, arrivals), true);
  }

  function accept(
    code: string,
    poll: Poll,
    result: Result<BusArrival[]>,
  ): void {
    const now = Date.now();
    const reply = store.getState().get(code)?.reply ?? null;
    const wasDoubted = poll.doubtedAt !== null;
    poll.doubtedAt = null;

    // A reply that waited out a suspended app is older than it looks.
    if (!result.ok || now - poll.askedAt > LIVE_MS) {
      poll.failures += 1;
      return publish(code, { reply, hasFailed: true });
    }
    // The feed answers again, so no stop needs to hold back.
    for (const other of polls.values()) other.failures = 0;

    // LTA sometimes sends a busy stop as empty: believe only a second one.
    const wasEmpty = reply?.services.length === 0;
    if (result.value.length === 0 && !wasEmpty && !wasDoubted) {
      poll.doubtedAt = now;
      return;
    }
    publish(code, {
      reply: { services: result.value, fetchedAt: now },
      hasFailed: false,
    });
  }

  function ask(code: string, poll: Poll): void {
    poll.askedAt = Date.now();
    poll.isWantedNow = false;
    requestsInFlight += 1;
    const request = source.getArrivals(code).then((result) => {
      requestsInFlight -= 1;
      if (poll.pending === request) {
        poll.pending = null;
        accept(code, poll, result);
      }
      askWhatIsDue();
    });
    poll.pending = request;
  }

  function askWhatIsDue(): void {
    clearTimeout(timer);
    if (signal.aborted || !mayRequest(device.getState())) return;
    const now = Date.now();
    let nextWait = Infinity;

    const boardFirst = [...polls].sort(
      ([, a], [, b]) => b.watchers.board - a.watchers.board,
    );
    for (const [code, poll] of boardFirst) {
      if (!isWatched(poll)) {
        if (ageOf(poll.askedAt, now) > REPLY_LIFETIME_MS) polls.delete(code);
        continue;
      }
      const wait = waitFor(poll, now);
      if (wait > 0) nextWait = Math.min(nextWait, wait);
      else if (poll.watchers.board || requestsInFlight < MAX_CARD_REQUESTS) {
        ask(code, poll);
      }
    }
    if (nextWait < Infinity) timer = setTimeout(askWhatIsDue, nextWait);
  }

  async function refresh(): Promise<void> {
    const watched = [...polls.values()].filter(isWatched);
    for (const poll of watched) poll.isWantedNow = true;
    askWhatIsDue();
    // Each reply lets a queued stop go, so wait until none is left.
    for (;;) {
      const pending = watched.flatMap((poll) => poll.pending ?? []);
      if (pending.length === 0) return;
      await Promise.all(pending);
    }
  }

  onResume(device, () => void refresh());
  signal.addEventListener('abort', () => clearTimeout(timer));

  return {
    store,
    refresh,
    watch(codes, watcher) {
      const watched = codes.map((code) => {
        const poll = polls.get(code) ?? newPoll();
        polls.set(code, poll);
        const isKeptFresh = poll.watchers[watcher] > 0;
        if (!isKeptFresh && !canReuse(poll, watcher, Date.now())) {
          poll.isWantedNow = true;
          poll.doubtedAt = null;
        }
        poll.watchers[watcher] += 1;
        return poll;
      });
      askWhatIsDue();
      return () => {
        for (const poll of watched) poll.watchers[watcher] -= 1;
      };
    },
  };
}
