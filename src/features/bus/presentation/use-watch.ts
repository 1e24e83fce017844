import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useWatchArrivals } from './use-arrivals';

type Viewability = Pick<
  FlashListProps<unknown>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

const AT_ONCE = { minimumViewTime: 0 };

/**
 * Keeps arrivals fresh for the cards in view, and no others.
 *
 * Takes each card's stop code, or `null` for a card that has none, and gives
 * props for the FlashList.
 */
export function useWatchCards(codes: readonly (string | null)[]): Viewability {
  // FlashList reports places, and stays silent when only their items change.
  const [places, setPlaces] = useState<(number | null)[]>([]);
  useWatchArrivals(
    places.flatMap((place) => codes[place ?? -1] ?? []),
    'card',
  );
  const onViewableItemsChanged = useCallback<
    NonNullable<Viewability['onViewableItemsChanged']>
  >(
    ({ viewableItems }) => setPlaces(viewableItems.map(({ index }) => index)),
    [],
  );
  return { viewabilityConfig: AT_ONCE, onViewableItemsChanged };
}
