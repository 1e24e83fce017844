import { runAtOnce } from '@/core/slices';
import { parseRoutesPage } from '@/features/bus-routes/data/lta-routes';
import { buildGuide } from '@/features/bus-routes/domain/guide';
import { packRoutes } from '@/features/bus-routes/domain/packed-route';
import sample from '@/features/bus/data/sample-buses.json';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { RouteGuide } from '@/features/bus/domain/route-guide';

/** A guide to some of LTA's rows, for tests that need no screen. */
export function guideTo(
  rows: unknown[],
  stops: readonly BusStop[] = sample.stops,
): RouteGuide {
  const page = parseRoutesPage({ value: rows });
  if (!page.ok) throw new Error('The rows are unreadable');
  const byCode = new Map(stops.map((stop) => [stop.code, stop]));
  return runAtOnce(buildGuide(runAtOnce(packRoutes(page.value.rows)), byCode));
}
