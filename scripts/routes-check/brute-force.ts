// Answers from LTA's raw rows, sharing no code with the app.
import type { WireRouteRow } from '../fake-feed/made-up-routes';

export interface RawRoute {
  serviceNo: string;
  direction: number;
  codes: string[];
}

export function rawRoutes(rows: readonly WireRouteRow[]): RawRoute[] {
  const routes = new Map<string, RawRoute>();
  for (const row of [...rows].sort((a, b) => a.StopSequence - b.StopSequence)) {
    const { ServiceNo: serviceNo, Direction: direction } = row;
    const key = `${serviceNo} ${direction}`;
    const route = routes.get(key) ?? { serviceNo, direction, codes: [] };
    route.codes.push(row.BusStopCode);
    routes.set(key, route);
  }
  return [...routes.values()];
}

/** Each route's fewest stops from one stop to another, by trying every pair. */
export function bruteForceRides(
  routes: readonly RawRoute[],
  from: string,
  to: string,
): string[] {
  return routes.flatMap(({ serviceNo, codes }) => {
    const counts = codes.flatMap((start, i) =>
      start === from
        ? codes.flatMap((end, j) => (end === to && j > i ? j - i : []))
        : [],
    );
    return counts.length > 0 && from !== to
      ? `${serviceNo} to ${codes.at(-1)} in ${Math.min(...counts)}`
      : [];
  });
}
