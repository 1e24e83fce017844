import { distanceBetween, longitudeScale, type Coordinates } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';

/** What one point of screen spans on the equator at MapLibre's zoom 0. */
const METRES_PER_POINT_AT_ZOOM_0 = 78_271.517;

export interface MapTap extends Coordinates {
  zoom: number;
}

/** The pin nearest to a tap, if one is within `reach` points of it. */
export function pinAt(
  pins: readonly BusStop[],
  tap: MapTap,
  reach: number,
): BusStop | undefined {
  const metresPerPoint =
    (METRES_PER_POINT_AT_ZOOM_0 * longitudeScale(tap.lat)) / 2 ** tap.zoom;
  return pins
    .filter((pin) => distanceBetween(pin, tap) <= reach * metresPerPoint)
    .sort((a, b) => distanceBetween(a, tap) - distanceBetween(b, tap))[0];
}
