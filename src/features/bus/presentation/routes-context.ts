import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createServiceContext } from '@/core/service-context';
import type {
  RouteGuide,
  RouteServices,
  RoutesState,
} from '../domain/route-guide';

export type { RouteServices };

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
