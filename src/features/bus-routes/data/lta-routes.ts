// LTA's BusRoutes, checked and mapped. A bad value costs that value, a bad row
// that row, and only a bad envelope the whole page.
import * as z from 'zod/mini';
import type { Page } from '@/core/paged-list/definition';
import { failure, success, type Result } from '@/core/result';
import { serviceMinute, type DayType } from '@/core/service-day';
import { eachInSteps, runAtOnce, runInSlices, type Work } from '@/core/slices';
import { orNull } from '@/core/validation';
import type { LtaClient } from '@/features/bus/data/lta-client';
import { STOP_CODE } from '@/features/bus/domain/bus-stop';
import type { Hours } from '@/features/bus/domain/service-hours';
import type { RouteRow, RouteSource } from '../domain/route-source';

const NO_BUS = '-';

/** Midnight is `2400`, and `0000` is an error. */
const TIME = /^(?!0000)(([01]\d|2[0-3])[0-5]\d|2400)$/;

const text = orNull(z.string());

const routesReply = z.object({ value: z.array(z.unknown()) });

const routeRow = z.object({
  ServiceNo: z.string().check(z.trim(), z.minLength(1), z.maxLength(12)),
  Operator: orNull(z.string().check(z.maxLength(12))),
  Direction: z.literal([1, 2]),
  StopSequence: z.number(),
  BusStopCode: z.string().check(z.regex(STOP_CODE)),
  Distance: orNull(z.number().check(z.gte(0))),
  WD_FirstBus: text,
  WD_LastBus: text,
  SAT_FirstBus: text,
  SAT_LastBus: text,
  SUN_FirstBus: text,
  SUN_LastBus: text,
});

function toSpan(first: string | null, last: string | null): Hours[DayType] {
  if (first === NO_BUS && last === NO_BUS) return null;
  if (!first || !last || !TIME.test(first) || !TIME.test(last)) {
    return 'unknown';
  }
  const span = { first: serviceMinute(first), last: serviceMinute(last) };
  // A few rows have their last bus before their first, such as 2359 to 2340.
  return span.first <= span.last ? span : 'unknown';
}

const toRouteRow = (row: z.infer<typeof routeRow>): RouteRow => ({
  serviceNo: row.ServiceNo,
  operator: row.Operator ?? '',
  direction: row.Direction,
  sequence: row.StopSequence,
  stopCode: row.BusStopCode,
  km: row.Distance,
  hours: {
    weekday: toSpan(row.WD_FirstBus, row.WD_LastBus),
    saturday: toSpan(row.SAT_FirstBus, row.SAT_LastBus),
    sunday_holiday: toSpan(row.SUN_FirstBus, row.SUN_LastBus),
  },
});

/** Checks a page in steps, as a whole one takes over a frame. Fails with `unreadable`. */
export function* checkRoutesPage(body: unknown): Work<Result<Page<RouteRow>>> {
  const reply = routesReply.safeParse(body);
  if (!reply.success) return failure('unreadable');
  const rows: RouteRow[] = [];
  yield* eachInSteps(reply.data.value, (sent) => {
    const row = routeRow.safeParse(sent);
    if (row.success) rows.push(toRouteRow(row.data));
  });
  return success({ rows, rowCount: reply.data.value.length });
}

/** The same without a pause, for scripts and tests. */
export const parseRoutesPage = (body: unknown): Result<Page<RouteRow>> =>
  runAtOnce(checkRoutesPage(body));

/** The real source: LTA DataMall. */
export const createLtaRouteSource = (get: LtaClient): RouteSource => ({
  async getRoutes({ skip }) {
    const body = await get(`/BusRoutes?$skip=${skip}`);
    return body.ok ? runInSlices(checkRoutesPage(body.value)) : body;
  },
});
