import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  /** A notice replaces the one on the same topic; others stay beside it. */
  topic: string;
  text: string;
  action?: { label: string; run(): void };
  onExpire?(): void;
}

export interface Notices {
  store: StoreApi<{ shown: Notice[] }>;
  show(notice: Notice): void;
  dismiss(topic: string): void;
}

/** The short messages that float above every screen. */
export function createNotices(): Notices {
  const store = createStore<{ shown: Notice[] }>(() => ({ shown: [] }));
  const without = (topic: string): Notice[] =>
    store.getState().shown.filter((notice) => notice.topic !== topic);

  return {
    store,
    show: (notice) =>
      store.setState({ shown: [notice, ...without(notice.topic)] }),
    dismiss: (topic) => store.setState({ shown: without(topic) }),
  };
}
