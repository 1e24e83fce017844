import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { space } from '@/core/theme/theme';
import { stepAside } from '../../domain/drag';
import { SavedCard } from '../saved-card';
import { useSaved } from '../saved-context';
import type { ItemInList } from '../use-item-actions';
import { useItemNames } from '../use-place-name';
import { SwipeToDelete } from './swipe-to-delete';
import type { Gap } from './use-drag';
import type { GestureGuard } from './use-gesture-guard';

const SLIDE = { duration: 160 };

interface SavedRowProps extends ItemInList {
  gap: SharedValue<Gap | null>;
  guard: GestureGuard;
}

/** A card in the list: it can be swiped, and slides aside for a dragged one. */
export const SavedRow = memo(function SavedRow({
  gap,
  guard,
  ...inList
}: SavedRowProps) {
  const { item, index } = inList;
  const list = useSaved();
  const { title } = useItemNames(item);
  const remove = useCallback(
    () => list.remove(item.id, title),
    [list, item.id, title],
  );

  const makeWay = useAnimatedStyle(() => {
    const open = gap.get();
    const translateY = open
      ? withTiming(stepAside(index, open.from, open.to) * open.height, SLIDE)
      : 0;
    return {
      opacity: open?.from === index ? 0 : 1,
      transform: [{ translateY }],
    };
  });

  return (
    <Animated.View style={[styles.row, makeWay]}>
      <SwipeToDelete itemId={item.id} guard={guard} onDelete={remove}>
        <SavedCard {...inList} isGestureActive={guard.isActive} />
      </SwipeToDelete>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: space.s } });
