import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

/** A style that pulses for about as long as a request can take. */
export function usePulse(): Animated.WithAnimatedValue<ViewStyle> {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 600,
        isInteraction: false,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.3), fadeTo(1)]), {
      iterations: 7,
    });
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return { opacity };
}
