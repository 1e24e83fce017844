import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles, useScheme } from '../theme/theme';

/** A frosted panel. Android blurs only a declared target, so there it is solid. */
export function Frosted({
  style,
  children,
  ...props
}: ViewProps): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <View {...props} style={[styles.panel, style]}>
      {Platform.OS !== 'android' && (
        <BlurView
          tint={scheme}
          intensity={60}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.wash]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  wash: {
    backgroundColor: Platform.OS === 'android' ? colors.card : colors.frost,
  },
}));
