import { compareText } from '@/core/text';
import type { BusArrival, NextBus } from './bus-arrival';
import type { StopService } from './route-guide';

/** One service in one direction at a stop, whether or not it is running. */
export interface ServiceRow extends BusArrival {
  /** The same from one reply to the next, so that the row holds still. */
  key: string;
  /** The bus that says where this row goes. */
  leadBus: NextBus | undefined;
  /** What the bus routes say of it, once they have loaded. */
  timetabled: StopService | undefined;
  isPicked: boolean;
  /** The feed's reply leaves it out. */
  isIdle: boolean;
  /** The service has another row here, for its other direction. */
  hasTwin: boolean;
}

const sortKey = (serviceNo: string): string =>
  serviceNo.toUpperCase().replace(/\d+/g, (run) => run.padStart(6, '0')) +
  ` ${serviceNo}`;

/** The natural order: 2, 12, 12e, 100, then names such as CT8. */
export const compareServiceNos = (a: string, b: string): number =>
  compareText(sortKey(a), sortKey(b));

/** The last stop of a row's buses, or of its route when none is coming. */
export const destinationCodeOf = (row: ServiceRow): string | null =>
  row.leadBus?.destinationCode ?? row.timetabled?.destinationCode ?? null;

/** A bus on its first call leads, since it has the whole of a loop ahead. */
function leadBusOf({ nextBuses }: BusArrival): NextBus | undefined {
  const bound = nextBuses.filter((bus) => bus.destinationCode !== null);
  return bound.find((bus) => !bus.isSecondVisit) ?? bound[0];
}

function byServiceNo<T extends { serviceNo: string }>(
  services: readonly T[],
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const service of services) {
    const { serviceNo } = service;
    groups.set(serviceNo, [...(groups.get(serviceNo) ?? []), service]);
  }
  return groups;
}

/** The rows of one service number: usually one, and two if it calls both ways. */
function rowsOfService(
  serviceNo: string,
  replied: BusArrival[],
  timetabled: StopService[],
  isPicked: boolean,
): ServiceRow[] {
  const endOf = (service: BusArrival): string =>
    leadBusOf(service)?.destinationCode ?? '';
  const routeOf = (service: BusArrival): StopService | undefined =>
    replied.length === 1 && timetabled.length === 1
      ? timetabled[0]
      : timetabled.find((route) => route.destinationCode === endOf(service));
  const idle = (route?: StopService) => ({
    service: { serviceNo, operator: route?.operator ?? '', nextBuses: [] },
    route,
    isIdle: true,
  });

  const running = replied
    .sort((a, b) => compareText(endOf(a), endOf(b)))
    .map((service) => ({ service, route: routeOf(service), isIdle: false }));
  // A bus that ends short could be on either direction, so neither is idle.
  const leftOut = running.every(({ route }) => route)
    ? timetabled.filter((route) => !running.some((row) => row.route === route))
    : [];
  const directions = [...running, ...leftOut.map(idle)];

  return (directions.length > 0 ? directions : [idle()]).map(
    ({ service, route, isIdle }, direction) => ({
      ...service,
      key: `${serviceNo}/${direction}`,
      leadBus: leadBusOf(service),
      timetabled: route,
      isPicked,
      isIdle,
      hasTwin: directions.length > 1,
    }),
  );
}

/**
 * A stop's rows in a steady order: the picked services and then the others,
 * each with the running ones above the idle ones.
 *
 * A picked or timetabled service that the reply leaves out keeps a row.
 */
export function serviceRows(
  services: readonly BusArrival[],
  picked: readonly string[] = [],
  timetabled: readonly StopService[] = [],
): ServiceRow[] {
  const replied = byServiceNo(services);
  const routes = byServiceNo(timetabled);
  const rank = (row: ServiceRow): number =>
    (row.isPicked ? 0 : 2) + (row.isIdle ? 1 : 0);

  return [...new Set([...replied.keys(), ...routes.keys(), ...picked])]
    .flatMap((serviceNo) =>
      rowsOfService(
        serviceNo,
        replied.get(serviceNo) ?? [],
        routes.get(serviceNo) ?? [],
        picked.includes(serviceNo),
      ),
    )
    .map((row) => ({ row, place: rank(row) + sortKey(row.serviceNo) }))
    .sort((a, b) => compareText(a.place, b.place))
    .map(({ row }) => row);
}
