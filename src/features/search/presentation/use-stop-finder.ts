import { useStore } from 'zustand';
import { useStops } from '@/features/bus/presentation/bus-context';
import { findStops, type FoundStops } from '../domain/find-stops';
import { useSearchServices } from './search-context';

/**
 * Finds every stop that matches a query, by Search's own rules.
 *
 * The function's first call has the stops indexed. It gives `null` until they
 * are, and the caller is then drawn again.
 */
export function useStopFinder(): (query: string) => FoundStops | null {
  const { stopIndex } = useSearchServices();
  const stops = useStops();
  const matcher = useStore(stopIndex.store);
  return (query) => {
    if (stops) stopIndex.request(stops);
    return matcher ? findStops(query, matcher) : null;
  };
}
