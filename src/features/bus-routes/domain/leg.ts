import type { Route, RouteGuide } from '@/features/bus/domain/route-guide';

/** What the Route page shows: one direction, and the rider's place on it. */
export interface Leg {
  route: Route;
  /** `null` shows the whole route. */
  position: number | null;
}

/** What a link may ask for beside the service. */
export interface LegRequest {
  stop?: string;
  /** The destination's code, which tells the directions apart. */
  to?: string;
}

/** Reads a service number as people write it, such as "Bus 12E". */
export const parseServiceNo = (text: string): string =>
  text.replace(/^\s*(bus|service)/i, '').replace(/\s/g, '');

const boardsAt = ({ stopCodes }: Route, stop?: string): boolean =>
  stop !== undefined && stopCodes.slice(0, -1).includes(stop);

/**
 * The direction that a link means. Where both call at its stop, one that can be
 * boarded there comes before one that ends there. A stop off the route is dropped.
 */
export function findLeg(
  routes: readonly Route[],
  { stop, to }: LegRequest,
): Leg | null {
  const calling = routes.filter(({ stopCodes }) =>
    stopCodes.some((code) => code === stop),
  );
  const choices = calling.length > 0 ? calling : routes;
  const route =
    choices.find(({ destinationCode }) => destinationCode === to) ??
    choices.find((choice) => boardsAt(choice, stop)) ??
    choices[0];
  if (!route) return null;
  const position = route.stopCodes.findIndex((code) => code === stop);
  return { route, position: position < 0 ? null : position };
}

/** The service's other direction, from this stop or the one across the road. */
export function oppositeLeg(
  guide: RouteGuide,
  { route, position }: Leg,
): Leg | null {
  const other = guide.routesOf(route.serviceNo).find((it) => it !== route);
  if (!other) return null;
  const here = position === null ? undefined : route.stopCodes[position];
  const stop = here
    ? [here, guide.acrossTheRoad(here)?.code].find((code) =>
        boardsAt(other, code),
      )
    : undefined;
  return findLeg([other], { stop });
}
