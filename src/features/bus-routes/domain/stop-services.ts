import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { Ride, StopService } from '@/features/bus/domain/route-guide';
import { compareServiceNos } from '@/features/bus/domain/service-rows';
import { isBoarding, type Network } from './network';
import type { PlacedRoute } from './route';

/** A route as boarded at one stop, which it may call at more than once. */
export interface Boarding {
  service: StopService;
  route: PlacedRoute;
  positions: number[];
}

export function boardingsAt(network: Network, code: string): Boarding[] {
  const positionsByRoute = new Map<PlacedRoute, number[]>();
  for (const { route, position } of network.callsAt(code).filter(isBoarding)) {
    const earlier = positionsByRoute.get(route) ?? [];
    positionsByRoute.set(route, [...earlier, position]);
  }

  return [...positionsByRoute]
    .sort(
      ([a], [b]) =>
        compareServiceNos(a.serviceNo, b.serviceNo) ||
        a.direction - b.direction,
    )
    .map(([route, positions]) => ({
      route,
      positions,
      service: {
        ...route.boundAt(Math.min(...positions)),
        serviceNo: route.serviceNo,
        operator: route.operator,
        hours: positions.map(route.hoursAt),
      },
    }));
}

/** Each service's shortest ride to any of some stops. It ends with its route. */
export function shortestRides(
  boardings: readonly Boarding[],
  targets: readonly BusStop[],
): Ride[] {
  const targetsByCode = new Map<string, BusStop>();
  for (const stop of targets) targetsByCode.set(stop.code, stop);

  return boardings.flatMap(({ service, route: { stopCodes }, positions }) => {
    let shortest: Ride | undefined;
    for (const [visit, position] of positions.entries()) {
      for (let at = position + 1; at < stopCodes.length; at++) {
        // Back at the same stop: a later call here has the shorter rides.
        if (stopCodes[at] === stopCodes[position]) break;
        const to = targetsByCode.get(stopCodes[at] ?? '');
        const stopCount = at - position;
        if (to && stopCount < (shortest?.stopCount ?? Infinity)) {
          shortest = { service, to, stopCount, isSecondVisit: visit > 0 };
        }
      }
    }
    return shortest ?? [];
  });
}
