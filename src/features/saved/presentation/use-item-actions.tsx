import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCore } from '@/core/core-context';
import type { Glyph } from '@/core/ui/icon';
import { Bus } from '@/core/ui/row-glyphs';
import type { SavedItem } from '../domain/saved-item';
import { MyBusesSheet } from './my-buses-sheet';
import { RenameSheet } from './rename-sheet';
import { useSaved } from './saved-context';
import { useItemNames } from './use-place-name';

export interface ItemAction {
  /** Also the key of its label in the catalogue. */
  name: 'rename' | 'myBuses' | 'moveUp' | 'moveDown' | 'delete';
  glyph: Glyph;
  run(): void;
}

export interface ItemInList {
  item: SavedItem;
  index: number;
  isLast: boolean;
}

/** What can be done to an item, for its menu and for screen readers alike. */
export function useItemActions({
  item,
  index,
  isLast,
}: ItemInList): ItemAction[] {
  const list = useSaved();
  const { sheets } = useCore();
  const { title } = useItemNames(item);

  const actions: (ItemAction | false)[] = [
    {
      name: 'rename',
      glyph: Pencil,
      run: () => sheets.open(<RenameSheet item={item} />),
    },
    item.kind === 'bus_stop' && {
      name: 'myBuses',
      glyph: Bus,
      run: () => sheets.open(<MyBusesSheet item={item} />),
    },
    index > 0 && {
      name: 'moveUp',
      glyph: ArrowUp,
      run: () => list.move(item.id, index - 1),
    },
    !isLast && {
      name: 'moveDown',
      glyph: ArrowDown,
      run: () => list.move(item.id, index + 1),
    },
    { name: 'delete', glyph: Trash, run: () => list.remove(item.id, title) },
  ];
  return actions.filter((action) => action !== false);
}
