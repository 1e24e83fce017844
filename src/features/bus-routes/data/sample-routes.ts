import { success } from '@/core/result';
import { serviceMinute } from '@/core/service-day';
import sample from '@/features/bus/data/sample-buses.json';
import type { Hours, Span } from '@/features/bus/domain/service-hours';
import type { RouteRow, RouteSource } from '../domain/route-source';

const MINUTES_PER_STOP = 2;

interface SampleRoute {
  serviceNo: string;
  operator: string;
  to: string;
  stops: string[];
}

function spanAt(position: number, first: string, last: string): Span {
  const later = position * MINUTES_PER_STOP;
  return {
    first: serviceMinute(first) + later,
    last: serviceMinute(last) + later,
  };
}

const allDay = (position: number): Hours => ({
  weekday: spanAt(position, '05:30', '23:55'),
  saturday: spanAt(position, '05:30', '23:55'),
  sunday_holiday: spanAt(position, '06:00', '23:45'),
});

const peakOnly = (position: number): Hours => ({
  weekday: spanAt(position, '07:00', '09:00'),
  saturday: null,
  sunday_holiday: null,
});

function rowsOf(
  routes: SampleRoute[],
  hoursAt: (position: number) => Hours,
): RouteRow[] {
  return routes.flatMap(({ serviceNo, operator, to, stops }, index) =>
    [...stops, to].map((stopCode, position) => ({
      serviceNo,
      operator,
      // A service's two directions are listed one after the other.
      direction: routes[index - 1]?.serviceNo === serviceNo ? 2 : 1,
      sequence: position + 1,
      stopCode,
      km: null,
      hours: hoursAt(position),
    })),
  );
}

/** The local source: the routes of the sample's buses, with made-up hours. */
export function createSampleRouteSource(): RouteSource {
  return {
    async getRoutes({ skip }) {
      const rows = [
        ...rowsOf(sample.services, allDay),
        ...rowsOf(sample.peakServices, peakOnly),
      ].slice(skip);
      return success({ rows, rowCount: rows.length });
    },
  };
}
