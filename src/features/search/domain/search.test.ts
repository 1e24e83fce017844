import * as fc from 'fast-check';
import { runAtOnce } from '@/core/slices';
import { railNetwork } from '@/features/rail/data/reference';
import { madeUpStops } from '../../../../scripts/fake-feed/made-up-stops';
import {
  roadCases,
  slipCases,
  stationCases,
} from '../../../../scripts/search-cases';
import { findStops } from './find-stops';
import { indexLabels, indexRail, indexStops } from './place-matchers';
import { stopResult } from './results';
import { search } from './search';

const named = (code, description, roadName = 'Some Rd') => ({
  code,
  description,
  roadName,
});
const listed = [
  ...madeUpStops(2000).map((row) =>
    named(row.BusStopCode, row.Description, row.RoadName),
  ),
  named('14141', 'VivoCity'),
  named('48131', "S'pore Zoo"),
  named('76161', 'Opp Blk 248', 'Simei Rise'),
  named('54261', 'AMK Hub'),
  named('54009', 'Ang Mo Kio Int', 'Ang Mo Kio Ave 8'),
  named('03371', 'Gardens by the Bay', 'Marina Gdns Dr'),
  named('85011', 'The Tanamera', 'Bedok Rd'),
  named('85019', 'Aft Bedok Rd', 'Upp Changi Rd'),
  named('66011', 'Tekka Ctr', "S'goon Rd"),
  named('64011', 'Blk 634', 'Hougang Ave 8'),
  named('64021', 'Opp The Florida', 'Hougang Ave 6'),
  named('52011', 'Blk 97', 'Lor 1 Toa Payoh'),
  named('17009', 'Clementi Int'),
  named('67411', 'Sengkang Gen Hosp'),
  named('44011', 'Blk 190'),
];
const stops = [...new Map(listed.map((stop) => [stop.code, stop])).values()];
const rail = runAtOnce(indexRail(railNetwork));
const buses = ['12', '12e', '120', '190', '190A', 'NR1'].map((serviceNo) => ({
  serviceNo,
}));
const sources = { rail, buses, stops: runAtOnce(indexStops(stops)) };

const resultsOf = (query, filter = 'all', from = sources) =>
  search(query, filter, from).groups.flatMap(({ results }) => results);
const find = (...args) => resultsOf(...args).map(({ id }) => id);
const outcomeOf = (query, filter = 'all') =>
  search(query, filter, sources).outcome;
const stationId = (name) =>
  railNetwork.stations.find((station) => station.name === name).id;
const missesOf = (cases) =>
  cases
    .filter(({ query, isMetBy }) => !isMetBy(resultsOf(query)))
    .map(({ query }) => query);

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
  ['green line', 'EWL'],
  ['the orange line', 'CCL'],
  ['ns01', 'JUR'],
  ['EW24/NS1', 'JUR'],
  ['ew-24 jurong', 'JUR'],
  ['CE1', stationId('Bayfront')],
  ['ce 2', stationId('Marina Bay')],
  ['Ang Mo Kio', 'AMK'],
  ['ang mo k', 'AMK'],
  ['cck', stationId('Choa Chu Kang')],
  ['gardens by the bay', stationId('Gardens by the Bay')],
  ['Bedok Road', '85011'],
  ['Serangoon Road', '66011'],
  ['toa payoh lorong 1', '52011'],
])('%p surely finds %s first', (query, id) => {
  expect([find(query)[0], outcomeOf(query)]).toEqual([id, 'sure']);
});

test('every station, and every road’s stops, come first for their names', () => {
  expect(missesOf(stationCases(railNetwork.stations))).toEqual([]);
  expect(missesOf(roadCases(stops))).toEqual([]);
});

test('a station’s code brings no stops with it', () => {
  expect(find('CE1', 'stop')).not.toEqual([]);
  expect(find('CE1')).toEqual([stationId('Bayfront')]);
});

test('a whole number goes before one that only starts so', () => {
  const pair = ['64021', '64011'];
  expect(find('hougang 6').filter((id) => pair.includes(id))).toEqual(pair);
});

