import { textWidth } from '../text-width';
import { distance, type Disc, type PlacedPin } from './pins';
import type { Point, Size } from './viewport';

/** A name's tag at the normal text size. */
export const TAG = { fontSize: 12, lineHeight: 16, padding: { x: 5, y: 1 } };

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
  lines: string[];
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

/**
 * A name on one line, and then on two. It starts with its pin's number, so
 * that in a crowd it cannot pass for a neighbour's.
 */
function wordingsOf({ number, name }: PlacedPin): string[][] {
  const text = number === null ? name : `${number} ${name}`;
  const gap = text.indexOf(' ', text.length * 0.4);
  const halves = [text.slice(0, gap), text.slice(gap + 1)];
  return gap < 0 ? [[text]] : [[text], halves];
}

function placesFor(
  pin: PlacedPin,
  lines: string[],
  textScale: number,
): PlacedName[] {
  const widths = lines.map((line) => textWidth(line, TAG.fontSize * textScale));
  const width = Math.max(...widths) + 2 * TAG.padding.x;
  const height = lines.length * TAG.lineHeight * textScale + 2 * TAG.padding.y;
  return SIDES.map(([across, down]) => {
    // At a corner the tag tucks in above or below the pin.
    const sideways = down === 0 ? pin.radius + GAP : -pin.radius;
    return {
      pin,
      lines,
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
    const name = wordingsOf(pin)
      .flatMap((lines) => placesFor(pin, lines, textScale))
      .find((place) => isFree(place) && (!isInView || isInside(place, map)));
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
