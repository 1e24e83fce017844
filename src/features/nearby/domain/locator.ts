import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/core/clock';
import type { DeviceStatusStore } from '@/core/device-status';
import { SECOND } from '@/core/time';
import {
  RECENT_FIX_MS,
  type Fix,
  type LocationSource,
} from './location-source';
import {
  movedTo,
  sortedBy,
  withoutFix,
  withoutService,
  type LocationState,
} from './location-state';

const PATIENCE_MS = 10 * SECOND;

/** A watch is silent when the user stands still, and also when the signal is lost. */
const CHECK_AFTER_SILENCE_MS = 30 * SECOND;

type Purpose = 'locate' | 'check';

export interface Locator {
  store: StoreApi<LocationState>;
  /** Follows the position, in the foreground, until the result is called. */
  start(): () => void;
  /** Takes a new fix. */
  refresh(): void;
  askPermission(): Promise<void>;
}

/** Holds the position that Nearby sorts by, in memory only. */
export function createLocator(
  source: LocationSource,
  device: DeviceStatusStore,
  clock: Clock,
): Locator {
  const store = createStore<LocationState>(() => ({ status: 'checking' }));
  let session: AbortController | null = null;
  let followerCount = 0;
  let followedUntil = -Infinity;

  /** A `check` only confirms the position, and leaves the screen as it is. */
  async function locate(signal: AbortSignal, purpose: Purpose): Promise<void> {
    const change = (next: (state: LocationState) => LocationState): void => {
      if (!signal.aborted) store.setState(next, true);
    };

    const obstacle = await source.findObstacle();
    if (signal.aborted) return;
    async function restartIfChanged(): Promise<void> {
      const hasChanged = (await source.findObstacle()) !== obstacle;
      if (hasChanged && !signal.aborted) restart();
    }
    source.onSettingsSeen(restartIfChanged, signal);
    if (obstacle) return change(() => ({ status: obstacle }));

    let hasNewFix = false;
    const checkLater = () =>
      setTimeout(() => restart('check'), CHECK_AFTER_SILENCE_MS);
    let silence = checkLater();
    const patience = setTimeout(() => change(withoutFix), PATIENCE_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(silence);
      clearTimeout(patience);
      if (hasNewFix) followedUntil = clock.steady();
    });

    function onFix(fix: Fix | 'unsupported' | null): void {
      if (signal.aborted) return;
      if (fix === 'unsupported') change(withoutService);
      if (fix === 'unsupported' || !fix) return void restartIfChanged();
      const mustSort = !hasNewFix && purpose === 'locate';
      hasNewFix = true;
      clearTimeout(patience);
      clearTimeout(silence);
      silence = checkLater();
      change((state) => (mustSort ? sortedBy(fix) : movedTo(state, fix)));
    }

    if (purpose === 'locate') {
      if (store.getState().status !== 'located') {
        change(() => ({ status: 'locating' }));
      } else if (clock.steady() - followedUntil > RECENT_FIX_MS) {
        change(withoutFix);
      }
      void source.recentFix().then((fix) => {
        if (fix && !hasNewFix) change(() => sortedBy(fix));
      });
    }
    void source.newFix().then(onFix);
    source.follow(onFix, signal);
  }

  function restart(purpose: Purpose = 'locate'): void {
    session?.abort();
    if (followerCount === 0 || !device.getState().isForeground) return;
    session = new AbortController();
    void locate(session.signal, purpose);
  }

  device.subscribe((status, previous) => {
    if (status.isForeground !== previous.isForeground) restart();
  });

  return {
    store,
    refresh: () => restart(),
    start() {
      if (++followerCount === 1) restart();
      return () => {
        if (--followerCount === 0) restart();
      };
    },
    askPermission: () => source.requestPermission().then(() => restart()),
  };
}
