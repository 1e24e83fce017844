import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { ListRow } from '@/core/ui/list-row';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import type { SavedItem } from '../../domain/saved-item';
import { useItemActions, type OpenSheet } from '../use-item-actions';
import { useItemNames } from '../use-place-name';

const GLYPHS = {
  rename: Pencil,
  myBuses: Star,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  delete: Trash,
};

interface ItemMenuSheetProps {
  control: SheetControl;
  item: SavedItem;
  openSheet: OpenSheet;
}

/** The plain equivalent of each gesture on a card. */
export function ItemMenuSheet({
  control,
  item,
  openSheet,
}: ItemMenuSheetProps): ReactElement {
  const { title } = useItemNames(item);
  const { names, run } = useItemActions(item, openSheet);
  // A move changes what can be done, but the rows hold still as they slide away.
  const [offered] = useState(names);
  return (
    <Sheet control={control} title={title}>
      <View>
        {offered.map((name) => (
          <ListRow
            key={name}
            glyph={GLYPHS[name]}
            name={strings.saved[name]}
            color={name === 'delete' ? 'red' : 'text'}
            onPress={() => {
              control.close();
              run(name);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
