import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useCore, useIsOnline, useReportFirstTimes } from '@/core/core-context';
import { formatMoment } from '@/core/time';
import type { BusArrival } from '../domain/bus-arrival';
import { freshnessOf, type Freshness } from '../domain/freshness';
import { useBus } from './bus-context';

export interface ShownArrivals {
  status: Freshness['status'];
  /** Empty when nothing is young enough to show. */
  services: BusArrival[];

  /** The feed says, freshly and more than once, that nothing is running. */
  isOutOfService: boolean;
  /** When the last good reply came, in Singapore time. */
  updatedAt: string | null;
}

const NO_SERVICES: BusArrival[] = [];

/** Reads a stop's arrivals from the shared store. It asks for nothing. */
export function useArrivals(code: string): ShownArrivals {
  const arrivals = useStore(useBus().arrivals.store, (all) => all.get(code));
  const reply = arrivals?.reply;
  const isOnline = useIsOnline();
  const { status, isUsable, updatedAt } = useStoreWithEqualityFn(
    useCore().clock,
    (time) => ({
      ...freshnessOf(arrivals, isOnline, time),
      updatedAt: reply ? formatMoment(reply.fetchedAt, time.now) : null,
    }),
    isEqual,
  );
  const services = reply && isUsable ? reply.services : NO_SERVICES;

  useReportFirstTimes(status !== 'waiting');
  const isOutOfService = status === 'live' && reply?.services.length === 0;
  return { status, services, isOutOfService, updatedAt };
}
