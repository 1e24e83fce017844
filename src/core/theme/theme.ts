import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './palettes';

export const space = { xs: 4, s: 8, m: 12, side: 14, l: 24 } as const;
export const radius = { chip: 10, slab: 12, card: 18, sheet: 30 } as const;

export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 56;

/** On a wide window the app stays a phone-sized column. */
export const COLUMN_WIDTH = 560;

/** One listener at the root serves every text and icon. */
export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

/** Text grows with the user's setting up to this many times its size. */
export const MAX_TEXT_SCALE = 2;

export const TextScaleContext = createContext(1);

/** The user's text size, for sizing what must grow with the text. */
export const useTextScale = (): number =>
  Math.min(use(TextScaleContext), MAX_TEXT_SCALE);

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Makes a hook that gives a style sheet for the colour scheme and text size. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette, textScale: number) => T,
): () => T {
  const sheets: Record<string, T> = {};
  const sheetFor = (scheme: Scheme, textScale: number): T =>
    (sheets[scheme + textScale] ??= StyleSheet.create(
      build(palettes[scheme], textScale),
    ));
  return function useStyles() {
    const scheme = useScheme();
    const textScale = useTextScale();
    return sheetFor(scheme, textScale);
  };
}
