import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextColor } from '../theme/palettes';
import { usePalette } from '../theme/theme';

export type Glyph = LucideIcon;

export interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: TextColor;
  filled?: boolean;
}

/** A decorative icon: whatever holds it carries the spoken label. */
export function Icon({
  glyph: Shape,
  size = 20,
  color = 'text',
  filled,
}: IconProps): ReactElement {
  const ink = usePalette()[color];
  return (
    <Shape
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
