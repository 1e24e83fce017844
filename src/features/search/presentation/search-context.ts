import type { StoreApi } from 'zustand/vanilla';
import type { Preference } from '@/core/preference';
import { createServiceContext } from '@/core/service-context';
import type { RecentQuery } from '../domain/recent-queries';

export interface SearchServices {
  /** What is in the field. It lives here so that erasing all data clears it. */
  typed: StoreApi<string>;
  recentQueries: Preference<RecentQuery[]>;
}

export const [SearchContext, useSearchServices] =
  createServiceContext<SearchServices>('Search');
