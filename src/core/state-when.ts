import type { StoreApi } from 'zustand/vanilla';

/** Resolves with a store's state as soon as it passes the test. */
export const stateWhen = <T>(
  store: StoreApi<T>,
  test: (state: T) => boolean,
): Promise<T> =>
  new Promise((resolve) => {
    const unsubscribe = store.subscribe(check);
    function check(state: T): void {
      if (!test(state)) return;
      unsubscribe();
      resolve(state);
    }
    check(store.getState());
  });
