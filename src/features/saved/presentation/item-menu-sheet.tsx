import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { ListRow } from '@/core/ui/list-row';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import type { ItemAction } from './use-item-actions';

interface ItemMenuSheetProps {
  control: SheetControl;
  title: string;
  actions: ItemAction[];
}

/** The plain equivalent of each gesture on a card. */
export function ItemMenuSheet({
  control,
  title,
  actions,
}: ItemMenuSheetProps): ReactElement {
  return (
    <Sheet control={control} title={title}>
      <View>
        {actions.map(({ name, glyph, run }) => (
          <ListRow
            key={name}
            glyph={glyph}
            name={strings.saved[name]}
            color={name === 'delete' ? 'red' : 'text'}
            onPress={() => {
              control.close();
              run();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
