// Builders for LTA's BusRoutes rows.
import sample from '../../src/features/bus/data/sample-buses.json';
import { seededRandom, type StopRow } from './made-up-stops';

/** A row of LTA's BusRoutes reply. */
export interface WireRouteRow {
  ServiceNo: string;
  Operator: string;
  Direction: number;
  StopSequence: number;
  BusStopCode: string;
  Distance: number | null;
  WD_FirstBus: string;
  WD_LastBus: string;
  SAT_FirstBus: string;
  SAT_LastBus: string;
  SUN_FirstBus: string;
  SUN_LastBus: string;
}

type WireSpan = [first: string, last: string];

export const NO_BUS: WireSpan = ['-', '-'];

/** Hours as `HHmm`. The weekend's are the weekday's unless they are given. */
export const wireHours = (
  weekday: WireSpan,
  saturday = weekday,
  sunday = saturday,
) => ({
  WD_FirstBus: weekday[0],
  WD_LastBus: weekday[1],
  SAT_FirstBus: saturday[0],
  SAT_LastBus: saturday[1],
  SUN_FirstBus: sunday[0],
  SUN_LastBus: sunday[1],
});

/** One direction of a service, running from 05:30 to 23:30 at every stop. */
export const wireRoute = (
  ServiceNo: string,
  stopCodes: readonly string[],
  fields: Partial<WireRouteRow> = {},
): WireRouteRow[] =>
  stopCodes.map((BusStopCode, position) => ({
    ServiceNo,
    Operator: 'SBST',
    Direction: 1,
    StopSequence: position + 1,
    BusStopCode,
    Distance: null,
    ...wireHours(['0530', '2330']),
    ...fields,
  }));

/** The sample's routes, which call at the stops of `madeUpStops`. */
export const sampleRoutes = (): WireRouteRow[] =>
  sample.services.flatMap(({ serviceNo, operator, stops, to }, index, all) =>
    wireRoute(serviceNo, [...stops, to], {
      Operator: operator,
      Direction: all[index - 1]?.serviceNo === serviceNo ? 2 : 1,
    }),
  );

/** The real list has five rows for each stop, and its busiest stop 50 services. */
const ROWS_PER_STOP = 26_663 / 5200;
const BUSIEST_SERVICE_COUNT = 50;
const STRIP_DEGREES = 0.003;

/**
 * Routes in the real list's proportions, along east–west strips of the stops.
 * One in four is a loop, and the first fifty call at the list's first stop.
 */
export function madeUpRoutes(stops: readonly StopRow[]): WireRouteRow[] {
  const random = seededRandom(2027);
  const below = (limit: number): number => Math.floor(random() * limit);
  const stripOf = (stop: StopRow): number =>
    Math.floor(stop.Latitude / STRIP_DEGREES);
  const codes = [...stops]
    .sort((a, b) => stripOf(a) - stripOf(b) || a.Longitude - b.Longitude)
    .map((stop) => stop.BusStopCode);
  const busiest = stops.slice(0, 1).map((stop) => stop.BusStopCode);

  const rows: WireRouteRow[] = [];
  for (let number = 1; rows.length < stops.length * ROWS_PER_STOP; number++) {
    const length = 8 + below(50);
    const start = below(Math.max(1, codes.length - length));
    const out = codes.slice(start, start + length);
    const back = [...out].reverse();
    if (number <= BUSIEST_SERVICE_COUNT) out.splice(1, 0, ...busiest);

    const serviceNo = String(number);
    if (number % 4 === 0) {
      rows.push(...wireRoute(serviceNo, [...out, ...back.slice(1)]));
    } else {
      rows.push(
        ...wireRoute(serviceNo, out),
        ...wireRoute(serviceNo, back, { Direction: 2 }),
      );
    }
  }
  return rows;
}
