import type { Route, RouteGuide } from '@/features/bus/domain/route-guide';

/** Anything longer is no bus, and would only fill the page. */
const LONGEST_SERVICE_NO = 13;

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
  text
    .replace(/\s/g, '')
    .replace(/^(bus|service)(?=.)/i, '')
    .slice(0, LONGEST_SERVICE_NO);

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

/** Asks for the other direction, from this stop or the one across the road. */
export function otherDirection(
  guide: RouteGuide,
  { route, position }: Leg,
): LegRequest | null {
  const other = guide.routesOf(route.serviceNo).find((it) => it !== route);
  if (!other) return null;
  const here = position === null ? undefined : route.stopCodes[position];
  const nearby = here ? [here, guide.acrossTheRoad(here)?.code] : [];
  return {
    stop: nearby.find((code) => boardsAt(other, code)),
    to: other.destinationCode,
  };
}
