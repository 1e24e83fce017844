import { PUBLIC_HOLIDAYS } from './public-holidays';
import {
  formatServiceMinute,
  serviceDayAt,
  serviceMinute,
} from './service-day';

const dayAt = (time: string) => serviceDayAt(Date.parse(`${time}:00+08:00`));

test.each([
  ['Wednesday noon', '2027-01-06T12:00', 'weekday', 720],
  ['Saturday 00:30', '2027-01-09T00:30', 'weekday', 1470],
  ['Saturday 03:59', '2027-01-09T03:59', 'weekday', 1679],
  ['Saturday 04:00', '2027-01-09T04:00', 'saturday', 240],
  ['Sunday 00:30', '2027-01-10T00:30', 'saturday', 1470],
  ['Monday 00:30', '2027-01-11T00:30', 'sunday_holiday', 1470],
  ['a Monday given in lieu', '2027-02-08T08:00', 'sunday_holiday', 480],
  ['the night after it', '2027-02-09T00:30', 'sunday_holiday', 1470],
  ['a holiday Saturday', '2027-05-01T08:00', 'sunday_holiday', 480],
  ['New Year’s small hours', '2027-01-01T00:30', 'weekday', 1470],
])('%s', (_, time, type, minute) => {
  expect(dayAt(time)).toMatchObject({ type, minute, areHolidaysKnown: true });
});

test('beyond the list, holidays are not known and the weekday decides', () => {
  expect(dayAt('2099-01-01T12:00')).toMatchObject({
    type: 'weekday',
    areHolidaysKnown: false,
  });
});

test('every holiday on a Sunday gives the Monday too', () => {
  const dayAfterSundays = Object.entries(PUBLIC_HOLIDAYS)
    .flatMap(([year, dates = []]) =>
      dates.map((date) => new Date(`${year}-${date}`)),
    )
    .filter((date) => date.getUTCDay() === 0)
    .map((date) => serviceDayAt(date.getTime() + 86_400_000).isHoliday);
  expect(new Set(dayAfterSundays)).toEqual(new Set([true]));
});

test.each([
  ['05:30', 330, '05:30'],
  ['2400', 1440, '00:00'],
  ['0217', 1577, '02:17'],
])('%s is minute %i, shown as %s', (time, minute, shown) => {
  expect(serviceMinute(time)).toBe(minute);
  expect(formatServiceMinute(minute)).toBe(shown);
});
