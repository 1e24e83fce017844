import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/core/strings/format';
import { space, themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import { describeRow, testIdOf, type RowItem } from './describe-row';

interface SearchRowProps {
  item: RowItem;
  /** What the user calls the place, if it is saved. */
  label?: string;
  onChoose(item: RowItem): void;
}

/** A name over its detail. A key draws a screenful of these, so it has no icon. */
export function SearchRow({
  item,
  label,
  onChoose,
}: SearchRowProps): ReactElement {
  const { name, detail } = describeRow(item, useRouteGuide());
  return (
    <Touchable
      testID={testIdOf(item)}
      onPress={() => onChoose(item)}
      style={useStyles().row}
    >
      <Text size="headline">{dotted(label, name)}</Text>
      {detail ? (
        <Text size="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
