// Changes to the list, as pure functions. Each finds its item by place, so that
// it also applies to a stored list that another browser tab has changed.
import {
  findPlace,
  indexOfPlace,
  isSamePlace,
  MAX_SAVED,
  type Place,
  type SavedItem,
} from './saved-item';

export type Items = readonly SavedItem[];

export type Edit = (items: Items) => Items;

/** A deleted item, and what it takes to put it back. */
export interface Removal {
  item: SavedItem;
  index: number;
  /** What the user saw it called. */
  title: string;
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

export const hasRoomFor = (items: Items, place: Place): boolean =>
  planAdditions(items, [place]).leftOut.length === 0;

export const appending =
  (added: Items): Edit =>
  (items) => [...items, ...planAdditions(items, added).added];

export const removing =
  (places: readonly Place[]): Edit =>
  (items) =>
    items.filter((item) => !findPlace(places, item));

function putAt(items: Items, index: number, item: SavedItem): Items {
  const others = removing([item])(items);
  const at = Math.max(index, 0);
  return [...others.slice(0, at), item, ...others.slice(at)];
}

/** `target` gives the new index from the one that the item has by then. */
export const moving =
  (place: Place, target: (index: number) => number): Edit =>
  (items) => {
    const index = indexOfPlace(items, place);
    const item = items[index];
    return item ? putAt(items, target(index), item) : items;
  };

const patching =
  (place: Place, patch: (item: SavedItem) => Partial<SavedItem>): Edit =>
  (items) =>
    items.map((item) =>
      isSamePlace(item, place) ? { ...item, ...patch(item) } : item,
    );

export const labelling = (place: Place, label: string | null): Edit =>
  patching(place, () => ({ label }));

export const picking = (
  place: Place,
  serviceNo: string,
  isPicked: boolean,
): Edit =>
  patching(place, ({ services }) => ({
    services: isPicked
      ? [...new Set([...services, serviceNo])]
      : services.filter((picked) => picked !== serviceNo),
  }));

/**
 * Puts a deleted item back where it was, if the list has room.
 *
 * If it was added again meanwhile the two become one, and a label or buses
 * chosen since then win.
 */
export const restoring =
  ({ item, index }: Removal): Edit =>
  (items) => {
    if (!hasRoomFor(items, item)) return items;
    const again = findPlace(items, item);
    return putAt(items, index, {
      ...item,
      label: again?.label ?? item.label,
      services: again?.services.length ? again.services : item.services,
    });
  };
