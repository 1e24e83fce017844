import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  moved,
  patched,
  planAdditions,
  restored,
  without,
  type Additions,
  type Removal,
} from './edits';
import { parseLabel } from './label';
import { persistentWriter } from './persistent-writer';
import {
  findPlace,
  MAX_SAVED,
  type Place,
  type SavedDraft,
  type SavedItem,
} from './saved-item';
import type { LockReason, SavedStorage } from './saved-storage';

export interface SavedState {
  /** Only a `ready` list can change, so nothing is written before it is read. */
  status: 'loading' | 'ready' | LockReason;
  items: readonly SavedItem[];
  /** Deletes that can still be undone, the latest last. */
  removals: readonly Removal[];
  /** Stored items that could not be read. */
  damagedCount: number;
  /** The last write failed, and is being tried again. */
  hasUnstoredChange: boolean;
}

export interface SavedList {
  store: StoreApi<SavedState>;
  /** Reads the list, unless it is open already. */
  load(): Promise<void>;
  /** Waits for the list to be read. A duplicate does nothing. */
  save(
    place: Place,
    name: string | null,
  ): Promise<'saved' | 'full' | LockReason>;
  /** Adds what is new and fits at the end, in one write and with one Undo. */
  addAll(
    drafts: readonly SavedDraft[],
  ): Promise<Additions<SavedDraft> | LockReason>;
  remove(id: string, title: string): void;
  /** Brings back the latest delete. */
  undo(): 'restored' | 'full';
  forgetRemovals(): void;
  move(id: string, index: number): void;
  /** A label that is too long is ignored: check it with `parseLabel`. */
  rename(id: string, typed: string): void;
  toggleService(id: string, serviceNo: string): void;
}

export function createSavedList(
  storage: SavedStorage,
  newId: () => string,
  signal: AbortSignal,
): SavedList {
  const store = createStore<SavedState>(() => ({
    status: 'loading',
    items: [],
    removals: [],
    damagedCount: 0,
    hasUnstoredChange: false,
  }));
  const { getState, setState } = store;
  let loading: Promise<void> | null = null;

  const write = persistentWriter(
    () => storage.save(getState().items),
    (isStored) => setState({ hasUnstoredChange: !isStored }),
    signal,
  );

  function commit(change: Pick<SavedState, 'items'> & Partial<SavedState>) {
    if (getState().status !== 'ready') return;
    setState(change);
    write();
  }

  async function load(): Promise<void> {
    if (getState().status === 'ready') return;
    await (loading ??= storage.load().then((stored) => {
      loading = null;
      if (!stored.ok) return setState({ status: stored.reason });
      const { items, damagedCount } = stored;
      setState({ status: 'ready', items, damagedCount });
    }));
  }

  return {
    store,
    load,
    async save(place, savedName) {
      await load();
      const { status, items } = getState();
      if (status !== 'ready' && status !== 'loading') return status;
      if (findPlace(items, place)) return 'saved';
      if (items.length >= MAX_SAVED) return 'full';
      const item: SavedItem = {
        id: newId(),
        kind: place.kind,
        refId: place.refId,
        label: null,
        savedName,
        services: [],
        createdAt: new Date().toISOString(),
      };
      commit({ items: [...items, item] });
      return 'saved';
    },
    async addAll(drafts) {
      await load();
      const { status, items } = getState();
      if (status !== 'ready' && status !== 'loading') return status;
      const additions = planAdditions(items, drafts);
      const added = additions.added.map((draft) => ({
        id: newId(),
        kind: draft.kind,
        refId: draft.refId,
        label: draft.label ?? null,
        savedName: draft.savedName ?? null,
        services: draft.services ?? [],
        createdAt: new Date().toISOString(),
      }));
      commit({ items: [...items, ...added] });
      return additions;
    },
    remove(id, title) {
      const { items, removals } = getState();
      const index = items.findIndex((item) => item.id === id);
      const item = items[index];
      if (!item) return;
      commit({
        items: without(items, id),
        removals: [...removals, { item, index, title }],
      });
    },
    undo() {
      const { items, removals } = getState();
      const latest = removals[removals.length - 1];
      if (!latest) return 'restored';
      const next = restored(items, latest);
      if (!next) return 'full';
      commit({ items: next, removals: removals.slice(0, -1) });
      return 'restored';
    },
    forgetRemovals: () => setState({ removals: [] }),
    move: (id, index) => commit({ items: moved(getState().items, id, index) }),
    rename(id, typed) {
      const parsed = parseLabel(typed);
      if (parsed.isTooLong) return;
      const { label } = parsed;
      commit({ items: patched(getState().items, id, () => ({ label })) });
    },
    toggleService: (id, serviceNo) =>
      commit({
        items: patched(getState().items, id, ({ services }) => ({
          services: services.includes(serviceNo)
            ? services.filter((picked) => picked !== serviceNo)
            : [...services, serviceNo],
        })),
      }),
  };
}
