import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { space } from '../theme/theme';
import { Card } from './card';
import { Text } from './text';

interface MessageProps extends Pick<ViewProps, 'testID'> {
  title: string;
  detail?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

/** An empty, waiting or failed state. */
export function Message({
  title,
  detail,
  testID,
  children,
}: MessageProps): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <Text size="headline" bold style={styles.centred}>
        {title}
      </Text>
      {detail ? (
        <Text color="secondary" style={styles.centred}>
          {detail}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingVertical: space.l },
  centred: { textAlign: 'center' },
});
