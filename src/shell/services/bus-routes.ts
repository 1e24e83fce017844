import type { BusServices } from '@/features/bus/presentation/bus-context';
import type { RouteServices } from '@/features/bus/presentation/routes-context';
import type { Foundation } from './foundation';

export function createRouteServices(
  _foundation: Foundation,
  bus: BusServices,
): RouteServices {
  return { isSample: bus.isSample };
}
