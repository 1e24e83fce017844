import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { List } from '@/core/ui/list';
import type { PullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { useWatchCards } from '@/features/bus/presentation/use-watch';
import type { SavedItem } from '../../domain/saved-item';
import { LiftedCard } from './lifted-card';
import { SavedRow } from './saved-row';
import { useDrag } from './use-drag';
import { useGestureGuard } from './use-gesture-guard';
import { useScrollLock } from './use-scroll-lock';

const keyOf = (item: SavedItem): string => item.id;
const kindOf = (item: SavedItem): string => item.kind;

interface SavedCardsProps {
  items: readonly SavedItem[];
  pull: PullToRefresh;
}

/** The list itself, with its drag and swipe. */
export function SavedCards({ items, pull }: SavedCardsProps): ReactElement {
  const list = useRef<FlashListRef<SavedItem>>(null);
  const guard = useGestureGuard();
  const { gesture, lifted, fingerY, gap } = useDrag(list, guard);
  const viewability = useWatchCards(
    items.map(({ kind, refId }) => (kind === 'bus_stop' ? refId : null)),
  );
  useScrollLock(guard.isActive);

  const lastIndex = items.length - 1;
  const renderRow = useCallback(
    ({ item, index }: { item: SavedItem; index: number }) => (
      <SavedRow
        item={item}
        index={index}
        isLast={index === lastIndex}
        gap={gap}
        guard={guard}
      />
    ),
    [lastIndex, gap, guard],
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <List
            ref={list}
            testID="saved-list"
            data={items}
            keyExtractor={keyOf}
            getItemType={kindOf}
            renderItem={renderRow}
            contentContainerStyle={styles.content}
            {...viewability}
            {...pull}
          />
          {lifted && <LiftedCard {...lifted} fingerY={fingerY} />}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The last card can scroll clear of the Undo notice.
  content: { paddingBottom: 72 },
});
