import { distanceBetween } from '@/core/geo';
import type { Work } from '@/core/slices';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { RouteGuide } from '@/features/bus/domain/route-guide';

import { stopAcross } from './across-the-road';
import { headingAt } from './heading';
import { buildNetwork } from './network';
import type { PackedRoute } from './packed-route';
import { LONGEST_SEGMENT_METRES, roadFrom } from './roads';
import type { StopsByCode } from './route';
import { boardingsAt, shortestRides } from './stop-services';
import { placesAhead, tellingPlace } from './towards';

/** Works an answer out when it is first asked for, and then keeps it. */
function kept<Key, Answer>(answer: (key: Key) => Answer): (key: Key) => Answer {
  const answers = new Map<Key, { value: Answer }>();
  return (key) => {
    const known = answers.get(key) ?? { value: answer(key) };
    answers.set(key, known);
    return known.value;
  };
}

/** Indexes the routes. All that is about one stop waits until it is asked for. */
export function* buildGuide(
  packed: readonly PackedRoute[],
  stops: StopsByCode,
): Work<RouteGuide> {
  const network = yield* buildNetwork(packed, stops);
  const { routesByService, grid } = network;
  const services = [...routesByService.values()].flatMap((routes) =>
    routes.slice(0, 1),
  );

  const boardings = kept((code: string) => boardingsAt(network, code));
  const heading = kept((code: string) => headingAt(network, code));
  const across = kept((code: string) => stopAcross(network, heading, code));
  const places = kept((code: string) =>
    placesAhead(network, code, heading(code) !== null),
  );
  const road = kept((stop: BusStop) => roadFrom(network, heading, stop));

  return {
    servicesAt: kept((code: string) =>
      boardings(code).map(({ service }) => service),
    ),
    towards(code) {
      const facing = across(code);
      return tellingPlace(places(code), facing ? places(facing.code) : []);
    },
    heading,
    acrossTheRoad: across,
    rides: (from, to) => shortestRides(boardings(from), to),
    services: () => services,
    routesOf: (serviceNo) =>
      routesByService.get(serviceNo) ??
      routesByService.get(serviceNo.toUpperCase()) ??
      routesByService.get(serviceNo.toLowerCase()) ??
      [],
    roadsNear: (centre, metres) =>
      grid
        .within(centre, metres + LONGEST_SEGMENT_METRES)
        .map(road)
        .filter((segment) => segment !== null)
        .filter((ends) =>
          ends.some((end) => distanceBetween(centre, end) <= metres),
        ),
  };
}
