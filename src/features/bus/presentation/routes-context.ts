import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { FailureCause } from '@/core/result';
import { createServiceContext } from '@/core/service-context';
import type { RouteGuide } from '../domain/route-guide';

/** Once `ready` it stays so: a refresh happens out of sight. */
export type RoutesState =
  | { status: 'loading' }
  | { status: 'failed'; cause: FailureCause }
  | { status: 'ready'; guide: RouteGuide };

export interface RouteServices {
  store: StoreApi<RoutesState>;
  /** Starts loading once launch is over. Later calls do nothing. */
  open(): void;
  retry(): void;
}

export const [RoutesContext, useRoutes] =
  createServiceContext<RouteServices>('Routes');

/** The routes load when a screen first asks about them. */
function useRoutesStore(): StoreApi<RoutesState> {
  const { store, open } = useRoutes();
  useEffect(open, [open]);
  return store;
}

export function useRoutesState(): RoutesState {
  return useStore(useRoutesStore());
}

/** The guide to the bus routes, or `null` until they have loaded. */
export function useRouteGuide(): RouteGuide | null {
  return useStore(useRoutesStore(), (state) =>
    state.status === 'ready' ? state.guide : null,
  );
}
