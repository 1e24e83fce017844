import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { NextBus } from './bus-arrival';
import { scheduleAt, type Schedule } from './service-hours';
import type { ServiceRow } from './service-rows';

const GONE_BELOW_MINUTES = -1;

/** A longer wait means a wrong clock or a damaged reply, not a bus. */
export const LONGEST_WAIT_MINUTES = 999;

export interface ComingBus {
  bus: NextBus;
  /** 0 is "Arr". `null` is a bus with no usable time. */
  minutes: number | null;
}

export type TimedBus = ComingBus & { minutes: number };

/** The buses still to come. One that left is dropped, so the rest move up. */
export function comingBuses(buses: NextBus[], now: number): ComingBus[] {
  return buses.flatMap((bus): ComingBus[] => {
    if (bus.estimatedArrival === null) return [{ bus, minutes: null }];
    const minutes = differenceInMinutes(bus.estimatedArrival, now, {
      roundingMethod: 'floor',
    });
    if (minutes < GONE_BELOW_MINUTES) return [];
    if (minutes > LONGEST_WAIT_MINUTES) return [{ bus, minutes: null }];
    return [{ bus, minutes: Math.max(minutes, 0) }];
  });
}

/** What a row says at one moment. */
export interface Outlook {
  buses: ComingBus[];
  schedule: Schedule;
}

export const outlookOf = (row: ServiceRow, now: number): Outlook => ({
  buses: comingBuses(row.nextBuses, now),
  schedule: row.timetabled
    ? scheduleAt(row.timetabled.hours, now)
    : { status: 'unknown' },
});

export const hasTime = (coming: ComingBus): coming is TimedBus =>
  coming.minutes !== null;

/** The feed leaves the ramp blank too when it knows nothing of the vehicle. */
export const lacksRamp = (bus: NextBus): boolean =>
  !bus.wheelchair && (bus.type !== null || bus.load !== null);
