// Routes are stored and held as text, and a call's hours are read only when
// they are asked for. As objects, the real list takes ten times the room.
import { DAY_TYPES, type DayType } from '@/core/service-day';
import { eachInSteps, type Work } from '@/core/slices';
import type { Hours } from '@/features/bus/domain/service-hours';
import type { RouteRow } from './route-source';

/** One service in one direction. Each call is `CALL_LENGTH` characters. */
export type PackedRoute = [
  serviceNo: string,
  operator: string,
  direction: number,
  calls: string,
];

// A call is a stop code, then numbers of two digits each: the distance in
// tenths of a kilometre, and the first and last bus for each type of day.
const CODE_LENGTH = 5;
const NUMBER_LENGTH = 2;
const CALL_LENGTH = CODE_LENGTH + NUMBER_LENGTH * (1 + 2 * DAY_TYPES.length);

// The digits run from "0" to "Z", none of which JSON escapes.
const ZERO = 48;
const BASE = 43;
const UNKNOWN = BASE * BASE - 1;
const NO_BUS = UNKNOWN - 1;

const packNumber = (value: number): string =>
  String.fromCharCode(ZERO + Math.floor(value / BASE), ZERO + (value % BASE));

function packSpan(span: Hours[DayType]): string {
  if (span === null) return packNumber(NO_BUS).repeat(2);
  if (span === 'unknown') return packNumber(UNKNOWN).repeat(2);
  return packNumber(span.first) + packNumber(span.last);
}

const packCall = ({ stopCode, km, hours }: RouteRow): string =>
  stopCode +
  packNumber(km === null ? UNKNOWN : Math.min(Math.round(km * 10), UNKNOWN)) +
  DAY_TYPES.map((type) => packSpan(hours[type])).join('');

/** Gathers rows, in any order, into routes. */
export function* packRoutes(rows: readonly RouteRow[]): Work<PackedRoute[]> {
  const groups = new Map<string, { first: RouteRow; rows: RouteRow[] }>();
  yield* eachInSteps(rows, (row) => {
    const key = `${row.serviceNo} ${row.direction}`;
    const group = groups.get(key);
    if (group) group.rows.push(row);
    else groups.set(key, { first: row, rows: [row] });
  });

  const routes: PackedRoute[] = [];
  for (const { first, rows: calls } of groups.values()) {
    const text = calls
      .sort((a, b) => a.sequence - b.sequence)
      .map(packCall)
      .join('');
    routes.push([first.serviceNo, first.operator, first.direction, text]);
    yield;
  }
  return routes;
}

function numberAt(calls: string, position: number, field: number): number {
  const at = position * CALL_LENGTH + CODE_LENGTH + field * NUMBER_LENGTH;
  return (calls.charCodeAt(at) - ZERO) * BASE + calls.charCodeAt(at + 1) - ZERO;
}

export const callCountOf = ([, , , calls]: PackedRoute): number =>
  calls.length / CALL_LENGTH;

export const isPackedRoute = (value: unknown): value is PackedRoute =>
  Array.isArray(value) &&
  typeof value[0] === 'string' &&
  typeof value[1] === 'string' &&
  typeof value[2] === 'number' &&
  typeof value[3] === 'string' &&
  value[3].length % CALL_LENGTH === 0 &&
  /^[0-Z]+$/.test(value[3]);

export function unpackStopCodes(calls: string): string[] {
  const codes: string[] = [];
  for (let at = 0; at < calls.length; at += CALL_LENGTH) {
    codes.push(calls.slice(at, at + CODE_LENGTH));
  }
  return codes;
}

export function unpackMetres(calls: string, position: number): number | null {
  const tenths = numberAt(calls, position, 0);
  return tenths === UNKNOWN ? null : tenths * 100;
}

export function unpackHours(calls: string, position: number): Hours {
  function spanOn(type: DayType): Hours[DayType] {
    const field = 1 + 2 * DAY_TYPES.indexOf(type);
    const first = numberAt(calls, position, field);
    if (first === NO_BUS) return null;
    if (first === UNKNOWN) return 'unknown';
    return { first, last: numberAt(calls, position, field + 1) };
  }
  return {
    weekday: spanOn('weekday'),
    saturday: spanOn('saturday'),
    sunday_holiday: spanOn('sunday_holiday'),
  };
}
