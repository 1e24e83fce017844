import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/theme';

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({
  gap = space.s,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.row, wrap && styles.wrap, { gap }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
