import { format } from 'date-fns/format';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SINGAPORE_OFFSET = 8 * HOUR;

/**
 * How long ago `then` was.
 *
 * A moment in the future means that the clock was set back, so its age is
 * unknown and counts as infinite. The slack covers a clock that ticks by the
 * second.
 */
export function ageOf(then: number, now: number): number {
  return then > now + 2 * SECOND ? Infinity : now - then;
}

export const sleep = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

/** The wait after so many tries in a row: `first`, doubling up to `longest`. */
export const backOff = (
  tries: number,
  first: number,
  longest: number,
): number => Math.min(first * 2 ** (tries - 1), longest);

/** Singapore's wall clock as `YYYY-MM-DDTHH:mm:ss`, in any device time zone. */
const singaporeStamp = (time: number): string =>
  new Date(time + SINGAPORE_OFFSET).toISOString().slice(0, 19);

/** Singapore's time of day, such as `08:14:32`. */
const formatTime = (time: number): string => singaporeStamp(time).slice(11);

/** Singapore's date, such as `2027-01-06`. */
const singaporeDate = (time: number): string =>
  singaporeStamp(time).slice(0, 10);

/** A `YYYY-MM-DD` date in words, such as `6 Jan 2027`. */
export const formatDate = (date: string): string =>
  format(`${date}T12:00:00`, 'd MMM yyyy');

/** A time of day, with its date too unless that is today in Singapore. */
export function formatMoment(time: number, now: number): string {
  const date = singaporeDate(time);
  return date === singaporeDate(now)
    ? formatTime(time)
    : `${formatDate(date)}, ${formatTime(time)}`;
}
