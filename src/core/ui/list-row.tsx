import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextColor } from '../theme/palettes';
import { space, themedStyles } from '../theme/theme';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  glyph: Glyph;
  name: string;
  detail?: string;
  /** Sets it in small type, for a credit. */
  isQuiet?: boolean;
  color?: TextColor;
  iconColor?: TextColor;
}

/** A tappable "name · detail" row over a hairline. */
export function ListRow({
  glyph,
  name,
  detail,
  isQuiet,
  color,
  iconColor = color,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable {...props} style={useStyles().row}>
      <Icon glyph={glyph} color={iconColor} />
      <Text size={isQuiet ? 'caption' : 'headline'} color={color}>
        {name}
        {detail ? (
          <Text
            size={isQuiet ? 'caption' : 'body'}
            color="secondary"
          >{` · ${detail}`}</Text>
        ) : null}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
