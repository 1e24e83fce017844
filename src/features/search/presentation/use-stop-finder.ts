import { useStore } from 'zustand';
import type { StopFinder } from '@/features/bus/domain/stop-finder';
import { useStops } from '@/features/bus/presentation/bus-context';
import { findStops } from '../domain/find-stops';
import { useSearchServices } from './search-context';

/** The stops are indexed on first use, and the caller is then drawn again. */
export function useStopFinder(): StopFinder {
  const { stopIndex } = useSearchServices();
  const stops = useStops();
  const matcher = useStore(stopIndex.store);

  function prepare(): void {
    if (stops) stopIndex.request(stops);
  }

  return {
    prepare,
    find(query) {
      prepare();
      return matcher ? findStops(query, matcher) : null;
    },
  };
}