test('"mrt" and "lrt" each find their own lines', () => {
  expect(find('mrt', 'line').sort().join()).toBe('CCL,DTL,EWL,NEL,NSL,TEL');
  expect(find('lrt', 'line').sort().join()).toBe('BPLRT,PGLRT,SKLRT');
});

test.each([
  ['clemnti int', '17009'],
  ['clemmenti int', '17009'],
  ['lcementi int', '17009'],
  ['vlementi int', '17009'],
  ['int clemnt', '17009'],
  ['sengkan genral hospitl', '67411'],
  ['dhoby gaut', stationId('Dhoby Ghaut')],
  ['jurong east staton', 'JUR'],
  ['marine bay', stationId('Marina Bay')],
  ['bedok raod', '85011'],
  ['ang mo koi', 'AMK'],
  ['bon lay', stationId('Boon Lay')],
  ['jurong east mtr', 'JUR'],
])('%p is a guess at %s', (query, id) => {
  expect([find(query)[0], outcomeOf(query)]).toEqual([id, 'guess']);
});

test('nine in ten one-letter slips land in the top five', () => {
  const names = stops.map(({ description }) => description);
  expect(missesOf(slipCases(names, 300, 1)).length).toBeLessThan(30);
});

test('nothing is guessed beside a sure match, or for a code or bus number', () => {
  expect(find('marina', 'station')).not.toContain(stationId('Marine Parade'));
  for (const query of ['84008', 'ew42', 'bplrr', 'bus 12f', 'nr2', 'bus nr2']) {
    expect([query, outcomeOf(query)]).toEqual([query, 'none']);
  }
});

test.each([
  ['190', ['190', '190A']],
  ['Bus 190', ['190', '190A']],
  ['bus no. 12', ['12', '12e']],
  ['12E', ['12e']],
  ['nr1', ['NR1']],
])('%p finds the buses %j first', (query, ids) => {
  const [{ kind, results }] = search(query, 'all', sources).groups;
  expect([kind, results.map(({ id }) => id)]).toEqual(['bus', ids]);
});

test('a block is not a bus, and nor are two numbers', () => {
  expect(find('blk 190')).toContain('44011');
  expect(find('blk 190')).not.toContain('190');
  expect(find('1 20')).not.toContain('120');
});

test('a label goes before its equals, but not before a code', () => {
  const labelled = (label) => ({
    ...sources,
    labels: indexLabels([
      { label, result: stopResult(named('14141', 'VivoCity')) },
    ]),
  });
  expect(find('ho', 'all', labelled('Home'))[0]).toBe('14141');
  expect(find('家', 'all', labelled('妈妈家'))).toEqual(['14141']);
  expect(find('vivo', 'all', labelled('Vivo'))).toEqual(['14141']);
  expect(find('84009', 'all', labelled('84009'))).toEqual(['84009', '14141']);
  expect(find('home', 'line', labelled('Home'))).toEqual([]);
});

test('findStops has no cap, and tells a guess from a sure match', () => {
  const blocks = stops.filter(({ description }) => /Blk/.test(description));
  expect(findStops('block', sources.stops).stops).toHaveLength(blocks.length);
  expect(findStops('clementi int', sources.stops).isGuess).toBe(false);
  expect(findStops('clemnti int', sources.stops)).toEqual({
    stops: [named('17009', 'Clementi Int')],
    isGuess: true,
  });
});

test('names need two characters, and codes one', () => {
  expect(find('b', 'stop')).toEqual([]);
  expect(find('0', 'stop')[0]).toMatch(/^0/);
});

test('stops never crowd out stations, which need no stop list', () => {
  const alone = find('ang', 'all', { rail });
  expect(alone.length).toBeGreaterThan(10);
  expect(find('ang')).toHaveLength(50);
  expect(find('ang')).toEqual(expect.arrayContaining(alone));
});

test('the strongest match’s group is first, and the rarer kind among equals', () => {
  const kinds = (query) =>
    search(query, 'all', sources).groups.map(({ kind }) => kind);
  expect(kinds('east')).toEqual(['line', 'station', 'stop']);
  expect(kinds('int')).toEqual(['stop', 'station']);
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
