import { gapFor } from './drag';

const SLOTS = [
  { id: 'short', y: 0, height: 80 },
  { id: 'tall', y: 80, height: 300 },
  { id: 'last', y: 380, height: 80 },
];

test.each([
  ['tall', 80, { index: 1, shifts: {} }],
  ['tall', 0, { index: 0, shifts: { short: 300 } }],
  ['tall', 160, { index: 2, shifts: { last: -300 } }],
  ['short', 140, { index: 0, shifts: {} }],
  ['short', 160, { index: 1, shifts: { tall: -80 } }],
  ['last', -50, { index: 0, shifts: { short: 80, tall: 80 } }],
])('the %s card, held at %d, lands at %j', (id, top, gap) => {
  expect(gapFor(SLOTS, id, top)).toEqual(gap);
});
