import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radius, space } from '@/core/theme/theme';
import { CardFace } from '../list/card-face';
import type { Drag } from './hold';

/** The copy of a card that follows the finger, above the list. */
export function LiftedCard({ drag }: { drag: Drag }): ReactElement {
  const { item, top } = drag;
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateY: top.get() }, { scale: 1.03 }],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-card"
      style={[styles.card, follow]}
    >
      <CardFace item={item} />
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
