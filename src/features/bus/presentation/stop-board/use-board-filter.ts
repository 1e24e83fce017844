import { strings } from '@/core/strings';
import {
  rowsByNumber,
  rowsByPlace,
  type BoardRow,
} from '../../domain/board-filter';
import type { BusStop } from '../../domain/bus-stop';
import type { ServiceRow } from '../../domain/service-rows';
import type { StopFinder } from '../../domain/stop-finder';
import { useStopsByCode } from '../bus-context';
import { destinationOf } from '../destination';
import { useRouteGuide } from '../routes-context';
import { useRoutesAbsence } from '../use-routes-absence';

export interface FilteredRows {
  rows: BoardRow[];
  /** Why stops along the way could not be looked up, if they could not. */
  obstacle?: string;
  /** The stop across the road, when only its buses go to the place. */
  betterStop?: BusStop;
}

/** The rows that match a bus number, or else those that go to a place. */
export function useBoardFilter(
  code: string,
  allRows: ServiceRow[],
  query: string,
  stopFinder: StopFinder,
): FilteredRows {
  const stops = useStopsByCode();
  const guide = useRouteGuide();
  const missingRoutes = useRoutesAbsence();
  const numbered = rowsByNumber(allRows, query);
  if (!query || numbered.length > 0) return { rows: numbered };

  const nameOf = (row: ServiceRow): string | undefined =>
    destinationOf(row, code, stops)?.name;
  const named = rowsByPlace(allRows, query, [], nameOf);
  const found = guide && stopFinder.find(query);
  if (!guide || !found) {
    return { rows: named, obstacle: missingRoutes ?? strings.routes.loading };
  }
  // A guess at a typo must not crowd what matches as typed.
  if (found.isGuess && named.length > 0) return { rows: named };

  const rides = guide.rides(code, found.stops);
  const rows = rowsByPlace(allRows, query, rides, nameOf);
  const across = rows.length === 0 ? guide.acrossTheRoad(code) : null;
  return across && guide.rides(across.code, found.stops).length > 0
    ? { rows, betterStop: across }
    : { rows };
}
