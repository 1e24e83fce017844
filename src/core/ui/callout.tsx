import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

interface CalloutProps {
  title: string;
  detail?: string;
  /** An action, at the right end. */
  children?: ReactNode;
}

/** A warning about content that is still on screen. */
export function Callout({
  title,
  detail,
  children,
}: CalloutProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.callout}>
      <Icon glyph={TriangleAlert} size={18} color="amber" />
      <View style={styles.texts}>
        <Text bold color="amber">
          {title}
        </Text>
        {detail ? <Text size="caption">{detail}</Text> : null}
      </View>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  callout: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.slab,
    backgroundColor: colors.amberTint,
  },
  texts: { flex: 1 },
}));
