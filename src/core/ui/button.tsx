import type { ReactElement } from 'react';
import { radius, space, themedStyles } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  danger: 'onAccent',
  secondary: 'text',
  link: 'blue',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof LABEL_COLORS;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      style={[styles.button, styles[kind]]}
    >
      <Text bold color={LABEL_COLORS[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.side,
    paddingVertical: space.s,
    borderRadius: radius.slab,
  },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.green },
  danger: { backgroundColor: colors.red },
  secondary: { backgroundColor: colors.tint },
  link: {},
}));
