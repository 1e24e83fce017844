import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  appending,
  hasRoomFor,
  labelling,
  moving,
  picking,
  planAdditions,
  removing,
  restoring,
  type Additions,
  type Items,
  type Removal,
} from './edits';
import { keepList, type KeptState } from './kept-list';
import { parseLabel } from './label';
import {
  findPlace,
  indexOfPlace,
  isSamePlace,
  newItem,
  type Place,
  type SavedDraft,
} from './saved-item';
import type { LockReason, SavedStorage } from './saved-storage';

/** A delete, or several places added at once. */
export type Undoable = Removal | { added: Items };

export interface SavedState extends KeptState {
  /** What Undo can take back, the latest last. */
  undoables: readonly Undoable[];
}

export type Refusal = 'full' | LockReason;

export interface SavedList {
  store: StoreApi<SavedState>;
  /** Reads the list, unless it is open already. */
  load(): Promise<void>;
  /** Keeps an unreadable list aside and starts an empty one, if it can. */
  startAfresh(): Promise<boolean>;
  /**
   * Waits for the list to be read. A duplicate does nothing, and a place whose
   * delete can still be undone comes back as it was.
   */
  save(draft: SavedDraft): Promise<'saved' | Refusal>;
  /** Adds what is new and fits at the end, in one write and with one Undo. */
  addAll(
    drafts: readonly SavedDraft[],
  ): Promise<Additions<SavedDraft> | LockReason>;
  remove(place: Place, title: string): Removal | undefined;
  /** Puts a deleted item back, also once its Undo has expired. */
  restore(removal: Removal): 'saved' | 'full';
  /** Takes back the latest undoable. Gives false if the list has no room. */
  undo(): boolean;
  forgetUndoables(): void;
  moveTo(place: Place, index: number): void;
  moveBy(place: Place, steps: number): void;
  /** A label that is too long is ignored: check it with `parseLabel`. */
  rename(place: Place, typed: string): void;
  pick(place: Place, serviceNo: string, isPicked: boolean): void;
}

export function createSavedList(
  storage: SavedStorage,
  newId: () => string,
  signal: AbortSignal,
): SavedList {
  const store = createStore<SavedState>(() => ({
    status: 'loading',
    items: [],
    undoables: [],
    damagedCount: 0,
    unstoredCount: 0,
  }));
  const { getState, setState } = store;
  const { sync, commit } = keepList(store, storage, signal);
  let loading: Promise<unknown> | null = null;

  async function load(): Promise<void> {
    if (getState().status === 'ready') return;
    await (loading ??= sync().then(() => (loading = null)));
  }

  async function findLock(): Promise<LockReason | null> {
    await load();
    const { status } = getState();
    return status === 'ready' || status === 'loading' ? null : status;
  }

  const offerUndo = (undoable: Undoable): void =>
    setState({ undoables: [...getState().undoables, undoable] });

  const withdrawUndo = (undoable: Undoable): void =>
    setState({
      undoables: getState().undoables.filter((other) => other !== undoable),
    });

  const latestRemovalOf = (place: Place): Removal | undefined =>
    getState()
      .undoables.filter((undoable) => 'item' in undoable)
      .findLast(({ item }) => isSamePlace(item, place));

  function restore(removal: Removal): 'saved' | 'full' {
    if (!hasRoomFor(getState().items, removal.item)) return 'full';
    commit(restoring(removal));
    withdrawUndo(removal);
    return 'saved';
  }

  return {
    store,
    load,
    restore,
    async startAfresh() {
      const isStarted = await storage.startAfresh();
      await load();
      return isStarted;
    },
    async save(draft) {
      const lock = await findLock();
      if (lock) return lock;
      const { items } = getState();
      if (findPlace(items, draft)) return 'saved';
      if (!hasRoomFor(items, draft)) return 'full';
      const removal = latestRemovalOf(draft);
      if (removal) return restore(removal);
      commit(appending([newItem(draft, newId())]));
      return 'saved';
    },
    async addAll(drafts) {
      const lock = await findLock();
      if (lock) return lock;
      const additions = planAdditions(getState().items, drafts);
      const added = additions.added.map((draft) => newItem(draft, newId()));
      if (added.length === 0) return additions;
      commit(appending(added));
      offerUndo({ added });
      return additions;
    },
    remove(place, title) {
      const { items } = getState();
      const index = indexOfPlace(items, place);
      const item = items[index];
      if (!item) return undefined;
      const removal = { item, index, title };
      commit(removing([item]));
      offerUndo(removal);
      return removal;
    },
    undo() {
      const latest = getState().undoables.at(-1);
      if (!latest) return true;
      if ('item' in latest) return restore(latest) === 'saved';
      commit(removing(latest.added));
      withdrawUndo(latest);
      return true;
    },
    forgetUndoables: () => setState({ undoables: [] }),
    moveTo: (place, index) => commit(moving(place, () => index)),
    moveBy: (place, steps) => commit(moving(place, (index) => index + steps)),
    rename(place, typed) {
      const parsed = parseLabel(typed);
      if (!parsed.isTooLong) commit(labelling(place, parsed.label));
    },
    pick: (place, serviceNo, isPicked) =>
      commit(picking(place, serviceNo, isPicked)),
  };
}
