import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ListTools } from '@/core/paged-list/paged-list';
import { createServiceContext } from '@/core/service-context';
import type { LtaClient } from '../data/lta-client';
import type { Arrivals } from '../domain/arrivals';
import type { BusStop } from '../domain/bus-stop';
import type { StopDirectory } from '../domain/stop-directory';

export interface BusServices {
  arrivals: Arrivals;
  directory: StopDirectory;
  /** For further lists: calls LTA, or is `null` on sample data. */
  lta: LtaClient | null;
  listTools: ListTools;
  /** The times are made up, and the directory is only a few stops. */
  isSample: boolean;
}

export const [BusContext, useBus] = createServiceContext<BusServices>('Bus');

/** Reads the stop list now, for a screen that cannot wait for the first times. */
export function useOpenStopList(): void {
  const { directory } = useBus();
  useEffect(() => void directory.open(), [directory]);
}

/** The whole stop list, or `null` until there is one. It opens the list. */
export function useStops(): BusStop[] | null {
  useOpenStopList();
  return useStore(useBus().directory.store, (state) =>
    state.status === 'ready' ? state.stops : null,
  );
}

/**
 * Looks up stops by code; `null` until there is a list to look in.
 *
 * It does not open the list, so a card can draw its times before its names.
 */
export function useStopsByCode(): ReadonlyMap<string, BusStop> | null {
  return useStore(useBus().directory.store, (state) =>
    state.status === 'ready' ? state.byCode : null,
  );
}
