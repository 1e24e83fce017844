// Which timetable applies, for buses and trains alike.
import { PUBLIC_HOLIDAYS } from './public-holidays';
import { DAY, HOUR, MINUTE, SINGAPORE_OFFSET } from './time';

export const DAY_TYPES = ['weekday', 'saturday', 'sunday_holiday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** Buses and trains rest from about 02:30 to 04:30, so the day turns between. */
const TURNS_AT_HOUR = 4;
const SATURDAY = 6;
const SUNDAY = 0;

/** A day of the timetable. The small hours belong to the day before. */
export interface ServiceDay {
  type: DayType;
  isHoliday: boolean;
  /** False beyond the bundled list, where `type` goes by the weekday alone. */
  areHolidaysKnown: boolean;
  /** Minutes since this day's midnight, so 00:30 at its end is 1470. */
  minute: number;
}

/** A date whose UTC fields read as Singapore's wall clock. */
const wallClock = (time: number): Date => new Date(time + SINGAPORE_OFFSET);

/** The day of the week on Singapore's calendar, from 0 for Sunday. */
export const singaporeWeekday = (time: number): number =>
  wallClock(time).getUTCDay();

/** The service day that a moment falls in. Pass the feed's time. */
export function serviceDayAt(time: number): ServiceDay {
  const turned = wallClock(time - TURNS_AT_HOUR * HOUR);
  const holidays = PUBLIC_HOLIDAYS[turned.getUTCFullYear()];
  const isHoliday = !!holidays?.includes(turned.toISOString().slice(5, 10));
  const weekday = turned.getUTCDay();
  return {
    type:
      isHoliday || weekday === SUNDAY
        ? 'sunday_holiday'
        : weekday === SATURDAY
          ? 'saturday'
          : 'weekday',
    isHoliday,
    areHolidaysKnown: holidays !== undefined,
    minute: Math.floor((turned.getTime() % DAY) / MINUTE) + TURNS_AT_HOUR * 60,
  };
}

/** `HH:mm` or `HHmm` as a minute of the service day: 00:17 follows 23:28. */
export function serviceMinute(time: string): number {
  const hour = Number(time.slice(0, 2));
  const minutes = Number(time.slice(-2));
  return (hour < TURNS_AT_HOUR ? hour + 24 : hour) * 60 + minutes;
}

/** A minute of the service day as `HH:mm`. */
export const formatServiceMinute = (minute: number): string =>
  new Date(minute * MINUTE).toISOString().slice(11, 16);
