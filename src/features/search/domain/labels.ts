import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { RailNetwork } from '@/features/rail/domain/network';
import type { Labelled } from './place-matchers';
import { stationResult, stopResult, type SearchResult } from './results';

/** What Search needs to know of a saved item. */
export interface SavedPlace {
  kind: 'bus_stop' | 'station';
  refId: string;
  label: string | null;
}

/** The saved places that have a label, and are still listed. */
export function labelledPlaces(
  saved: readonly SavedPlace[],
  stopsByCode: ReadonlyMap<string, BusStop> | null,
  network: RailNetwork,
): Labelled[] {
  return saved.flatMap(({ kind, refId, label }) => {
    if (!label) return [];
    if (kind === 'station') {
      const station = network.station(refId);
      return station ? [{ label, result: stationResult(station) }] : [];
    }
    const stop = stopsByCode?.get(refId);
    return stop ? [{ label, result: stopResult(stop) }] : [];
  });
}

/** What the user calls a result, if anything. */
export const labelOf = (
  { kind, id }: SearchResult,
  labelled: readonly Labelled[],
): string | undefined =>
  labelled.find(({ result }) => result.id === id && result.kind === kind)
    ?.label;
