import { METRES_PER_DEGREE } from '@/core/geo';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import {
  wireRoute,
  type WireRouteRow,
} from '../../../../scripts/fake-feed/made-up-routes';
import { guideTo } from '../../../../test/support/route-guide';

const place = (
  code: string,
  description: string,
  east: number,
  north: number,
  roadName = 'Main Rd',
): BusStop => ({
  code,
  description,
  roadName,
  lat: north / METRES_PER_DEGREE,
  lng: east / METRES_PER_DEGREE,
});

// One straight road between two interchanges, measured in metres.
const STOPS = [
  place('10009', 'West Int', 0, 0, 'West Ave'),
  place('20011', 'Blk 1', 400, 15),
  place('20019', 'Opp Blk 1', 400, -15),
  place('20021', 'Main Fire Stn', 800, 15),
  place('20029', 'Blk 2', 800, -15),
  place('20031', 'Aft Middle Stn Exit B/Mall', 1200, 15),
  place('20039', 'Opp Middle Stn', 1200, -15),
  place('30009', 'East Int', 1600, 0, 'East Ave'),
  place('40011', 'Blk 9', 1200, 900, 'Hill Rd'),
];
const EAST = ['10009', '20011', '20021', '20031', '30009'];
const WEST = ['30009', '20039', '20029', '20019', '10009'];
const BOTH_WAYS = [
  ...wireRoute('1', EAST),
  ...wireRoute('1', WEST, { Direction: 2 }),
];
const LOOP = wireRoute('2', [
  '10009',
  '20011',
  '20021',
  '40011',
  '20021',
  '20019',
  '10009',
]);

const guideFor = (...routes: WireRouteRow[][]) => guideTo(routes.flat(), STOPS);
const stopsWith = (...codes: string[]) =>
  STOPS.filter(({ code }) => codes.includes(code));

describe('routes', () => {
  test('rows are ordered by their sequence, and never counted by it', () => {
    const rows = wireRoute('1', EAST)
      .map((row) => ({ ...row, StopSequence: row.StopSequence * 4 }))
      .reverse();
    const guide = guideFor(rows);
    expect(guide.routesOf('1')[0]?.stopCodes).toEqual(EAST);
    expect(guide.rides('10009', stopsWith('30009'))).toMatchObject([
      { stopCount: 4 },
    ]);
  });

  test('a bad row costs only itself, and an unlisted stop keeps its place', () => {
    const [route] = guideFor(
      wireRoute('1', ['10009', 'oops', '20011', '99999']),
    ).routesOf('1');
    expect(route).toMatchObject({
      stopCodes: ['10009', '20011', '99999'],
      destination: null,
    });
  });

  test('case is forgiven, unless it tells two services apart', () => {
    const guide = guideFor(
      ...['10e', '850E', '5a', '5A'].map((no) => wireRoute(no, EAST)),
    );
    const found = ['10E', '850e', '5a', '5A', '6'].map(
      (no) => guide.routesOf(no)[0]?.serviceNo,
    );
    expect(found).toEqual(['10e', '850E', '5a', '5A', undefined]);
  });

  test('a terminus lists only what leaves it, in natural order', () => {
    const guide = guideFor(
      wireRoute('100', EAST),
      wireRoute('12', EAST),
      BOTH_WAYS,
      wireRoute('7', WEST),
    );
    expect(
      guide
        .servicesAt('10009')
        .map((it) => `${it.serviceNo} ${it.destination}`),
    ).toEqual(['1 East Int', '12 East Int', '100 East Int']);
  });

  test('a loop is named by its turn until it has turned', () => {
    const guide = guideFor(LOOP);
    expect(guide.servicesAt('10009')).toMatchObject([{ loopVia: 'Hill Rd' }]);
    expect(guide.servicesAt('20019')).toMatchObject([
      { loopVia: null, destination: 'West Int' },
    ]);
  });
});

describe('which side', () => {
  test('facing stops name the next station or interchange on their own side', () => {
    const guide = guideFor(BOTH_WAYS);
    expect(['20011', '20019', '20031'].map(guide.towards)).toEqual([
      'Middle Stn',
      'West Int',
      'East Int',
    ]);
    expect(guide.heading('20021')).toBeCloseTo(90, 0);
    expect(guide.heading('20029')).toBeCloseTo(270, 0);
    expect(guide.acrossTheRoad('20011')?.code).toBe('20019');
  });

  test('where both sides reach one place, only the nearer names it', () => {
    const guide = guideFor(
      wireRoute('3', ['20011', '20021', '40011', '20029', '20019', '10009']),
      wireRoute('4', ['10009', '20011', '20021']),
    );
    expect(guide.towards('20029')).toBe('West Int');
    expect(guide.towards('20021')).toBe('Hill Rd');
  });

  test('a loop on its way out is not heading home', () => {
    expect(guideFor(LOOP).towards('20011')).toBe('Hill Rd');
  });

  test('an interchange, and a stop with no bus, have no direction', () => {
    const guide = guideFor(BOTH_WAYS, wireRoute('5', ['10009', '40011']));
    for (const code of ['10009', '99999']) {
      expect([
        guide.towards(code),
        guide.heading(code),
        guide.acrossTheRoad(code),
      ]).toEqual([null, null, null]);
    }
  });

  test('paired codes are not across the road when their buses go one way', () => {
    const guide = guideFor(
      wireRoute('1', EAST),
      wireRoute('2', [...WEST].reverse()),
    );
    expect(guide.acrossTheRoad('20021')).toBeNull();
  });
});

describe('where to', () => {
  const rides = (rows: WireRouteRow[], from: string, ...to: string[]) =>
    guideFor(rows)
      .rides(from, stopsWith(...to))
      .map((ride) => [ride.to.code, ride.stopCount, ride.isSecondVisit]);

  test('only stops ahead count, and the nearest is named', () => {
    expect(rides(BOTH_WAYS, '20021', '20011')).toEqual([]);
    expect(rides(BOTH_WAYS, '20011', '30009', '20031')).toEqual([
      ['20031', 2, false],
    ]);
  });

  test('a loop is boarded at the visit with the shorter ride, and ends at home', () => {
    expect(rides(LOOP, '20021', '40011')).toEqual([['40011', 1, false]]);
    expect(rides(LOOP, '20021', '10009')).toEqual([['10009', 2, true]]);
    expect(rides(LOOP, '20019', '20011')).toEqual([]);
    expect(rides(LOOP, '10009', '10009')).toEqual([]);
  });
});

describe('roads', () => {
  const roads = (...routes: WireRouteRow[][]) =>
    guideFor(...routes)
      .roadsNear({ lat: 0, lng: 0 }, 2000)
      .map((ends) =>
        ends.map((end) => STOPS.find((stop) => stop === end)?.code).join('-'),
      )
      .sort();

  test('they join consecutive stops on one road, and no others', () => {
    expect(
      roads(wireRoute('1', EAST), wireRoute('1e', ['20011', '20031', '30009'])),
    ).toEqual(['20011-20021', '20021-20031']);
  });

  test('a hop that is much longer by road is not drawn straight', () => {
    const kilometres = [0, 0.4, 1.3, 1.7, 2.1];
    const winding = wireRoute('1', EAST).map((row, n) => ({
      ...row,
      Distance: kilometres[n] ?? null,
    }));
    expect(roads(winding)).toEqual(['20021-20031']);
  });

  test('a U-turn is not drawn across the road', () => {
    expect(
      roads(
        wireRoute('6', ['10009', '20011', '20021', '20029', '20019', '10009']),
      ),
    ).toEqual(['20011-20021', '20029-20019']);
  });
});
