import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Gap } from '../../domain/drag';
import type { SavedItem } from '../../domain/saved-item';

/** How long a card takes to slide aside, away or back. */
export const SLIDE = { duration: 160 };

export interface Swipe {
  gesture: 'swipe';
  item: SavedItem;
  x: SharedValue<number>;
}

export interface Drag {
  gesture: 'drag';
  item: SavedItem;
  /** The top of the lifted card, in the list's view. */
  top: SharedValue<number>;
  shifts: SharedValue<Gap['shifts']>;
}

/**
 * The one card that a finger holds. Another gesture cannot start meanwhile.
 *
 * React renders when a hold starts and ends. The frames between change its
 * shared values only.
 */
export type Hold = Swipe | Drag;

export type HoldStore = StoreApi<Hold | null>;

export const createHoldStore = (): HoldStore =>
  createStore<Hold | null>(() => null);
