import { distanceBetween } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { Bound, Route } from '@/features/bus/domain/route-guide';
import { landmarkAt } from './landmarks';
import {
  unpackHours,
  unpackMetres,
  unpackStopCodes,
  type PackedRoute,
} from './packed-route';

export type StopsByCode = ReadonlyMap<string, BusStop>;

/** A route, with what the guide needs beyond what screens see. */
export interface PlacedRoute extends Route {
  direction: number;
  /** The position at which a loop turns for home; `null` on other routes. */
  turn: number | null;
  stopAt(position: number): BusStop | undefined;
  /** By road, from the first stop, to the nearest 100 m. */
  metresAt(position: number): number | null;
}

/** A landmark this far out, as a share of the farthest stop, marks the turn. */
const NEARLY_FARTHEST = 0.9;

/** A loop turns at its farthest stop from home, or at a landmark close to it. */
function turnOf(codes: readonly string[], stops: StopsByCode): number | null {
  const home = stops.get(codes[0] ?? '');
  if (!home || home.code !== codes[codes.length - 1]) return null;

  const outmost = codes
    .map((code, position) => {
      const stop = stops.get(code) ?? home;
      return { position, stop, metres: distanceBetween(home, stop) };
    })
    .sort((a, b) => b.metres - a.metres || a.position - b.position);
  const [farthest] = outmost;
  if (!farthest?.metres) return null;
  const landmark = outmost.find(
    ({ stop, metres }) =>
      metres >= farthest.metres * NEARLY_FARTHEST && landmarkAt(stop),
  );
  return (landmark ?? farthest).position;
}

/** The turn's landmark, or else its road, unless that is home's road too. */
function loopName(home?: BusStop, turn?: BusStop): string | null {
  if (!turn) return null;
  const road = turn.roadName === home?.roadName ? '' : turn.roadName;
  return landmarkAt(turn) ?? (road || turn.description);
}

export function placeRoute(
  [serviceNo, operator, direction, calls]: PackedRoute,
  stops: StopsByCode,
): PlacedRoute {
  // The stop list's own strings are shared, to save holding a copy per call.
  const stopCodes = unpackStopCodes(calls).map(
    (code) => stops.get(code)?.code ?? code,
  );
  const stopAt = (position: number): BusStop | undefined =>
    stops.get(stopCodes[position] ?? '');
  const turn = turnOf(stopCodes, stops);
  const last = stopCodes.length - 1;
  const bound: Bound = {
    destinationCode: stopCodes[last] ?? '',
    destination: stopAt(last)?.description ?? null,
    loopVia: turn === null ? null : loopName(stopAt(0), stopAt(turn)),
  };

  return {
    ...bound,
    serviceNo,
    operator,
    direction,
    origin: stopAt(0)?.description ?? null,
    stopCodes,
    turn,
    stopAt,
    metresAt: (position) => unpackMetres(calls, position),
    hoursAt: (position) => unpackHours(calls, position),
    boundAt: (position) =>
      turn !== null && position >= turn ? { ...bound, loopVia: null } : bound,
  };
}
