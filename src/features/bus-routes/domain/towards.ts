import { distanceBetween } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { landmarkAt, placeAt, placeKey } from './landmarks';
import { isBoarding, type Call, type Network } from './network';

/** How many stops along a route a place still counts as soon ahead. */
const STOPS_AHEAD = 25;
const PLAIN_STOPS_AHEAD = 3;

/** A landmark nearer than this is where the rider already is. */
const HERE_METRES = 250;

/** A place this many stops ahead scores half of one that is right here. */
const HALVING_STOPS = 8;

/** How much each kind of name tells a rider. */
const WEIGHTS = { landmark: 1, routeEnd: 0.5, road: 0.2, plainStop: 0.02 };

/** A place that fewer of a stop's buses reach is never named. */
const LEAST_SHARE = 1 / 3;

export interface Place {
  name: string;
  key: string;
  score: number;
}

interface Sighting {
  name: string;
  score: number;
}

/** The places that one bus reaches from a stop, each at its first sighting. */
function sightings(from: BusStop, { route, position }: Call): Sighting[] {
  const last = route.stopCodes.length - 1;
  // A loop on its way out is heading for its turn, not for the way home.
  const end = route.turn !== null && position < route.turn ? route.turn : last;
  const scores = new Map<string, number>();

  function see(name: string | null, weight: number, at: number): void {
    const score = weight / (1 + (at - position) / HALVING_STOPS);
    if (name && score > (scores.get(name) ?? 0)) scores.set(name, score);
  }

  for (let at = position + 1; at <= end; at++) {
    const stop = route.stopAt(at);
    if (!stop || (at > position + STOPS_AHEAD && at < end)) continue;
    const landmark = landmarkAt(stop);
    if (landmark && (at === end || distanceBetween(from, stop) > HERE_METRES)) {
      see(landmark, WEIGHTS.landmark, at);
    }
    if (at === last) see(placeAt(stop), WEIGHTS.routeEnd, at);
    if (at === route.turn) see(route.loopVia, WEIGHTS.routeEnd, at);
    see(stop.roadName, WEIGHTS.road, at);
    if (at === end || at <= position + PLAIN_STOPS_AHEAD) {
      see(placeAt(stop), WEIGHTS.plainStop, at);
    }
  }
  return [...scores]
    .map(([name, score]) => ({ name, score }))
    .sort((a, b) => b.score - a.score);
}

/**
 * The places ahead of a stop, best first: well known, soon, and on most buses.
 * Where buses leave in several ways, only a place that all of them reach will do.
 */
export function placesAhead(
  network: Network,
  code: string,
  hasHeading: boolean,
): Place[] {
  const stop = network.stops.get(code);
  if (!stop) return [];
  const calls = network.callsAt(code).filter(isBoarding);
  const here = [stop.roadName, placeAt(stop), landmarkAt(stop) ?? ''].map(
    placeKey,
  );

  const places = new Map<string, Place & { buses: Set<Call> }>();
  for (const call of calls) {
    for (const { name, score } of sightings(stop, call)) {
      const key = placeKey(name);
      const place = places.get(key) ?? {
        name,
        key,
        score: 0,
        buses: new Set(),
      };
      if (here.includes(key) || place.buses.has(call)) continue;
      place.buses.add(call);
      place.score += score / calls.length;
      places.set(key, place);
    }
  }

  return [...places.values()]
    .flatMap(({ name, key, score, buses }) => {
      const share = buses.size / calls.length;
      return share >= (hasHeading ? LEAST_SHARE : 1)
        ? { name, key, score: score * share }
        : [];
    })
    .sort((a, b) => b.score - a.score);
}

/**
 * The best place that tells a stop from the one facing it. Where both would
 * name the same, it goes to the side that reaches it sooner or more surely.
 */
export function tellingPlace(
  places: readonly Place[],
  [rival]: readonly Place[],
): string | null {
  const isTaken = ({ key, score }: Place, rank: number): boolean =>
    key === rival?.key && (rank > 0 || score <= rival.score);
  return places.find((place, rank) => !isTaken(place, rank))?.name ?? null;
}
