// MapLibre's Web Mercator, so that pins can be laid out without asking the map.
import type { Coordinates } from '@/core/geo';

/** The world's width in points at zoom 0. */
const WORLD_SIZE = 512;

/** A lone stop is shown with its surroundings, not as close as can be. */
const CLOSEST_FIT = 16;

/** Points from a map's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Coordinates;
  zoom: number;
}

/** What a map of some size shows. */
export interface Viewport extends Camera, Size {}

export interface Margins {
  top: number;
  bottom: number;
  sides: number;
}

const toWorld = ({ lat, lng }: Coordinates): Point => ({
  x: (WORLD_SIZE * lng) / 360,
  y: (-WORLD_SIZE * Math.asinh(Math.tan((lat * Math.PI) / 180))) / 2 / Math.PI,
});

const fromWorld = ({ x, y }: Point): Coordinates => ({
  lng: (360 * x) / WORLD_SIZE,
  lat: (Math.atan(Math.sinh((-y * 2 * Math.PI) / WORLD_SIZE)) * 180) / Math.PI,
});

export function project(place: Coordinates, viewport: Viewport): Point {
  const [point, centre] = [toWorld(place), toWorld(viewport.center)];
  const scale = 2 ** viewport.zoom;
  return {
    x: (point.x - centre.x) * scale + viewport.width / 2,
    y: (point.y - centre.y) * scale + viewport.height / 2,
  };
}

export function unproject({ x, y }: Point, viewport: Viewport): Coordinates {
  const centre = toWorld(viewport.center);
  const scale = 2 ** viewport.zoom;
  return fromWorld({
    x: centre.x + (x - viewport.width / 2) / scale,
    y: centre.y + (y - viewport.height / 2) / scale,
  });
}

function extentOf(values: number[]): { middle: number; length: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, length: most - least };
}

/** The closest camera that keeps every place inside a map's margins. */
export function fitCamera(
  places: readonly Coordinates[],
  { width, height }: Size,
  { top, bottom, sides }: Margins,
): Camera {
  const points = places.map(toWorld);
  const across = extentOf(points.map(({ x }) => x));
  const down = extentOf(points.map(({ y }) => y));
  const scale = Math.min(
    Math.max(width - 2 * sides, 1) / across.length,
    Math.max(height - top - bottom, 1) / down.length,
    2 ** CLOSEST_FIT,
  );
  return {
    zoom: Math.log2(scale),
    center: fromWorld({
      x: across.middle,
      y: down.middle + (bottom - top) / 2 / scale,
    }),
  };
}
