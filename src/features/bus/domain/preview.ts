import { comingBuses, type ComingBus } from './countdown';
import type { ServiceRow } from './service-rows';

const SOONEST_COUNT = 3;

export interface ServicePreview {
  row: ServiceRow;
  /** Missing for a picked service with no estimate. */
  next: (ComingBus & { minutes: number }) | undefined;
}

const hasTime = (
  coming: ComingBus,
): coming is ComingBus & { minutes: number } => coming.minutes !== null;

/** What a card shows: the picked services, or else the three soonest. */
export function previewServices(
  rows: ServiceRow[],
  now: number,
): ServicePreview[] {
  const preview = (row: ServiceRow): ServicePreview => ({
    row,
    next: comingBuses(row.nextBuses, now).find(hasTime),
  });
  const dueAt = ({ next }: ServicePreview): number =>
    next?.bus.estimatedArrival ?? 0;

  const picked = rows.filter((row) => row.isPicked);
  if (picked.length > 0) return picked.map(preview);
  return rows
    .map(preview)
    .filter(({ next }) => next)
    .sort((a, b) => dueAt(a) - dueAt(b))
    .slice(0, SOONEST_COUNT);
}
