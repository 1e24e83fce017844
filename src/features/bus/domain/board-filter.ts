import { collapseSpaces } from '@/core/text';
import type { Ride } from './route-guide';
import type { ServiceRow } from './service-rows';

export interface BoardRow {
  row: ServiceRow;
  /** Set when the row is listed because it goes to the place asked for. */
  ride?: Ride;
}

/** The rows whose number starts with the query, which may begin with "bus". */
export function rowsByNumber(rows: ServiceRow[], query: string): BoardRow[] {
  const start = query.toLowerCase().replace(/^bus\b|\s/g, '');
  return rows
    .filter((row) => row.serviceNo.toLowerCase().startsWith(start))
    .map((row) => ({ row }));
}

/** Where a loop calls twice, each call's buses go on to different stops. */
const withBusesFor = (ride: Ride, row: ServiceRow): ServiceRow =>
  ride.service.hours.length > 1
    ? {
        ...row,
        nextBuses: row.nextBuses.filter(
          (bus) => bus.isSecondVisit === ride.isSecondVisit,
        ),
      }
    : row;

/** The rows that have a ride, or whose destination has the query in its name. */
export function rowsByPlace(
  rows: ServiceRow[],
  query: string,
  rides: readonly Ride[],
  destinationName: (row: ServiceRow) => string | undefined,
): BoardRow[] {
  const wanted = ` ${collapseSpaces(query).toLowerCase()}`;
  return rows.flatMap((row): BoardRow[] => {
    const ride = rides.find(({ service }) => service === row.timetabled);
    if (ride) return [{ row: withBusesFor(ride, row), ride }];
    const name = ` ${destinationName(row) ?? ''}`.toLowerCase();
    return name.includes(wanted) ? [{ row }] : [];
  });
}
