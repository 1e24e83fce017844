import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/core/theme/theme';
import { Text, type TextProps } from '@/core/ui/text';

/** A quiet remark between cards. */
export function Note(props: Omit<TextProps, 'style'>): ReactElement {
  return <Text size="small" color="secondary" {...props} style={styles.note} />;
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.xs } });
