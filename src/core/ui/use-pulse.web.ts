import { StyleSheet, type ViewStyle } from 'react-native';

// CSS, because in a browser Animated renders through React on every frame.
const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: 0.3 } }],
    animationDuration: '1200ms',
    animationIterationCount: 7,
  } as ViewStyle,
});

export const usePulse = (): ViewStyle => styles.pulse;
