import type { Coordinates } from '@/core/geo';
import type { RoadSegment } from '@/features/bus/domain/route-guide';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import type { Pin } from '../../domain/map/pins';
import { hasCard, type NearbyStop } from '../../domain/nearest-stops';
import type { SavedStops } from '../saved-stop';

/** Reaches the corners of a tall or wide map that is fitted to 500 m. */
const ROAD_RADIUS_M = 2000;

/** What both maps are given. */
export interface Surroundings {
  /** Where the distances were measured from. */
  origin: Coordinates;
  /** Where the user is now. */
  user: Coordinates;
  stops: readonly NearbyStop[];
  saved: SavedStops;
}

interface MapContent {
  pins: Pin[];
  roads: RoadSegment[];
  /** What the camera keeps in view. */
  places: Coordinates[];
}

export function useMapContent({
  origin,
  stops,
  saved,
}: Surroundings): MapContent {
  const guide = useRouteGuide();
  const roads = guide ? guide.roadsNear(origin, ROAD_RADIUS_M) : [];
  const places = [origin, ...stops.map(({ stop }) => stop)];
  const pins = stops.map((nearby): Pin => {
    const { stop, number } = nearby;
    return {
      stop,
      number: hasCard(nearby) ? number : null,
      name: saved.get(stop.code)?.label ?? stop.description,
      isSaved: saved.has(stop.code),
      heading: guide ? guide.heading(stop.code) : null,
    };
  });
  return { pins, roads, places };
}
