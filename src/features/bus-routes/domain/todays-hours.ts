import {
  serviceDayAt,
  type DayType,
  type ServiceDay,
} from '@/core/service-day';
import { DAY, MINUTE } from '@/core/time';
import type { Hours } from '@/features/bus/domain/service-hours';

const MIDNIGHT = DAY / MINUTE;

export interface TodaysHours extends Omit<ServiceDay, 'minute'> {
  span: Hours[DayType];
}

/** After midnight, "today" is the day before only until its last bus has gone. */
export function todaysHours(hours: Hours, now: number): TodaysHours {
  const current = serviceDayAt(now);
  const span = hours[current.type];
  const last = span && span !== 'unknown' ? span.last : 0;
  const isOver = current.minute >= MIDNIGHT && current.minute > last;
  const { type, isHoliday, areHolidaysKnown } = isOver
    ? serviceDayAt(now + DAY)
    : current;
  return { type, isHoliday, areHolidaysKnown, span: hours[type] };
}
