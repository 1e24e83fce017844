import { distanceBetween } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { isInterchange } from './heading';
import { landmarkAt, placeKey } from './landmarks';
import { isBoarding, type Call, type Network } from './network';

/** How far along a route a place still counts as soon ahead. */
const STOPS_AHEAD = 25;

/** A place nearer than this is where the rider already is. */
const HERE_METRES = 250;

/** A place this many stops ahead scores half of one at the next stop. */
const HALVING_STOPS = 8;

/** A road's name says less than a station's, so it is the fall-back. */
const ROAD_WEIGHT = 0.2;

export interface Place {
  name: string;
  key: string;
  score: number;
}

interface Sighting {
  name: string;
  weight: number;
  stopCount: number;
}

/** The places that one bus reaches from a stop, each at its first sighting. */
function sightings(from: BusStop, { route, position }: Call): Sighting[] {
  const last = route.stopCodes.length - 1;
  // A loop on its way out is heading for its turn, not for the way home.
  const end = route.turn !== null && position < route.turn ? route.turn : last;
  const found = new Map<string, Sighting>();

  for (let at = position + 1; at <= end; at++) {
    const stop = route.stopAt(at);
    const stopCount = at - position;
    if (!stop || (stopCount > STOPS_AHEAD && at < end)) continue;
    const see = (name: string | null, weight: number): void => {
      if (name && !found.has(name))
        found.set(name, { name, weight, stopCount });
    };
    if (at === end || distanceBetween(from, stop) > HERE_METRES) {
      see(landmarkAt(stop) ?? (at === last ? stop.description : null), 1);
    }
    if (at === route.turn) see(route.loopVia, 1 / 2);
    see(stop.roadName, ROAD_WEIGHT);
  }
  return [...found.values()];
}

/** The places ahead of a stop, best first: well known, soon, and on most buses. */
export function placesAhead(network: Network, code: string): Place[] {
  const stop = network.stops.get(code);
  if (!stop) return [];
  const calls = network.callsAt(code).filter(isBoarding);
  const here = [stop.roadName, landmarkAt(stop) ?? stop.description].map(
    placeKey,
  );

  const places = new Map<string, Place & { buses: Set<Call> }>();
  for (const call of calls) {
    for (const { name, weight, stopCount } of sightings(stop, call)) {
      const key = placeKey(name);
      const place = places.get(key) ?? {
        name,
        key,
        score: 0,
        buses: new Set(),
      };
      if (here.includes(key) || place.buses.has(call)) continue;
      place.buses.add(call);
      place.score += weight / (1 + stopCount / HALVING_STOPS);
      places.set(key, place);
    }
  }

  // From an interchange buses leave every way, so only a shared place will do.
  const least = isInterchange(network, code) ? calls.length : calls.length / 3;
  return [...places.values()]
    .filter(({ buses }) => buses.size >= least)
    .map(({ name, key, score, buses }) => ({
      name,
      key,
      score: (score / calls.length) * (buses.size / calls.length),
    }))
    .sort((a, b) => b.score - a.score);
}

/**
 * The best place that tells a stop from the one facing it. Where both would
 * name the same, it goes to the side that reaches it sooner or more surely.
 */
export function tellingPlace(
  places: readonly Place[],
  placesAcross: readonly Place[],
): string | null {
  const [rival] = placesAcross;
  const isRivals = ({ key, score }: Place, rank: number): boolean =>
    key === rival?.key && (rank > 0 || score <= rival.score);
  return places.find((place, rank) => !isRivals(place, rank))?.name ?? null;
}
