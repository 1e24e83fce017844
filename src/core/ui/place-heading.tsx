import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Row } from './row';
import { Bus } from './row-glyphs';
import { Text } from './text';

interface PlaceHeadingProps {
  mode: 'bus' | 'rail';
  name: string;
  detail: string;
  children?: ReactNode;
}

/** A round badge, a name and its detail. Children sit at the right end. */
export function PlaceHeading({
  mode,
  name,
  detail,
  children,
}: PlaceHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={space.m}>
      <View style={[styles.badge, styles[mode]]}>
        {mode === 'bus' ? (
          <Icon glyph={Bus} color="green" />
        ) : (
          <Icon glyph={TrainFront} color="blue" />
        )}
      </View>
      <View style={styles.names}>
        <Text size="headline" bold>
          {name}
        </Text>
        <Text size="caption" color="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bus: { backgroundColor: colors.greenTint },
  rail: { backgroundColor: colors.blueTint },
  names: { flex: 1 },
}));
