import { Platform, useWindowDimensions } from 'react-native';

/** Built into the app: iOS knows a font by its own name, Android by its file. */
export const fontFamily = Platform.select({
  ios: { regular: 'Inter-Regular', bold: 'Inter-SemiBold' },
  default: { regular: 'Inter_400Regular', bold: 'Inter_600SemiBold' },
});

/** The user's text size. Screens read it with `useTextScale`. */
export const useSystemTextScale = (): number => useWindowDimensions().fontScale;

/** Phones apply the user's text size to fonts themselves, and its limit. */
export const fontSize = (points: number, _maxScale: number): number => points;
