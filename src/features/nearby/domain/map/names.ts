import { textWidth } from '../text-width';
import { distance, type Disc, type PlacedPin } from './pins';
import type { Point, Size } from './viewport';

/** A name's tag at the normal text size. */
export const TAG = { fontSize: 12, height: 18, padding: 5 };

/** Leaves room for a pin's arrow. */
const GAP = 4;

/** Where a name may go, best first: right, left, above, below, the corners. */
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** A rectangle, by its middle. */
interface Box extends Point, Size {}

export interface PlacedName extends Box {
  pin: PlacedPin;
}

const boxOf = ({ x, y, radius }: Disc): Box => ({
  x,
  y,
  width: 2 * radius,
  height: 2 * radius,
});

const overlaps = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const isInside = ({ x, y, width, height }: Box, map: Size): boolean =>
  Math.min(x, map.width - x) >= width / 2 &&
  Math.min(y, map.height - y) >= height / 2;

function placesFor(pin: PlacedPin, textScale: number): PlacedName[] {
  const width = textWidth(pin.name, TAG.fontSize * textScale) + 2 * TAG.padding;
  const height = TAG.height * textScale;
  return SIDES.map(([across, down]) => {
    // At a corner the tag tucks in above or below the pin.
    const sideways = down === 0 ? pin.radius + GAP : -pin.radius;
    return {
      pin,
      width,
      height,
      x: pin.x + across * (width / 2 + sideways),
      y: pin.y + down * (height / 2 + pin.radius + GAP),
    };
  });
}

/**
 * Names as many pins as there is room for, saved stops first and then the
 * nearest. A name covers no pin or other name, and the map's edge cuts none.
 */
export function placeNames(
  { dot, pins }: { dot: Disc; pins: readonly PlacedPin[] },
  map: Size,
  textScale: number,
): PlacedName[] {
  const discs = [dot, ...pins].map(boxOf);
  const names: PlacedName[] = [];
  const isFree = (place: Box): boolean =>
    ![...discs, ...names].some((taken) => overlaps(place, taken));

  const saved = pins.filter((pin) => pin.isSaved);
  for (const pin of [...saved, ...pins.filter((pin) => !pin.isSaved)]) {
    const isInView = isInside(boxOf(pin), map);
    const name = placesFor(pin, textScale).find(
      (place) => isFree(place) && (!isInView || isInside(place, map)),
    );
    if (name) names.push(name);
  }
  return names;
}

/** The pin whose name was tapped, or else the nearest within `reach` points. */
export function pinAt(
  tap: Point,
  { pins, names }: { pins: readonly PlacedPin[]; names: readonly PlacedName[] },
  reach: number,
): PlacedPin | undefined {
  const touch = { ...tap, width: 0, height: 0 };
  return (
    names.find((name) => overlaps(name, touch))?.pin ??
    pins
      .filter((pin) => distance(pin, tap) <= reach)
      .sort((a, b) => distance(a, tap) - distance(b, tap))[0]
  );
}
