import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Glyph } from '@/core/ui/icon';
import { Bus } from '@/core/ui/row-glyphs';
import type { SavedItem } from '../domain/saved-item';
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
export function useItemActions(
  { item, index, isLast }: ItemInList,
  open: Record<'rename' | 'myBuses', () => void>,
): ItemAction[] {
  const list = useSaved();
  const { title } = useItemNames(item);

  const actions: (ItemAction | false)[] = [
    {
      name: 'rename',
      glyph: Pencil,
      run: open.rename,
    },
    item.kind === 'bus_stop' && {
      name: 'myBuses',
      glyph: Bus,
      run: open.myBuses,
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
