import {
  distanceBetween,
  longitudeScale,
  METRES_PER_DEGREE,
  type Coordinates,
} from '@/core/geo';
import { compareText } from '@/core/text';
import type { BusStop } from '@/features/bus/domain/bus-stop';

const LIST_RADIUS_M = 1000;
const LIST_LENGTH = 20;
const PIN_RADIUS_M = 500;

export interface NearbyStop {
  stop: BusStop;
  metres: number;
  /** 1 is the nearest. It ties a card to its pin. */
  number: number;
}

/** The stops within a radius, nearest first, with ties by code. */
function stopsWithin(
  stops: readonly BusStop[],
  from: Coordinates,
  radius: number,
): NearbyStop[] {
  // A slightly generous box spares nearly every stop the trigonometry.
  const latReach = (radius * 1.01) / METRES_PER_DEGREE;
  const lngReach = latReach / longitudeScale(from.lat);
  const [south, north] = [from.lat - latReach, from.lat + latReach];
  const [west, east] = [from.lng - lngReach, from.lng + lngReach];

  const found: Omit<NearbyStop, 'number'>[] = [];
  for (const stop of stops) {
    if (stop.lng < west || stop.lng > east) continue;
    if (stop.lat < south || stop.lat > north) continue;
    const metres = distanceBetween(from, stop);
    if (metres <= radius) found.push({ stop, metres });
  }
  return found
    .sort(
      (a, b) => a.metres - b.metres || compareText(a.stop.code, b.stop.code),
    )
    .map((nearby, index) => ({ ...nearby, number: index + 1 }));
}

export const hasCard = ({ number }: NearbyStop): boolean =>
  number <= LIST_LENGTH;

export const hasPin = ({ metres }: NearbyStop): boolean =>
  metres <= PIN_RADIUS_M;

/** The list's nearest 20 within 1 km, and the map's pins within 500 m. */
export function nearestStops(
  stops: readonly BusStop[],
  from: Coordinates,
): { list: NearbyStop[]; pins: NearbyStop[] } {
  const nearby = stopsWithin(stops, from, LIST_RADIUS_M);
  return { list: nearby.filter(hasCard), pins: nearby.filter(hasPin) };
}
