import { useStore } from 'zustand';
import { createServiceContext } from '@/core/service-context';
import type { Arrivals } from '../domain/arrivals';
import type { BusStop } from '../domain/bus-stop';
import type { StopDirectory } from '../domain/stop-directory';

export interface BusServices {
  arrivals: Arrivals;
  directory: StopDirectory;
  /** The times are made up, and the directory is only a few stops. */
  isSample: boolean;
}

export const [BusContext, useBus] = createServiceContext<BusServices>('Bus');

/** The whole stop list, or `null` until there is one. */
export function useStops(): BusStop[] | null {
  return useStore(useBus().directory.store, (state) =>
    state.status === 'ready' ? state.stops : null,
  );
}

/** Looks up stops by code; `null` until there is a list to look in. */
export function useStopsByCode(): ReadonlyMap<string, BusStop> | null {
  return useStore(useBus().directory.store, (state) =>
    state.status === 'ready' ? state.byCode : null,
  );
}
