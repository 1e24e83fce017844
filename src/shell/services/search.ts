import { createStore } from 'zustand/vanilla';
import { createRecentQueries } from '@/features/search/data/recent-queries-preference';
import { createBackgroundIndex } from '@/features/search/domain/background-index';
import { indexRail, indexStops } from '@/features/search/domain/place-matchers';
import type { SearchServices } from '@/features/search/presentation/search-context';
import type { Foundation } from './foundation';

export const createSearchServices = ({
  storage,
  firstTimes,
}: Foundation): SearchServices => ({
  typed: createStore(() => ''),
  recentQueries: createRecentQueries(storage),
  // As functions of their own, so that the matching code loads on first use.
  railIndex: createBackgroundIndex((rail) => indexRail(rail), firstTimes.drawn),
  stopIndex: createBackgroundIndex(
    (stops) => indexStops(stops),
    firstTimes.drawn,
  ),
});
