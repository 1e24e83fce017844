import { createStore, type StoreApi } from 'zustand/vanilla';
import { success, type Result } from './result';
import type { Storage } from './storage';

/** One small stored value. Its state is `undefined` until it has been read. */
export interface Preference<T> {
  key: string;
  store: StoreApi<{ value: T | undefined }>;
  loaded: Promise<void>;
  /** Changes the value once it has been read, and stores it if it differs. */
  update(change: (value: T) => T): Promise<Result<void>>;
}

/** `parse` turns whatever the read gave, failure included, into a value. */
export function createPreference<T>(
  storage: Storage,
  key: string,
  parse: (stored: Result<unknown>) => T,
): Preference<T> {
  const store = createStore<{ value: T | undefined }>(() => ({
    value: undefined,
  }));
  let value: T;
  const loaded = storage.read(key).then((stored) => {
    value = parse(stored);
    store.setState({ value });
  });

  return {
    key,
    store,
    loaded,
    async update(change) {
      await loaded;
      const next = change(value);
      if (next === value) return success(undefined);
      value = next;
      store.setState({ value });
      return storage.write(key, value);
    },
  };
}
