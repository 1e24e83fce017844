import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { ListRow } from '@/core/ui/list-row';
import { Sheet } from '@/core/ui/sheet';
import type { ItemAction } from './use-item-actions';

interface ItemMenuSheetProps {
  title: string;
  actions: ItemAction[];
}

/** The plain equivalent of each gesture on a card. */
export function ItemMenuSheet({
  title,
  actions,
}: ItemMenuSheetProps): ReactElement {
  const { sheets } = useCore();
  return (
    <Sheet title={title}>
      <View>
        {actions.map(({ name, glyph, run }) => (
          <ListRow
            key={name}
            glyph={glyph}
            name={strings.saved[name]}
            color={name === 'delete' ? 'red' : 'text'}
            onPress={() => {
              sheets.close();
              run();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
