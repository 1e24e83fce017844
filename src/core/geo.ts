export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** How much shorter a degree of longitude is at this latitude. */
export const longitudeScale = (lat: number): number =>
  Math.cos(lat * RADIANS_PER_DEGREE);

/** The great-circle distance in metres. */
export function distanceBetween(a: Coordinates, b: Coordinates): number {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    longitudeScale(a.lat) * longitudeScale(b.lat) * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
