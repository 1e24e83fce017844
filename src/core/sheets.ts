import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Sheets {
  store: StoreApi<{ sheet: ReactNode }>;
  /** Shows an element that renders a `Sheet`, in place of any open one. */
  open(sheet: ReactNode): void;
  close(): void;
}

/** Sheets are drawn at the root, so that they cover the tab bar. */
export function createSheets(): Sheets {
  const store = createStore<{ sheet: ReactNode }>(() => ({ sheet: null }));
  return {
    store,
    open: (sheet) => store.setState({ sheet }),
    close: () => store.setState({ sheet: null }),
  };
}
