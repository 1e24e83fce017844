import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  useStops,
  useStopsByCode,
} from '@/features/bus/presentation/bus-context';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import { labelledPlaces, type SavedPlace } from '../domain/labels';
import { indexLabels, type Labelled } from '../domain/place-matchers';
import type { Sources } from '../domain/search';
import { useSearchServices } from './search-context';

interface SearchSources {
  sources: Sources;
  labelled: Labelled[];
  /** Some list is at hand, but cannot be searched yet. */
  isIndexing: boolean;
}

/** All that can be searched so far. Using it has the rest loaded and indexed. */
export function useSources(saved: readonly SavedPlace[]): SearchSources {
  const { railIndex, stopIndex } = useSearchServices();
  const network = useRail().network();
  const stopList = useStops();
  const stopsByCode = useStopsByCode();
  const guide = useRouteGuide();
  const rail = useStore(railIndex.store);
  const stops = useStore(stopIndex.store);

  useEffect(() => {
    railIndex.request(network);
    if (stopList) stopIndex.request(stopList);
  }, [railIndex, network, stopIndex, stopList]);

  const labelled = labelledPlaces(saved, stopsByCode, network);
  const labels = labelled.length > 0 ? indexLabels(labelled) : undefined;
  return {
    sources: { rail, stops, labels, buses: guide?.services() },
    labelled,
    isIndexing: !rail || (stopList !== null && !stops),
  };
}
