import isEqual from 'fast-deep-equal';
import { backOff, SECOND } from '@/core/time';
import type { Edit, Items } from './edits';
import type { LockReason, SavedStorage, StoredList } from './saved-storage';

const FIRST_RETRY_MS = SECOND;
const SLOWEST_RETRY_MS = 30 * SECOND;

export interface KeptState {
  /** Only a `ready` list can change, so nothing is written before it is read. */
  status: 'loading' | 'ready' | LockReason;
  /** The stored list, with any edits that are still on their way to storage. */
  items: Items;
  /** How many stored items could not be read. */
  damagedCount: number;
  /** How many edits a failed write has left unstored. */
  unstoredCount: number;
}

interface KeptStore {
  getState(): KeptState;
  setState(change: Partial<KeptState>): void;
}

export interface KeptList {
  /** Stores any waiting edits, and shows what is stored. */
  sync(): Promise<void>;
  /** Shows an edit at once, and keeps trying to store it. */
  commit(edit: Edit): void;
}

const inTurn =
  (edits: readonly Edit[]): Edit =>
  (items) =>
    edits.reduce((edited, edit) => edit(edited), items);

/** An unchanged item or list keeps its identity, so that it is not redrawn. */
function reusing(previous: Items, next: Items): Items {
  if (isEqual(previous, next)) return previous;
  return next.map((item) => previous.find((old) => isEqual(old, item)) ?? item);
}

/**
 * Keeps a store in step with storage.
 *
 * Edits wait in a queue until a write has worked. They are applied to what is
 * stored by then, never written as a whole list, so that no other writer's
 * change is lost.
 */
export function keepList(
  { getState, setState }: KeptStore,
  storage: SavedStorage,
  signal: AbortSignal,
): KeptList {
  const waiting: Edit[] = [];
  let lastSync = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failedWrites = 0;

  function show(stored: Extract<StoredList, { ok: true }>): void {
    const { items, damagedCount } = getState();
    setState({
      status: 'ready',
      items: reusing(items, inTurn(waiting)(stored.items)),
      damagedCount: Math.max(damagedCount, stored.damagedCount),
      unstoredCount: 0,
    });
  }

  async function read(): Promise<void> {
    const stored = await storage.load();
    if (stored.ok) show(stored);
    else if (getState().status !== 'ready') setState({ status: stored.reason });
  }

  async function write(): Promise<void> {
    const edits = [...waiting];
    const stored = await storage.apply(inTurn(edits));
    clearTimeout(retry);
    if (signal.aborted) return;
    if (stored.ok) {
      waiting.splice(0, edits.length);
      failedWrites = 0;
      return show(stored);
    }
    setState({ unstoredCount: edits.length });
    failedWrites += 1;
    const wait = backOff(failedWrites, FIRST_RETRY_MS, SLOWEST_RETRY_MS);
    retry = setTimeout(sync, wait);
  }

  function sync(): Promise<void> {
    lastSync = lastSync.then(() => (waiting.length > 0 ? write() : read()));
    return lastSync;
  }

  storage.watch(sync, signal);
  signal.addEventListener('abort', () => clearTimeout(retry));

  return {
    sync,
    commit(edit) {
      const { status, items } = getState();
      if (status !== 'ready') return;
      waiting.push(edit);
      setState({ items: edit(items) });
      void sync();
    },
  };
}
