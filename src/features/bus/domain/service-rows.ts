import { compareText } from '@/core/text';
import type { BusArrival, NextBus } from './bus-arrival';

export interface ServiceRow extends BusArrival {
  /** The same from one reply to the next, so that the row holds still. */
  key: string;
  /** The bus that says where this row goes. */
  leadBus: NextBus | undefined;
  isPicked: boolean;
  /** The service has another row here, for its other direction. */
  hasTwin: boolean;
}

/** The natural order: 2, 12, 12e, 100, then names such as CT8. */
export function compareServiceNos(a: string, b: string): number {
  const padded = (serviceNo: string): string =>
    serviceNo.toUpperCase().replace(/\d+/g, (run) => run.padStart(6, '0'));
  return compareText(padded(a), padded(b)) || compareText(a, b);
}

const leadBusOf = ({ nextBuses }: BusArrival): NextBus | undefined =>
  nextBuses.find((bus) => bus.destinationCode !== null);

/**
 * A stop's rows in a steady order, with the picked services first.
 *
 * A picked service that is not running keeps a row, with no buses.
 */
export function serviceRows(
  services: BusArrival[],
  picked: readonly string[] = [],
): ServiceRow[] {
  const byNumber = new Map<string, BusArrival[]>();
  for (const service of services) {
    const twins = byNumber.get(service.serviceNo) ?? [];
    byNumber.set(service.serviceNo, [...twins, service]);
  }

  const others = [...byNumber.keys()].filter((no) => !picked.includes(no));
  const destination = (service: BusArrival): string =>
    leadBusOf(service)?.destinationCode ?? '';

  return [
    ...[...picked].sort(compareServiceNos),
    ...others.sort(compareServiceNos),
  ].flatMap((serviceNo) =>
    (byNumber.get(serviceNo) ?? [{ serviceNo, operator: '', nextBuses: [] }])
      .sort((a, b) => compareText(destination(a), destination(b)))
      .map((service, direction, twins) => ({
        ...service,
        key: `${serviceNo}/${direction}`,
        leadBus: leadBusOf(service),
        isPicked: picked.includes(serviceNo),
        hasTwin: twins.length > 1,
      })),
  );
}
