import type { Work } from '@/core/slices';
import type { PackedRoute } from './packed-route';
import { placeRoute, type PlacedRoute, type StopsByCode } from './route';
import { createStopGrid, type StopGrid } from './stop-grid';

/** One visit of a route to a stop. */
export interface Call {
  route: PlacedRoute;
  position: number;
}

/** The routes laid over the stop list, and indexed. */
export interface Network {
  stops: StopsByCode;
  grid: StopGrid;
  /** Each service's directions, in order. */
  routesByService: ReadonlyMap<string, readonly PlacedRoute[]>;
  /** Every visit to a stop, a route's final arrival too. */
  callsAt(code: string): readonly Call[];
}

/** Nobody boards at a route's final row: its times are arrivals. */
export const isBoarding = ({ route, position }: Call): boolean =>
  position < route.stopCodes.length - 1;

/** Whether a call is at either end of its route. */
export const isTerminus = (call: Call): boolean =>
  call.position === 0 || !isBoarding(call);

export function* buildNetwork(
  packed: readonly PackedRoute[],
  stops: StopsByCode,
): Work<Network> {
  const routesByService = new Map<string, PlacedRoute[]>();
  const calls = new Map<string, Call[]>();
  const grid = createStopGrid();

  for (const packedRoute of packed) {
    const route = placeRoute(packedRoute, stops);
    const directions = routesByService.get(route.serviceNo) ?? [];
    routesByService.set(
      route.serviceNo,
      [...directions, route].sort((a, b) => a.direction - b.direction),
    );

    route.stopCodes.forEach((code, position) => {
      const known = calls.get(code);
      if (known) return known.push({ route, position });
      calls.set(code, [{ route, position }]);
      const stop = stops.get(code);
      if (stop) grid.add(stop);
    });
    yield;
  }
  return {
    stops,
    grid,
    routesByService,
    callsAt: (code) => calls.get(code) ?? [],
  };
}
