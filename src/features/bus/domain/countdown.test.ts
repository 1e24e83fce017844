import * as fc from 'fast-check';
import { comingBuses } from './countdown';
import { serviceRows } from './service-rows';

const NOW = Date.parse('2027-01-06T23:59:50+08:00');
const minutesOf = (...seconds) =>
  comingBuses(
    seconds.map((wait) => ({
      estimatedArrival: wait === null ? null : NOW + wait * 1000,
    })),
    NOW,
  ).map(({ minutes }) => minutes);

test('from 60 s past to 59 s ahead is "Arr", across midnight', () => {
  expect(minutesOf(-60, 0, 59, 60, 119)).toEqual([0, 0, 0, 1, 1]);
});

test('a bus that left is hidden, and one with no usable time keeps its place', () => {
  expect(minutesOf(-61, null, 300, 1e7)).toEqual([null, 5, null]);
});

test('any time shown is within a minute of the truth, and never later', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 59_000 }), (seconds) => {
      const early = seconds - minutesOf(seconds)[0] * 60;
      return early >= 0 && early < 60;
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('rows are in natural order, with picked services first', () => {
  const services = ['100', 'CT8', '12e', '2', '12'].map((serviceNo) => ({
    serviceNo,
    nextBuses: [],
  }));
  const order = (picked) =>
    serviceRows(services, picked).map((row) => row.serviceNo);
  expect(order([])).toEqual(['2', '12', '12e', '100', 'CT8']);
  // 7 is not in the reply, so it follows the picks that are.
  expect(order(['100', '7', '12'])).toEqual([
    '12',
    '100',
    '7',
    '2',
    '12e',
    'CT8',
  ]);
});
