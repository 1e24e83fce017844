import * as fc from 'fast-check';
import {
  numberedServices,
  wireBus,
  wireService,
} from '../../../../scripts/fake-feed/wire';
import { parseArrivals, parseStopsPage } from './lta-replies';

const DUE = Date.parse('2027-01-06T08:05:00+08:00');
const parse = (...Services) =>
  parseArrivals({ BusStopCode: '01012', Services }, '01012');
const UNREADABLE = { ok: false, cause: 'unreadable' };

test('an unknown value or a bad row costs only itself', () => {
  const odd = wireBus(DUE, {
    Load: 'FULL',
    Type: '',
    Latitude: '0.0',
    Monitored: 0,
    VisitNumber: '2',
  });
  expect(parse(null, { ServiceNo: '' }, wireService('12', odd)).value).toEqual([
    {
      serviceNo: '12',
      operator: 'SBST',
      nextBuses: [
        {
          estimatedArrival: DUE,
          load: null,
          wheelchair: true,
          type: null,
          lat: null,
          lng: 103.8571,
          isScheduled: true,
          isSecondVisit: true,
          isLoop: false,
          destinationCode: '84009',
        },
      ],
    },
  ]);
});

test.each(['2027-01-06T08:05:00', '2027-02-30T08:05:00+08:00', 'soon', 5])(
  '%p is no time at all',
  (EstimatedArrival) => {
    const { value } = parse(
      wireService('12', wireBus(DUE, { EstimatedArrival })),
    );
    expect(value[0].nextBuses[0].estimatedArrival).toBeNull();
  },
);

test('only bad rows, or another stop’s, never pass for "no buses"', () => {
  expect(parse({ Service: '12' })).toEqual(UNREADABLE);
  expect(
    parseArrivals({ BusStopCode: '01013', Services: [] }, '01012'),
  ).toEqual(UNREADABLE);
});

test.each([
  [1012, true],
  ['', true],
  [null, true],
  [1013, false],
  [83139, false],
  [{}, false],
])('a reply for the stop %p is for 01012: %p', (BusStopCode, isOurs) => {
  const reply = { BusStopCode, Services: [] };
  expect(parseArrivals(reply, '01012').ok).toBe(isOurs);
});

test('a reply may have 500 services and no more', () => {
  expect(parse(...numberedServices(500, DUE)).value).toHaveLength(500);
  expect(parse(...numberedServices(501, DUE))).toEqual({
    ok: false,
    cause: 'too-large',
  });
});

test('damage to any field never throws or changes a time', () => {
  const field = fc.constantFrom(...Object.keys(wireBus(DUE)));
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, junk) => {
      parseStopsPage(junk);
      parseStopsPage({ value: [junk] });
      parseArrivals(junk, '01012');
      const { value } = parse(
        junk,
        wireService('12', wireBus(DUE, { [name]: junk })),
      );
      expect(value.at(-1).nextBuses[0].estimatedArrival).toBe(
        name === 'EstimatedArrival' ? null : DUE,
      );
    }),
    { seed: 2, numRuns: 1000 },
  );
});
