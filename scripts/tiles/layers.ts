import type { Feature, Position } from 'geojson';

export type Bounds = [west: number, south: number, east: number, north: number];

/** Singapore, with the shores that face it. */
export const BOUNDS: Bounds = [103.55, 1.13, 104.12, 1.5];

/** The source layers that the app's map style draws. */
export type Layers = Partial<
  Record<'land' | 'water' | 'park' | 'road', Feature[]>
>;

export const isInBounds = ([lng = 0, lat = 0]: Position): boolean =>
  lng >= BOUNDS[0] && lat >= BOUNDS[1] && lng <= BOUNDS[2] && lat <= BOUNDS[3];
