import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { Route } from '@/features/bus/domain/route-guide';
import type { RailLine, RailStation } from '@/features/rail/domain/network';

/** `id` is what the result's page is opened by. */
export type SearchResult = { id: string } & (
  | { kind: 'bus'; route: Route }
  | { kind: 'line'; line: RailLine }
  | { kind: 'station'; station: RailStation }
  | { kind: 'stop'; stop: BusStop }
);

export type ResultKind = SearchResult['kind'];

export const busResult = (route: Route): SearchResult => ({
  kind: 'bus',
  id: route.serviceNo,
  route,
});

export const lineResult = (line: RailLine): SearchResult => ({
  kind: 'line',
  id: line.code,
  line,
});

export const stationResult = (station: RailStation): SearchResult => ({
  kind: 'station',
  id: station.id,
  station,
});

export const stopResult = (stop: BusStop): SearchResult => ({
  kind: 'stop',
  id: stop.code,
  stop,
});
