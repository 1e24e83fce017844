import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { NextBus } from './bus-arrival';

const GONE_BELOW_MINUTES = -1;

/** A longer wait means a wrong clock or a damaged reply, not a bus. */
const LONGEST_WAIT_MINUTES = 999;

export interface ComingBus {
  bus: NextBus;
  /** 0 is "Arr". `null` is a bus with no usable time. */
  minutes: number | null;
}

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
