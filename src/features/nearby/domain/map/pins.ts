import type { Coordinates } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { project, type Point, type Viewport } from './viewport';

export const RADIUS = { numbered: 10, plain: 5, user: 7 };

/** Enough rounds for the crowds of stops in the city to come to rest. */
const SPREAD_ROUNDS = 60;
const NEGLIGIBLE_OVERLAP = 0.1;

export interface Pin {
  stop: BusStop;
  /** The number on the stop's card, if it has one. */
  number: number | null;
  /** The user's label for the stop, or else its own name. */
  name: string;
  isSaved: boolean;
  /** The way that its buses go, in degrees clockwise from north. */
  heading: number | null;
}

export interface Disc extends Point {
  radius: number;
}

export interface PlacedPin extends Pin, Disc {}

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Keeps the numbers of the nearest few pins, and of saved stops. */
export const numberNearest = (pins: readonly Pin[], count: number): Pin[] =>
  pins.map((pin, index) =>
    index < count || pin.isSaved ? pin : { ...pin, number: null },
  );

/**
 * Moves two discs apart until they only touch, and says whether they moved.
 * `share` is how much of the way the first one goes.
 */
function separate(a: Disc, b: Disc, share: number): boolean {
  const apart = distance(a, b);
  const overlap = a.radius + b.radius - apart;
  if (overlap < NEGLIGIBLE_OVERLAP) return false;
  const [x, y] = apart ? [(b.x - a.x) / apart, (b.y - a.y) / apart] : [0, -1];
  a.x -= x * overlap * share;
  a.y -= y * overlap * share;
  b.x += x * overlap * (1 - share);
  b.y += y * overlap * (1 - share);
  return true;
}

/**
 * Puts the user's dot and the pins on a map so that none hides another.
 *
 * Stops that face each other are only a few points apart, so their pins give
 * way, each to its own side of the road. The dot never moves, and zooming in
 * brings every pin to its true place.
 */
export function placePins(
  pins: readonly Pin[],
  user: Coordinates,
  viewport: Viewport,
): { dot: Disc; pins: PlacedPin[] } {
  const dot = { ...project(user, viewport), radius: RADIUS.user };
  const placed = pins.map((pin) => ({
    ...pin,
    ...project(pin.stop, viewport),
    radius: pin.number === null ? RADIUS.plain : RADIUS.numbered,
  }));

  for (let round = 0; round < SPREAD_ROUNDS; round++) {
    let hasMoved = false;
    placed.forEach((pin, index) => {
      for (const nearer of placed.slice(0, index)) {
        if (separate(nearer, pin, 0.5)) hasMoved = true;
      }
      if (separate(dot, pin, 0)) hasMoved = true;
    });
    if (!hasMoved) break;
  }
  return { dot, pins: placed };
}
