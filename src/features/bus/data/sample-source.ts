import { FEED_TIMEOUT_MS } from '@/core/http';
import { failure, success, type Result } from '@/core/result';
import { MINUTE, SECOND, sleep } from '@/core/time';
import {
  BUS_TYPES,
  LOADS,
  type BusArrival,
  type NextBus,
} from '../domain/bus-arrival';
import type { BusDataSource } from '../domain/bus-data-source';
import sample from './sample-buses.json';

export type SampleFault = 'none' | 'timeout' | 'unavailable' | 'rejected-key';

interface SampleService {
  serviceNo: string;
  operator: string;
  to: string;
  everyMinutes: number;
  isLoop?: boolean;
  callsTwice?: boolean;
  /** Fewer than three, as at the end of the day. */
  busCount?: number;
  stops: string[];
}

/** A service's buses on a fixed cycle, so that their times count down. */
function busesAt(code: string, service: SampleService, now: number): NextBus[] {
  const headway = service.everyMinutes * MINUTE;
  const phase = (Number(code) + Number(service.to)) * 37 * SECOND;
  const firstTrip = Math.ceil((now - 30 * SECOND - phase) / headway);

  return Array.from({ length: service.busCount ?? 3 }, (_, slot) => {
    const trip = firstTrip + slot;
    const variety = trip + service.everyMinutes;
    return {
      estimatedArrival: trip * headway + phase,
      load: LOADS[variety % 5] ?? 'SEA',
      wheelchair: variety % 7 !== 0,
      type: BUS_TYPES[variety % 4] ?? 'DD',
      lat: null,
      lng: null,
      isScheduled: slot === 2 && variety % 2 === 0,
      isSecondVisit: Boolean(service.callsTwice) && trip % 2 === 0,
      isLoop: Boolean(service.isLoop),
      destinationCode: service.to,
    };
  });
}

function arrivalsAt(code: string): BusArrival[] {
  const services: SampleService[] = sample.services;
  return services
    .filter(({ stops }) => stops.includes(code))
    .map((service) => ({
      serviceNo: service.serviceNo,
      operator: service.operator,
      nextBuses: busesAt(code, service, Date.now()),
    }));
}

/** The local source: real stops and routes, with made-up times and faults on demand. */
export function createSampleBusSource(fault: () => SampleFault): BusDataSource {
  async function answer<T>(value: T): Promise<Result<T>> {
    switch (fault()) {
      case 'none':
        return success(value);
      case 'unavailable':
        return failure('server');
      case 'rejected-key':
        return failure('rejected');
      case 'timeout':
        await sleep(FEED_TIMEOUT_MS);
        return failure('timeout');
    }
  }

  return {
    getStops({ skip }) {
      const stops = sample.stops.slice(skip);
      return answer({ stops, rowCount: stops.length });
    },
    getArrivals: (code) => answer(arrivalsAt(code)),
  };
}
