import isEqual from 'fast-deep-equal';
import type { Arrivals } from './arrivals';
import type { Watcher } from './polling';

/** One screen's stops, kept fresh only while that screen is in view. */
export interface ScreenWatch {
  setCodes(codes: readonly string[]): void;
  /** The screen is in view until the returned function is called. */
  show(): () => void;
}

export function createScreenWatch(
  arrivals: Arrivals,
  watcher: Watcher,
): ScreenWatch {
  let codes: readonly string[] = [];
  let unwatch: (() => void) | null = null;

  // The new watch starts before the old one ends, so that a stop that stays in
  // view keeps its schedule while the list scrolls.
  function rewatch(): void {
    const previous = unwatch;
    unwatch = arrivals.watch(codes, watcher);
    previous?.();
  }

  return {
    setCodes(next) {
      if (isEqual(next, codes)) return;
      codes = next;
      if (unwatch) rewatch();
    },
    show() {
      rewatch();
      return () => {
        unwatch?.();
        unwatch = null;
      };
    },
  };
}
