import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { radius, space } from '@/core/theme/theme';
import { SavedCard } from '../saved-card';
import type { Lifted } from './use-drag';

const always = (): boolean => true;

interface LiftedCardProps extends Lifted {
  fingerY: SharedValue<number>;
}

/** The copy of a card that follows the finger, above the list. */
export function LiftedCard({
  item,
  index,
  grip,
  fingerY,
}: LiftedCardProps): ReactElement {
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateY: fingerY.get() - grip }, { scale: 1.03 }],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-card"
      style={[styles.card, follow]}
    >
      <SavedCard item={item} index={index} isLast isGestureActive={always} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: space.side,
    right: space.side,
    borderRadius: radius.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
});
