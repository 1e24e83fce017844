import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontFamily, fontSize } from '../theme/fonts';
import type { TextColor } from '../theme/palettes';
import { MAX_TEXT_SCALE, themedStyles } from '../theme/theme';

/** Font size and line height. */
const SIZES = {
  display: [28, 34],
  title: [22, 27],
  headline: [17, 22],
  body: [15, 20],
  caption: [13, 18],
  small: [12, 16],
} as const;

type TextSize = keyof typeof SIZES;

const typeStyles: Record<string, TextStyle> = {};

/** The style for a size, which grows with the user's setting up to `maxScale`. */
export function typeStyle(
  size: TextSize,
  maxScale = MAX_TEXT_SCALE,
): TextStyle {
  const [points, lineHeight] = SIZES[size];
  return (typeStyles[size + maxScale] ??= StyleSheet.create({
    type: {
      flexShrink: 1,
      fontFamily: fontFamily.regular,
      fontSize: fontSize(points, maxScale),
      lineHeight: fontSize(lineHeight, maxScale),
    },
  }).type);
}

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  /** Lower it for text that must fit a fixed space. */
  maxFontSizeMultiplier?: number;
  color?: TextColor;
  bold?: boolean;
  /** Figures of equal width, so that a changing time does not jitter. */
  tabular?: boolean;
}

export function Text({
  size = 'body',
  color = 'text',
  bold,
  tabular,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...props
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        typeStyle(size, maxFontSizeMultiplier),
        bold && styles.bold,
        tabular && styles.tabular,
        inks[color],
        style,
      ]}
    />
  );
}

const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamily.bold },
  tabular: { fontVariant: ['tabular-nums'] },
});
