import {
  distanceBetween,
  longitudeScale,
  METRES_PER_DEGREE,
  type Coordinates,
} from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';

/** About 280 m. */
const CELL_DEGREES = 0.0025;

/** Finds the stops near a point without visiting the rest. */
export interface StopGrid {
  add(stop: BusStop): void;
  within(centre: Coordinates, metres: number): BusStop[];
}

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);

function cellsAround(degrees: number, reach: number): number[] {
  const first = cellOf(degrees - reach);
  const length = cellOf(degrees + reach) - first + 1;
  return Array.from({ length }, (_, offset) => first + offset);
}

export function createStopGrid(): StopGrid {
  const cells = new Map<string, BusStop[]>();
  return {
    add(stop) {
      const key = `${cellOf(stop.lat)} ${cellOf(stop.lng)}`;
      const cell = cells.get(key);
      if (cell) cell.push(stop);
      else cells.set(key, [stop]);
    },
    within(centre, metres) {
      const reach = metres / METRES_PER_DEGREE;
      const columns = cellsAround(
        centre.lng,
        // Near a pole the scale nears zero, and the columns would be endless.
        reach / Math.max(longitudeScale(centre.lat), 0.1),
      );
      return cellsAround(centre.lat, reach)
        .flatMap((row) =>
          columns.flatMap((column) => cells.get(`${row} ${column}`) ?? []),
        )
        .filter((stop) => distanceBetween(centre, stop) <= metres);
    },
  };
}
