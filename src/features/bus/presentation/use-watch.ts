// Nothing here renders, so a scroll or a change of screen redraws no list.
import type { FlashListProps } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { Watcher } from '../domain/polling';
import { createScreenWatch, type ScreenWatch } from '../domain/screen-watch';
import { useBus } from './bus-context';

type Viewability = Required<
  Pick<FlashListProps<unknown>, 'viewabilityConfig' | 'onViewableItemsChanged'>
>;

const AT_ONCE = { minimumViewTime: 0 };

function useScreenWatch(watcher: Watcher): ScreenWatch {
  const { arrivals } = useBus();
  const watch = useMemo(
    () => createScreenWatch(arrivals, watcher),
    [arrivals, watcher],
  );
  useFocusEffect(watch.show);
  return watch;
}

/** Keeps a board's stop fresh while the board is in view. */
export function useWatchBoard(code: string): void {
  const watch = useScreenWatch('board');
  useEffect(() => watch.setCodes([code]), [watch, code]);
}

/**
 * Keeps arrivals fresh for the cards in view, and no others.
 *
 * Takes each card's stop code, or `null` for a card that has none, and gives
 * props for the list.
 */
export function useWatchCards(codes: readonly (string | null)[]): Viewability {
  const watch = useScreenWatch('card');
  const shown = useRef({ codes, places: [] as (number | null)[] });
  const update = useCallback(
    (change: Partial<typeof shown.current>) => {
      const { codes, places } = Object.assign(shown.current, change);
      watch.setCodes(places.flatMap((place) => codes[place ?? -1] ?? []));
    },
    [watch],
  );

  // FlashList reports places, and stays silent when only their items change.
  useEffect(() => update({ codes }), [update, codes]);
  return {
    viewabilityConfig: AT_ONCE,
    onViewableItemsChanged: ({ viewableItems }) =>
      update({ places: viewableItems.map(({ index }) => index) }),
  };
}
