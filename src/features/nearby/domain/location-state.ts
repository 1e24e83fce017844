import { distanceBetween } from '@/core/geo';
import type { Fix, LocationObstacle } from './location-source';

const RESORT_AFTER_M = 100;
const APPROXIMATE_BEYOND_M = 200;

export type LocationState =
  | {
      status:
        'checking' | 'locating' | 'no-fix' | 'unsupported' | LocationObstacle;
    }
  | {
      status: 'located';
      /** What the stops are sorted by. */
      fix: Fix;
      /** Where the user's dot goes, which may be up to 100 m on. */
      latestFix: Fix;
      /** A new fix was wanted and has not come. */
      isOutdated: boolean;
    };

export const isApproximate = (fix: Fix): boolean =>
  fix.accuracy > APPROXIMATE_BEYOND_M;

export const sortedBy = (fix: Fix): LocationState => ({
  status: 'located',
  fix,
  latestFix: fix,
  isOutdated: false,
});

/** Sorts again only after a real move, so that cards stay put under a thumb. */
export function movedTo(state: LocationState, fix: Fix): LocationState {
  const isWorthSorting =
    state.status !== 'located' ||
    distanceBetween(state.fix, fix) > RESORT_AFTER_M ||
    (isApproximate(state.fix) && !isApproximate(fix));
  return isWorthSorting
    ? sortedBy(fix)
    : { ...state, latestFix: fix, isOutdated: false };
}

/** What follows when a fix was wanted and none came. */
export function withoutFix(state: LocationState): LocationState {
  if (state.status === 'located') return { ...state, isOutdated: true };
  return state.status === 'locating' ? { status: 'no-fix' } : state;
}

/** What follows when the phone says that it can give no fix at all. */
export const withoutService = (state: LocationState): LocationState =>
  state.status === 'located' ? withoutFix(state) : { status: 'unsupported' };
