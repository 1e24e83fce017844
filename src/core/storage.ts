import { failure, success, type Result } from './result';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** JSON on the device. Every call fails with `storage` if the device does. */
export interface Storage {
  /** Gives `undefined` for a missing key; fails with `unreadable` on bad JSON. */
  read(key: string): Promise<Result<unknown>>;
  /** The entry exactly as it is stored, or `null` for a missing key. */
  readText(key: string): Promise<Result<string | null>>;
  write(key: string, value: unknown): Promise<Result<void>>;
  removeWhere(matches: (key: string) => boolean): Promise<Result<void>>;
  /** Removes keys, then drops later writes so that nothing erased comes back. */
  eraseAndClose(matches: (key: string) => boolean): Promise<Result<void>>;
}

/** Fails with `unreadable` if the text is not JSON. */
export function parseJson(text: string): Result<unknown> {
  try {
    return success(JSON.parse(text));
  } catch {
    return failure('unreadable');
  }
}

/** Runs storage calls one at a time, in the order that they were made. */
export function createStorage(store: KeyValueStore): Storage {
  let queue: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueue<T>(task: () => Promise<T>): Promise<Result<T>> {
    const result = queue.then(task).then(success, () => failure('storage'));
    queue = result;
    return result;
  }

  async function remove(matches: (key: string) => boolean): Promise<void> {
    const keys = (await store.getAllKeys()).filter(matches);
    if (keys.length > 0 && !isClosed) await store.multiRemove(keys);
  }

  const readText: Storage['readText'] = (key) =>
    enqueue(() => store.getItem(key));

  return {
    readText,
    async read(key) {
      const text = await readText(key);
      if (!text.ok) return text;
      return text.value === null ? success(undefined) : parseJson(text.value);
    },
    write: (key, value) =>
      enqueue(async () => {
        if (!isClosed) await store.setItem(key, JSON.stringify(value));
      }),
    removeWhere: (matches) => enqueue(() => remove(matches)),
    eraseAndClose: (matches) =>
      enqueue(async () => {
        await remove(matches);
        isClosed = true;
      }),
  };
}
