import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';

interface SearchRowProps {
  testID: string;
  name: string;
  detail?: string;
  onPress(): void;
}

/** A name over its detail. A key draws a screenful of these, so it has no icon. */
export function SearchRow({
  testID,
  name,
  detail,
  onPress,
}: SearchRowProps): ReactElement {
  return (
    <Touchable testID={testID} onPress={onPress} style={useStyles().row}>
      <Text size="headline">{name}</Text>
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
