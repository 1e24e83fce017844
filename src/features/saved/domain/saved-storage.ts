import type { Edit, Items } from './edits';

/** Why a stored list cannot be used. Such a list is never written over. */
export type LockReason = 'storage' | 'unreadable' | 'newer';

export type StoredList =
  | { ok: true; items: Items; damagedCount: number }
  | { ok: false; reason: LockReason };

export interface SavedStorage {
  load(): Promise<StoredList>;
  /**
   * Applies an edit to what is stored now, in one write, and gives the result.
   * Items that cannot be read are kept aside.
   */
  apply(edit: Edit): Promise<StoredList>;
  /** Keeps an unreadable list aside and starts an empty one, if it can. */
  startAfresh(): Promise<boolean>;
  /** Tells the listener when something else has changed the stored list. */
  watch(listener: () => void, signal: AbortSignal): void;
}
