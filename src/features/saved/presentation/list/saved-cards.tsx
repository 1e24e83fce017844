import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAfterFirstTimes } from '@/core/core-context';
import { List } from '@/core/ui/list';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { useBus } from '@/features/bus/presentation/bus-context';
import { useWatchCards } from '@/features/bus/presentation/use-watch';
import type { SavedItem } from '../../domain/saved-item';
import { GestureLayer } from '../gestures/gesture-layer';
import { GestureRoot } from '../gestures/gesture-root';
import { createHoldStore } from '../gestures/hold';
import type { CardList } from '../gestures/list-geometry';
import type { OpenSheet } from '../use-item-actions';
import { SavedRow } from './saved-row';

const keyOf = (item: SavedItem): string => item.id;

/** A card is recycled as one of its own shape, which changes the fewest views. */
const shapeOf = ({ kind, services }: SavedItem): string =>
  services.length > 0 ? 'picked' : kind;

interface SavedCardsProps {
  items: readonly SavedItem[];
  openSheet: OpenSheet;
}

/** The list itself. Its gestures and their libraries load after the first times. */
export function SavedCards({
  items,
  openSheet,
}: SavedCardsProps): ReactElement {
  const view = useRef<View>(null);
  const list = useRef<CardList>(null);
  const [hold] = useState(createHoldStore);
  const hasGestures = useIsAfterFirstTimes();
  const pull = usePullToRefresh(useBus().arrivals.refresh);
  const viewability = useWatchCards(
    items.map(({ kind, refId }) => (kind === 'bus_stop' ? refId : null)),
  );

  return (
    <GestureRoot style={styles.fill}>
      <View ref={view} collapsable={false} style={styles.fill}>
        <List
          ref={list}
          testID="saved-list"
          data={items}
          keyExtractor={keyOf}
          getItemType={shapeOf}
          renderItem={({ item }) => (
            <SavedRow item={item} hold={hold} openSheet={openSheet} />
          )}
          contentContainerStyle={styles.content}
          {...viewability}
          {...pull}
        />
      </View>
      {hasGestures && <GestureLayer view={view} list={list} hold={hold} />}
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The last card can scroll clear of the Undo notice.
  content: { paddingBottom: 72 },
});
