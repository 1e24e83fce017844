import type { SavedItem } from './saved-item';

/** Why a stored list cannot be used. Such a list is never written over. */
export type LockReason = 'storage' | 'unreadable' | 'newer';

export type StoredList =
  | { ok: true; items: SavedItem[]; damagedCount: number }
  | { ok: false; reason: LockReason };

export interface SavedStorage {
  load(): Promise<StoredList>;
  /** Replaces the whole list in one write. Gives whether it was stored. */
  save(items: readonly SavedItem[]): Promise<boolean>;
}
