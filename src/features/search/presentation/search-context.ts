import type { StoreApi } from 'zustand/vanilla';
import type { Preference } from '@/core/preference';
import { createServiceContext } from '@/core/service-context';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { RailNetwork } from '@/features/rail/domain/network';
import type { BackgroundIndex } from '../domain/background-index';
import type { Matcher } from '../domain/matcher';
import type { RailMatchers } from '../domain/place-matchers';
import type { RecentQuery } from '../domain/recent-queries';

export interface SearchServices {
  /** What is in the field. It lives here so that erasing all data clears it. */
  typed: StoreApi<string>;
  recentQueries: Preference<RecentQuery[]>;
  railIndex: BackgroundIndex<RailNetwork, RailMatchers>;
  stopIndex: BackgroundIndex<readonly BusStop[], Matcher<BusStop>>;
}

export const [SearchContext, useSearchServices] =
  createServiceContext<SearchServices>('Search');
