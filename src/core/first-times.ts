import { createStore, type StoreApi } from 'zustand/vanilla';
import { afterPaint } from './after-paint';

/** The end of launch. All work that can wait, waits for it. */
export interface FirstTimes {
  store: StoreApi<boolean>;
  /** Resolves once the first times are drawn, or it is clear that none will be. */
  drawn: Promise<void>;
  report(): void;
}

export function createFirstTimes(): FirstTimes {
  const store = createStore(() => false);
  return {
    store,
    drawn: new Promise((resolve) => store.subscribe(() => resolve())),
    report() {
      if (store.getState()) return;
      // The times are painted before the waiting work takes the thread.
      afterPaint(() => setTimeout(() => store.setState(true)));
    },
  };
}
