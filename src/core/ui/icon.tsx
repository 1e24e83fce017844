import { memo, type ComponentType } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { TextColor } from '../theme/palettes';
import { usePalette } from '../theme/theme';

export interface GlyphProps {
  size: number;
  color: string;
  fill: string;
  style: ViewStyle;
}

/** A Lucide icon, or one of `row-glyphs.tsx`. */
export type Glyph = ComponentType<GlyphProps>;

export interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: TextColor;
  filled?: boolean;
}

/** A decorative icon: whatever holds it carries the spoken label. */
export const Icon = memo(function Icon({
  glyph: Shape,
  size = 20,
  color = 'text',
  filled,
}: IconProps) {
  const ink = usePalette()[color];
  return (
    <Shape
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
