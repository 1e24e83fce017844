import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStatusStore } from '@/core/device-status';
import { distanceBetween } from '@/core/geo';
import { ageOf, SECOND } from '@/core/time';
import {
  RECENT_FIX_MS,
  type Fix,
  type LocationObstacle,
  type LocationSource,
} from './location-source';

const RESORT_AFTER_M = 100;
const APPROXIMATE_BEYOND_M = 200;
const PATIENCE_MS = 10 * SECOND;

export type LocationState =
  | { status: 'checking' | 'locating' | 'no-fix' | LocationObstacle }
  /** `isOutdated`: a new fix was wanted and has not come. */
  | { status: 'located'; fix: Fix; isOutdated: boolean };

export interface Locator {
  store: StoreApi<LocationState>;
  /** Follows the position, in the foreground, until the result is called. */
  start(): () => void;
  /** Takes a new fix. */
  refresh(): void;
  askPermission(): Promise<void>;
}

export const isApproximate = (fix: Fix): boolean =>
  fix.accuracy > APPROXIMATE_BEYOND_M;

/** Holds the position that Nearby sorts by, in memory only. */
export function createLocator(
  source: LocationSource,
  device: DeviceStatusStore,
): Locator {
  const store = createStore<LocationState>(() => ({ status: 'checking' }));
  let session: AbortController | null = null;
  let followerCount = 0;
  let followedUntil = -Infinity;

  async function locate(signal: AbortSignal): Promise<void> {
    const set = (state: LocationState): void => {
      if (!signal.aborted) store.setState(state, true);
    };
    const settle = (fix: Fix): void =>
      set({ status: 'located', fix, isOutdated: false });

    const obstacle = await source.findObstacle();
    if (signal.aborted) return;
    async function restartIfChanged(): Promise<void> {
      const hasChanged = (await source.findObstacle()) !== obstacle;
      if (hasChanged && !signal.aborted) restart();
    }
    source.onSettingsSeen(restartIfChanged, signal);
    if (obstacle) return set({ status: obstacle });

    const known = store.getState();
    if (known.status !== 'located') set({ status: 'locating' });
    else if (ageOf(followedUntil, Date.now()) > RECENT_FIX_MS) {
      set({ ...known, isOutdated: true });
    }

    let hasNewFix = false;
    const patience = setTimeout(() => {
      const state = store.getState();
      if (state.status === 'located') set({ ...state, isOutdated: true });
      else if (state.status === 'locating') set({ status: 'no-fix' });
    }, PATIENCE_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(patience);
      if (hasNewFix) followedUntil = Date.now();
    });

    // The first new fix always counts. Later ones re-sort the list only after
    // a real move, so that cards do not swap places under a thumb.
    function onFix(fix: Fix | null): void {
      if (!fix) return void restartIfChanged();
      const state = store.getState();
      const isWorthSorting =
        !hasNewFix ||
        state.status !== 'located' ||
        distanceBetween(state.fix, fix) > RESORT_AFTER_M ||
        (isApproximate(state.fix) && !isApproximate(fix));
      hasNewFix = true;
      clearTimeout(patience);
      if (isWorthSorting) settle(fix);
    }

    void source.recentFix().then((fix) => fix && !hasNewFix && settle(fix));
    void source.newFix().then(onFix);
    source.follow(onFix, signal);
  }

  function restart(): void {
    session?.abort();
    if (followerCount === 0 || !device.getState().isForeground) return;
    session = new AbortController();
    void locate(session.signal);
  }

  device.subscribe((status, previous) => {
    if (status.isForeground !== previous.isForeground) restart();
  });

  return {
    store,
    refresh: restart,
    start() {
      if (++followerCount === 1) restart();
      return () => {
        if (--followerCount === 0) restart();
      };
    },
    askPermission: () => source.requestPermission().then(restart),
  };
}
