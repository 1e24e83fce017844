// Nothing here renders, so a scroll or a change of screen redraws no list.
import type { FlashListProps } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Watcher } from '../domain/polling';
import { createScreenWatch, type ScreenWatch } from '../domain/screen-watch';
import { useBus } from './bus-context';

type Viewability = Required<
  Pick<FlashListProps<unknown>, 'viewabilityConfigCallbackPairs'>
>;

const AT_ONCE = { minimumViewTime: 0 };

/** No time can be read in this much of the top of a card. */
const HEADING_HEIGHT = 56;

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
 * Keeps arrivals fresh for the cards whose times are in view, and no others.
 *
 * Takes each card's stop code, or `null` for a card that has none, and gives
 * props for the list. A card at the bottom edge is left out while only its
 * heading shows.
 */
export function useWatchCards(codes: readonly (string | null)[]): Viewability {
  const watch = useScreenWatch('card');
  // The list is shorter than the window, so this errs towards asking.
  const { height } = useWindowDimensions();
  const shown = useRef({ codes, places: [] as number[], last: -1 });
  const update = useCallback(
    (change: Partial<typeof shown.current>) => {
      const { codes, places, last } = Object.assign(shown.current, change);
      watch.setCodes(
        places
          .filter((place) => place <= last)
          .flatMap((place) => codes[place] ?? []),
      );
    },
    [watch],
  );
  // FlashList reports places, and stays silent when only their items change.
  useEffect(() => update({ codes }), [update, codes]);

  return {
    viewabilityConfigCallbackPairs: [
      {
        viewabilityConfig: AT_ONCE,
        onViewableItemsChanged: ({ viewableItems }) =>
          update({ places: viewableItems.flatMap(({ index }) => index ?? []) }),
      },
      {
        viewabilityConfig: {
          ...AT_ONCE,
          viewAreaCoveragePercentThreshold: (100 * HEADING_HEIGHT) / height,
        },
        onViewableItemsChanged: ({ viewableItems }) =>
          update({ last: viewableItems.at(-1)?.index ?? -1 }),
      },
    ],
  };
}
