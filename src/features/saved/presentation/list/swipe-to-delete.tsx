import Trash from 'lucide-react-native/icons/trash';
import {
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { strings } from '@/core/strings';
import { COLUMN_WIDTH, radius, space, themedStyles } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import type { GestureGuard } from './use-gesture-guard';

const DELETE_DISTANCE = 110;
const SLIDE = { duration: 160 };

/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.08;

interface SwipeToDeleteProps {
  /** Changes when FlashList reuses this row for another item. */
  itemId: string;
  guard: GestureGuard;
  onDelete(): void;
  children: ReactNode;
}

/** Deletes on a leftward swipe. A short or slanted one springs back. */
export function SwipeToDelete({
  itemId,
  guard,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const x = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  useLayoutEffect(() => {
    if (swipedId !== itemId) x.set(0);
  }, [swipedId, itemId, x]);

  const gesture = useMemo(() => {
    function begin(): void {
      guard.begin();
      setSwipedId(itemId);
    }
    function settle(isDeleted: boolean): void {
      setSwipedId(null);
      if (isDeleted) onDelete();
    }
    const { end } = guard;

    return Gesture.Pan()
      .withTestId(`swipe-${itemId}`)
      .activeOffsetX(-12)
      .failOffsetY([-10, 10])
      .onStart(() => scheduleOnRN(begin))
      .onUpdate(({ translationX }) => x.set(Math.min(translationX, 0)))
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const reach = translationX + velocityX * FLICK_SECONDS;
        const isDeleted = isReleased && reach < -DELETE_DISTANCE;
        scheduleOnRN(end);
        x.set(
          withTiming(isDeleted ? -COLUMN_WIDTH : 0, SLIDE, () =>
            scheduleOnRN(settle, isDeleted),
          ),
        );
      });
  }, [itemId, guard, onDelete, x]);

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {swipedId === itemId && (
          <Row aria-hidden style={styles.behind}>
            <Icon glyph={Trash} color="onAccent" />
            <Text bold color="onAccent">
              {strings.saved.delete}
            </Text>
          </Row>
        )}
        <Animated.View style={slide}>
          <View style={styles.solid}>{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingRight: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.red,
  },
  // A pressed card fades, and the red must not show through it.
  solid: { borderRadius: radius.card, backgroundColor: colors.page },
}));
