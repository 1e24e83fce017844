import type { StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '@/core/geo';
import type { FailureCause } from '@/core/result';
import type { BusStop } from './bus-stop';
import type { Hours } from './service-hours';

/** Where a bus is bound. */
export interface Bound {
  /** The last stop, which is the feed's `DestinationCode` too. */
  destinationCode: string;
  /** The last stop's name; `null` if the stop list lacks it. */
  destination: string | null;
  /** Where a loop turns. `null` on other routes, and once past the turn. */
  loopVia: string | null;
}

/** One service in one direction, as boarded at one stop. */
export interface StopService extends Bound {
  serviceNo: string;
  operator: string;
  /** One for each call here, for `scheduleAt`. A loop may call twice. */
  hours: Hours[];
}

/** A trip on one bus, with no change. */
export interface Ride {
  service: StopService;
  to: BusStop;
  /** 1 is the next stop. */
  stopCount: number;
  /** It starts at a loop's second call at the stop. */
  isSecondVisit: boolean;
}

/** One service in one direction, from its first stop. */
export interface Route extends Bound {
  serviceNo: string;
  operator: string;
  /** The first stop's name; `null` if the stop list lacks it. */
  origin: string | null;
  stopCodes: readonly string[];
  hoursAt(position: number): Hours;
  boundAt(position: number): Bound;
}

export type RoadSegment = [from: Coordinates, to: Coordinates];

/** What the bus routes say. Every answer is worked out on the phone. */
export interface RouteGuide {
  /** The services that can be boarded at a stop, in natural order. */
  servicesAt(code: string): readonly StopService[];
  /** A well-known place soon ahead of most of a stop's buses. */
  towards(code: string): string | null;
  /** The way that buses leave a stop, in degrees clockwise from north. */
  heading(code: string): number | null;
  acrossTheRoad(code: string): BusStop | null;
  /** For each service that goes on to any of some stops, its shortest ride. */
  rides(from: string, to: readonly BusStop[]): Ride[];
  /** Each service's first direction. */
  services(): readonly Route[];
  /** A service's directions. `12E` finds `12e` unless both exist. */
  routesOf(serviceNo: string): readonly Route[];
  /** Stretches of road with an end within some metres of a point. */
  roadsNear(centre: Coordinates, metres: number): RoadSegment[];
}

/** Once `ready` it stays so: a refresh happens out of sight. */
export type RoutesState =
  /** Unless `isDownloading`, they may yet be found on the phone. */
  | { status: 'loading'; isDownloading: boolean }
  | { status: 'failed'; cause: FailureCause }
  | { status: 'ready'; guide: RouteGuide };

export interface RouteServices {
  store: StoreApi<RoutesState>;
  /** Starts loading once launch is over. Later calls do nothing. */
  open(): void;
  retry(): void;
}
