import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform } from 'react-native';
import { themedStyles } from '../theme/theme';

/**
 * A thin pulsing bar that stands for content on its way.
 *
 * It is on screen at launch, so it avoids the cost of starting Reanimated.
 */
export function Shimmer({ label }: { label: string }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 600,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.3), fadeTo(1)]));
    // Most replies beat this delay, and then no frame is spent on it.
    const delay = setTimeout(() => pulse.start(), 500);
    return () => {
      clearTimeout(delay);
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={label}
      style={[useStyles().bar, { opacity }]}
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
