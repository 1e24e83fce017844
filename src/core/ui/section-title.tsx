import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { Text } from './text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" bold color="secondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.m, paddingHorizontal: space.xs },
});
