import {
  formatServiceMinute,
  serviceDayAt,
  singaporeWeekday,
  type DayType,
} from '@/core/service-day';
import { DAY, MINUTE } from '@/core/time';

const LAST_HOUR_MINUTES = 60;

/** A week, and a day more in case the only day that a bus runs is a holiday. */
const DAYS_AHEAD = 8;

/** A day's first and last bus, as minutes of the service day. */
export interface Span {
  first: number;
  last: number;
}

/** One call's hours. `null` is no bus that day, and `unknown` a faulty row. */
export type Hours = Record<DayType, Span | null | 'unknown'>;

export interface FirstBus {
  /** `HH:mm`. */
  time: string;
  /** From 0 for Sunday; `null` when it is the next time the clock reads so. */
  weekday: number | null;
}

/** What the timetable says of a service at a stop. A live time outranks it. */
export type Schedule =
  /** `lastBus` is `HH:mm`, and is given only in the service's last hour. */
  | { status: 'running'; lastBus: string | null }
  | { status: 'not-running'; firstBus: FirstBus | null }
  | { status: 'unknown' };

const spansOn = (calls: readonly Hours[], type: DayType): Span[] =>
  calls.flatMap(({ [type]: span }) => (span && span !== 'unknown' ? span : []));

const isUnknownOn = (calls: readonly Hours[], type: DayType): boolean =>
  calls.some((hours) => hours[type] === 'unknown');

function nextFirstBus(calls: readonly Hours[], now: number): FirstBus | null {
  for (let days = 0; days <= DAYS_AHEAD; days++) {
    const { type, minute } = serviceDayAt(now + days * DAY);
    if (isUnknownOn(calls, type)) return null;
    const firsts = spansOn(calls, type)
      .map(({ first }) => first)
      .filter((first) => days > 0 || first > minute);
    if (firsts.length === 0) continue;

    const first = Math.min(...firsts);
    const wait = days * DAY + (first - minute) * MINUTE;
    return {
      time: formatServiceMinute(first),
      weekday: wait < DAY ? null : singaporeWeekday(now + wait),
    };
  }
  return null;
}

/**
 * Whether a service runs now, given the hours of each of its calls at a stop.
 *
 * Where it calls twice, the earlier last bus is named until that has gone:
 * the later one does not go everywhere that the earlier one does.
 */
export function scheduleAt(calls: readonly Hours[], now: number): Schedule {
  const { type, minute } = serviceDayAt(now);
  const lasts = spansOn(calls, type)
    .filter(({ first, last }) => first <= minute && minute <= last)
    .map(({ last }) => last);

  if (lasts.length > 0) {
    const last = Math.min(...lasts);
    const isLastHour = last - minute <= LAST_HOUR_MINUTES;
    return {
      status: 'running',
      lastBus: isLastHour ? formatServiceMinute(last) : null,
    };
  }
  return calls.length === 0 || isUnknownOn(calls, type)
    ? { status: 'unknown' }
    : { status: 'not-running', firstBus: nextFirstBus(calls, now) };
}
