// Changes to the list, as pure functions.
import { findPlace, MAX_SAVED, type Place, type SavedItem } from './saved-item';

type Items = readonly SavedItem[];

/** A deleted item, and what it takes to put it back. */
export interface Removal {
  item: SavedItem;
  index: number;
  /** What the user saw it called. */
  title: string;
}

const inserted = (items: Items, index: number, item: SavedItem): Items => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

export const without = (items: Items, id: string | undefined): Items =>
  items.filter((item) => item.id !== id);

export const patched = (
  items: Items,
  id: string,
  patch: (item: SavedItem) => Partial<SavedItem>,
): Items =>
  items.map((item) => (item.id === id ? { ...item, ...patch(item) } : item));

export function moved(items: Items, id: string, index: number): Items {
  const item = items.find((candidate) => candidate.id === id);
  return item ? inserted(without(items, id), Math.max(index, 0), item) : items;
}

/**
 * Puts a deleted item back in its place, or gives `null` if the list is full.
 *
 * If it was saved again meanwhile the two become one, and a label or buses
 * chosen since then win.
 */
export function restored(items: Items, { item, index }: Removal): Items | null {
  const resaved = findPlace(items, item);
  if (!resaved && items.length >= MAX_SAVED) return null;
  return inserted(without(items, resaved?.id), index, {
    ...item,
    label: resaved?.label ?? item.label,
    services: resaved?.services.length ? resaved.services : item.services,
  });
}

/** What becomes of each place when several are added to a list. */
export interface Additions<T extends Place> {
  added: T[];
  alreadySaved: T[];
  /** The new places for which the list has no room. */
  leftOut: T[];
}

/** A place that comes twice among `places` counts once. */
export function planAdditions<T extends Place>(
  items: readonly Place[],
  places: readonly T[],
): Additions<T> {
  const distinct = places.filter((place) => findPlace(places, place) === place);
  const fresh = distinct.filter((place) => !findPlace(items, place));
  const room = Math.max(MAX_SAVED - items.length, 0);
  return {
    added: fresh.slice(0, room),
    alreadySaved: distinct.filter((place) => findPlace(items, place)),
    leftOut: fresh.slice(room),
  };
}
