import { distanceBetween, longitudeScale, type Coordinates } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { isTerminus, type Network } from './network';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A neighbour round a corner says little about this road's own direction. */
const OTHER_ROAD_WEIGHT = 0.2;

/** A neighbour counts for less the farther it is beyond this. */
const USUAL_HOP_METRES = 400;

/** 1 is every hop the same way, and 0 is hops that cancel out. */
const LEAST_AGREEMENT = 0.35;

const degreesOf = (east: number, north: number): number =>
  (Math.atan2(east, north) * DEGREES_PER_RADIAN + 360) % 360;

/** In degrees clockwise from north. */
export const bearing = (from: Coordinates, to: Coordinates): number =>
  degreesOf((to.lng - from.lng) * longitudeScale(from.lat), to.lat - from.lat);

/** The angle between two bearings, from 0 to 180. */
export const angleBetween = (a: number, b: number): number =>
  180 - Math.abs(180 - Math.abs(a - b));

/** Most of the calls here start or end a route, so buses leave every way. */
function isInterchange(network: Network, code: string): boolean {
  const calls = network.callsAt(code);
  return calls.filter(isTerminus).length > calls.length / 2;
}

/**
 * The way that buses pass a stop: the mean of their hops to it and from it.
 * An interchange has none, and nor has a stop that buses pass both ways.
 */
export function headingAt(network: Network, code: string): number | null {
  if (isInterchange(network, code)) return null;
  let east = 0;
  let north = 0;
  let total = 0;

  function addHop(from?: BusStop, to?: BusStop): void {
    if (!from || !to) return;
    const metres = distanceBetween(from, to);
    if (metres === 0) return;
    // A very short hop is most often a U-turn to the stop opposite.
    const share = metres / USUAL_HOP_METRES;
    const weight =
      Math.min(share, 1 / share) *
      (from.roadName === to.roadName ? 1 : OTHER_ROAD_WEIGHT);
    const radians = bearing(from, to) / DEGREES_PER_RADIAN;
    east += weight * Math.sin(radians);
    north += weight * Math.cos(radians);
    total += weight;
  }

  for (const { route, position } of network.callsAt(code)) {
    addHop(route.stopAt(position - 1), route.stopAt(position));
    addHop(route.stopAt(position), route.stopAt(position + 1));
  }
  return Math.hypot(east, north) > total * LEAST_AGREEMENT
    ? degreesOf(east, north)
    : null;
}
