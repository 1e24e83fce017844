import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontFamily, fontSize } from '../theme/fonts';
import type { TextColor } from '../theme/palettes';
import { usePalette } from '../theme/theme';

const sized = (size: number, lineHeight: number): TextStyle => ({
  fontFamily: fontFamily.regular,
  fontSize: fontSize(size),
  lineHeight: fontSize(lineHeight),
});

export const textSizes = StyleSheet.create({
  display: sized(28, 34),
  title: sized(22, 27),
  headline: sized(17, 22),
  body: sized(15, 20),
  caption: sized(13, 18),
  small: sized(12, 16),
});

export interface TextProps extends NativeTextProps {
  size?: keyof typeof textSizes;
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
  style,
  ...props
}: TextProps): ReactElement {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textSizes[size],
        styles.shrinkable,
        bold && styles.bold,
        tabular && styles.tabular,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  bold: { fontFamily: fontFamily.bold },
  tabular: { fontVariant: ['tabular-nums'] },
});
