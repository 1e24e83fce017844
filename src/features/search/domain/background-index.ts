import { createStore, type StoreApi } from 'zustand/vanilla';
import { runInSlices, type Work } from '@/core/slices';

/** An index that is built on first use, without blocking the screen. */
export interface BackgroundIndex<List, Index> {
  /** An older list's index stays here until the newer one's is whole. */
  store: StoreApi<Index | undefined>;
  /** Indexes a list, unless it is the one that was last asked for. */
  request(list: List): void;
}

/** No work starts until `mayStart` resolves. */
export function createBackgroundIndex<List, Index>(
  build: (list: List) => Work<Index>,
  mayStart: Promise<void>,
): BackgroundIndex<List, Index> {
  const store = createStore<Index | undefined>(() => undefined);
  let wanted: List | undefined;

  async function index(list: List): Promise<void> {
    await mayStart;
    const built = await runInSlices(build(list));
    if (list === wanted) store.setState(built, true);
  }

  return {
    store,
    request(list) {
      if (list === wanted) return;
      wanted = list;
      void index(list);
    },
  };
}
