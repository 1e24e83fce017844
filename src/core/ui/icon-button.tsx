import type { ReactElement } from 'react';
import { themedStyles, TOUCH_TARGET } from '../theme/theme';
import { Icon, type IconProps } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends IconProps {
  label: string;
  onPress(): void;
  /** Leaves out the round tint. */
  plain?: boolean;
  testID?: string;
}

export function IconButton({
  label,
  onPress,
  plain,
  testID,
  ...icon
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      testID={testID}
      style={[styles.button, !plain && styles.tinted]}
    >
      <Icon {...icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  tinted: { backgroundColor: colors.tint },
}));
