import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { themedStyles } from '../theme/theme';
import { usePulse } from './use-pulse';

/**
 * A thin pulsing bar that stands for content on its way.
 *
 * It is on screen at launch, so it avoids the cost of starting Reanimated.
 */
export function Shimmer({ label }: { label: string }): ReactElement {
  return (
    <Animated.View
      role="progressbar"
      aria-label={label}
      style={[useStyles().bar, usePulse()]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    width: '100%',
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.greenTint,
  },
}));
