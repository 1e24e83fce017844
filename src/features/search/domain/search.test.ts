import * as fc from 'fast-check';
import { railNetwork } from '@/features/rail/data/reference';
import { madeUpStops } from '../../../../scripts/fake-feed/made-up-stops';
import { search } from './search';

const named = (code, description, roadName = 'Some Rd') => ({
  code,
  description,
  roadName,
});
const stops = [
  ...madeUpStops(2000).map((row) =>
    named(row.BusStopCode, row.Description, row.RoadName),
  ),
  named('14141', 'VivoCity'),
  named('48131', "S'pore Zoo"),
  named('76161', 'Opp Blk 248', 'Simei Rise'),
  named('54261', 'AMK Hub'),
];
const { lines, stations } = railNetwork;
const find = (query, filter = 'all', data = { lines, stations, stops }) =>
  search(query, filter, data)
    .flatMap(({ results }) => results)
    .map(({ stop, station, line }) => (stop ?? line)?.code ?? station.id);

test.each([
  ['01012', '01012'],
  ['1012', '01012'],
  ['bus stop 01012', '01012'],
  ['０１０１２', '01012'],
  ['bedok interchange', '84009'],
  ['  INT,  Bedok ', '84009'],
  ['bedokint', '84009'],
  ['toa payoh bus interch', '52009'],
  ['tpy int', '52009'],
  ['ang mo kio hub', '54261'],
  ['saint joseph’s church', '01013'],
  ['vivo city', '14141'],
  ['zoo singapore', '48131'],
  ['opposite block248 simei rise', '76161'],
  ['exit c opposite bugis mrt', '01112'],
  ['ew24', 'JUR'],
  ['EW 24', 'JUR'],
  ['jurong east mrt', 'JUR'],
  ['ewl', 'EWL'],
  ['circle line', 'CCL'],
])('%p finds %s first', (query, id) => expect(find(query)[0]).toBe(id));

test('names need two characters, and codes one', () => {
  expect(find('b', 'stop')).toEqual([]);
  expect(find('0', 'stop')[0]).toMatch(/^0/);
});

test('stops never crowd out stations, which need no stop list', () => {
  const alone = find('ang', 'all', { lines, stations, stops: null });
  expect(alone.length).toBeGreaterThan(10);
  expect(find('ang')).toHaveLength(50);
  expect(find('ang')).toEqual(expect.arrayContaining(alone));
});

test('after the best group, stations come before the many stops', () => {
  const data = { lines, stations, stops: [named('92309', 'East Coast Apts')] };
  const kinds = (query) => search(query, 'all', data).map(({ kind }) => kind);
  expect(kinds('east')).toEqual(['line', 'station', 'stop']);
});

test('every plain substring match is kept while they fit', () => {
  fc.assert(
    fc.property(fc.constantFrom(...stops), fc.nat(8), (stop, start) => {
      const part = stop.description.slice(start, start + 7).trim();
      const found = find(part, 'stop');
      return (
        part.length < 2 || found.length === 50 || found.includes(stop.code)
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('any text is just text', () => {
  for (const query of [
    '.*',
    '(((',
    '🚌🚌',
    '__proto__',
    'bedok '.repeat(5000),
  ]) {
    expect(find(query)).toEqual([]);
  }
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (query) => find(query).length <= 50,
    ),
    { seed: 5, numRuns: 500 },
  );
});
