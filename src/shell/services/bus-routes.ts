import { createStore } from 'zustand/vanilla';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import type {
  RouteServices,
  RoutesState,
} from '@/features/bus/presentation/routes-context';
import type { Foundation } from './foundation';

export function createRouteServices(
  _foundation: Foundation,
  _bus: BusServices,
): RouteServices {
  const store = createStore<RoutesState>(() => ({ status: 'loading' }));
  return { store, open() {}, retry() {} };
}
