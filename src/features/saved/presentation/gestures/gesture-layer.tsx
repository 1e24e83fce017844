import { useEffect, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { findPlace } from '../../domain/saved-item';
import { useSaved } from '../saved-context';
import { useNamer } from '../use-place-name';
import { startDrag } from './drag';
import type { HoldStore } from './hold';
import { LiftedCard } from './lifted-card';
import { cardAt, type CardList, type TouchedCard } from './list-geometry';
import { PanOver } from './pan-over';
import { startSwipe } from './swipe';
import { useBrowserGuard } from './use-browser-guard';

const LONG_PRESS_MS = 350;

/** Or a slow scroll that lands exactly on the pan's slop would lift a card. */
const OUT_OF_REACH = 1000;

interface GestureLayerProps {
  /** The view that holds the list. */
  view: RefObject<View | null>;
  list: RefObject<CardList | null>;
  hold: HoldStore;
}

/**
 * Long-press and drag to reorder, and swipe to delete.
 *
 * Both belong to the list and find their card by position, so cards are plain
 * views that FlashList may recycle, and this can be added after they are drawn.
 */
export function GestureLayer({
  view,
  list,
  hold,
}: GestureLayerProps): ReactElement {
  const saved = useSaved();
  const namesOf = useNamer();
  const held = useStore(hold);
  useBrowserGuard(view, hold);
  useEffect(() => () => hold.setState(null), [hold]);

  const findCard = (y: number): TouchedCard | undefined =>
    list.current ? cardAt(list.current, y) : undefined;
  const isFree = ({ item }: TouchedCard): boolean =>
    !hold.getState() && Boolean(findPlace(saved.store.getState().items, item));

  return (
    <>
      <GestureHandlerRootView
        testID="saved-gestures"
        style={styles.takesNoRoom}
      >
        <PanOver
          testID="saved-drag"
          view={view}
          activateAfterLongPress={LONG_PRESS_MS}
          minDist={OUT_OF_REACH}
          maxPointers={1}
          findCard={findCard}
          isFree={isFree}
          onStart={(card) => startDrag(card, hold, saved)}
        />
        <PanOver
          testID="saved-swipe"
          view={view}
          activeOffsetX={-12}
          failOffsetY={[-10, 10]}
          maxPointers={1}
          findCard={findCard}
          isFree={isFree}
          onStart={({ item }) =>
            startSwipe(item, hold, () =>
              saved.remove(item, namesOf(item).title),
            )
          }
        />
      </GestureHandlerRootView>
      {held?.gesture === 'drag' && <LiftedCard drag={held} />}
    </>
  );
}

const styles = StyleSheet.create({ takesNoRoom: { position: 'absolute' } });
