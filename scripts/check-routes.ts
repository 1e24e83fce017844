// `npm run routes:check`: tries the guide on a whole list. See docs/bus-routes.md.
import isEqual from 'fast-deep-equal';
import { distanceBetween } from '../src/core/geo';
import { runAtOnce } from '../src/core/slices';
import { parseRoutesPage } from '../src/features/bus-routes/data/lta-routes';
import { areCodesPaired } from '../src/features/bus-routes/domain/across-the-road';
import { buildGuide } from '../src/features/bus-routes/domain/guide';
import { placeKey } from '../src/features/bus-routes/domain/landmarks';
import { packRoutes } from '../src/features/bus-routes/domain/packed-route';
import { findLeg } from '../src/features/bus-routes/domain/leg';
import { parseStopsPage } from '../src/features/bus/data/lta-replies';
import type { BusStop } from '../src/features/bus/domain/bus-stop';
import type { RouteGuide } from '../src/features/bus/domain/route-guide';
import { seededRandom } from './fake-feed/made-up-stops';
import {
  bruteForceRides,
  rawRoutes,
  type RawRoute,
} from './routes-check/brute-force';
import { readLists } from './routes-check/lists';

const FACING_METRES = 200;
const LEAST_DIFFERING_SHARE = 0.95;
const MOST_BYTES = 1_200_000;
const PAIRS_TO_READ = 30;
const RIDES_TO_COMPARE = 1000;

const random = seededRandom(2027);
const draw = <T>(items: readonly T[]): T =>
  items[Math.floor(random() * items.length)] as T;

function report(isGood: boolean, line: string): void {
  console.log(`${isGood ? 'ok  ' : 'FAIL'} ${line}`);
  if (!isGood) process.exitCode = 1;
}

function checkDirections(guide: RouteGuide, stops: BusStop[]): void {
  const count = (answer: (code: string) => unknown): number =>
    stops.filter(({ code }) => answer(code) !== null).length;
  console.log(
    `     Of ${stops.length} stops, ${count(guide.towards)} have a "towards", ` +
      `${count(guide.heading)} a heading and ${count(guide.acrossTheRoad)} a stop across the road`,
  );

  // Pairs go by their codes alone, so that the guide does not choose its own test.
  const pairs = stops.flatMap((a) =>
    stops
      .filter((b) => a.code < b.code && areCodesPaired(a.code, b.code))
      .filter((b) => distanceBetween(a, b) <= FACING_METRES)
      .map((b) => [a, b] as const),
  );
  const differing = pairs.filter((pair) => {
    const [a, b] = pair.map(({ code }) => guide.towards(code));
    return a && b && placeKey(a) !== placeKey(b);
  });
  report(
    differing.length >= pairs.length * LEAST_DIFFERING_SHARE,
    `${differing.length} of ${pairs.length} facing pairs name two different places`,
  );

  const describe = ({ code, description, roadName }: BusStop): string =>
    `${code} ${description} (${roadName}) → ${guide.towards(code)}`;
  for (let n = 0; n < Math.min(PAIRS_TO_READ, pairs.length); n++) {
    console.log(`       ${draw(pairs).map(describe).join('  |  ')}`);
  }
}

function checkRoutesOpen(guide: RouteGuide, routes: RawRoute[]): void {
  const opening = routes.filter(({ serviceNo, codes }) =>
    [undefined, ...codes].every((stop) => {
      const to = codes.at(-1);
      const leg = findLeg(guide.routesOf(serviceNo), { stop, to });
      const here = leg?.position ?? null;
      return (
        leg?.route.destinationCode === to &&
        (here === null ? undefined : leg?.route.stopCodes[here]) === stop &&
        guide.routesOf(serviceNo).some((it) => isEqual(it.stopCodes, codes))
      );
    }),
  );
  report(
    opening.length === routes.length,
    `${opening.length} of ${routes.length} routes open, whole and from each of their stops`,
  );
}

function checkRides(
  guide: RouteGuide,
  routes: RawRoute[],
  byCode: Map<string, BusStop>,
): void {
  let agreeing = 0;
  let withRide = 0;
  for (let n = 0; n < RIDES_TO_COMPARE; n++) {
    // Two stops at random seldom share a bus, so most pairs share a route.
    const { codes } = draw(routes);
    const [from, to] = [draw(codes), draw(n % 5 ? codes : draw(routes).codes)];
    const target = byCode.get(to);
    const expected = target ? bruteForceRides(routes, from, to) : [];
    const found = guide
      .rides(from, target ? [target] : [])
      .map(
        ({ service, stopCount }) =>
          `${service.serviceNo} to ${service.destinationCode} in ${stopCount}`,
      );
    if (isEqual(found.sort(), expected.sort())) agreeing++;
    if (expected.length > 0) withRide++;
  }
  report(
    agreeing === RIDES_TO_COMPARE,
    `${agreeing} of ${RIDES_TO_COMPARE} "where to" answers agree with brute force (${withRide} have a ride)`,
  );
}

async function main(): Promise<void> {
  const { stopRows, routeRows } = await readLists();
  const stopsPage = parseStopsPage({ value: stopRows });
  const routesPage = parseRoutesPage({ value: routeRows });
  if (!stopsPage.ok || !routesPage.ok) throw new Error('A list is unreadable.');

  const { stops } = stopsPage.value;
  const { rows } = routesPage.value;
  const byCode = new Map(stops.map((stop) => [stop.code, stop]));
  const packed = runAtOnce(packRoutes(rows));
  const guide = runAtOnce(buildGuide(packed, byCode));
  const routes = rawRoutes(routeRows);
  const bytes = Buffer.byteLength(JSON.stringify(packed));

  report(
    rows.length === routeRows.length && bytes <= MOST_BYTES,
    `${rows.length} of ${routeRows.length} rows are read, and stored in ${bytes} bytes`,
  );
  checkDirections(guide, stops);
  checkRoutesOpen(guide, routes);
  checkRides(guide, routes, byCode);
}

main().catch((error: Error) => report(false, error.message));
