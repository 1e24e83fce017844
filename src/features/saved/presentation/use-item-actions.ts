import { useStore } from 'zustand';
import { isSamePlace, type SavedItem } from '../domain/saved-item';
import { useSaved } from './saved-context';
import { useItemNames } from './use-place-name';

/** Each is also the key of its label in the catalogue. */
type ActionName = 'rename' | 'myBuses' | 'moveUp' | 'moveDown' | 'delete';

export type OpenSheet = (
  sheet: 'menu' | 'rename' | 'myBuses',
  item: SavedItem,
) => void;

interface ItemActions {
  names: ActionName[];
  run(name: string): void;
}

/**
 * What can be done to an item, for its menu and for screen readers alike.
 *
 * Its place in the list comes from the store, because FlashList does not
 * redraw a row whose index alone has changed.
 */
export function useItemActions(
  item: SavedItem,
  openSheet: OpenSheet,
): ItemActions {
  const list = useSaved();
  const { title } = useItemNames(item);
  const isFirst = useStore(list.store, ({ items }) =>
    isSamePlace(items[0], item),
  );
  const isLast = useStore(list.store, ({ items }) =>
    isSamePlace(items.at(-1), item),
  );

  const names: (ActionName | false)[] = [
    'rename',
    item.kind === 'bus_stop' && 'myBuses',
    !isFirst && 'moveUp',
    !isLast && 'moveDown',
    'delete',
  ];
  return {
    names: names.filter((name) => name !== false),
    run(name) {
      if (name === 'rename' || name === 'myBuses') openSheet(name, item);
      if (name === 'moveUp') list.moveBy(item, -1);
      if (name === 'moveDown') list.moveBy(item, 1);
      if (name === 'delete') list.remove(item, title);
    },
  };
}
