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

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Makes a hook that gives a style sheet for the current colour scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
