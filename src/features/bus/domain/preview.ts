import { comingBuses, hasTime } from './countdown';
import type { ServiceRow } from './service-rows';

const SOONEST_COUNT = 3;

export interface Soonest {
  rows: ServiceRow[];
  /** How many more services have a bus coming. */
  moreCount: number;
}

/** The three services whose next buses come first. */
export function soonestServices(rows: ServiceRow[], now: number): Soonest {
  const due = rows
    .flatMap((row) => {
      const next = comingBuses(row.nextBuses, now).find(hasTime);
      return next ? { row, dueAt: next.bus.estimatedArrival ?? 0 } : [];
    })
    .sort((a, b) => a.dueAt - b.dueAt);
  return {
    rows: due.slice(0, SOONEST_COUNT).map(({ row }) => row),
    moreCount: Math.max(due.length - SOONEST_COUNT, 0),
  };
}
