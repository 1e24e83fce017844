import { createStore } from 'zustand/vanilla';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import { createRecentQueries } from '@/features/search/data/recent-queries-preference';
import type { SearchServices } from '@/features/search/presentation/search-context';
import type { Foundation } from './foundation';

export const createSearchServices = (
  { storage }: Foundation,
  _bus: BusServices,
): SearchServices => ({
  typed: createStore(() => ''),
  recentQueries: createRecentQueries(storage),
});
