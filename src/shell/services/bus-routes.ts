import { createLtaRouteSource } from '@/features/bus-routes/data/lta-routes';
import { routeListFormat } from '@/features/bus-routes/data/route-list-format';
import { createSampleRouteSource } from '@/features/bus-routes/data/sample-routes';
import {
  createRouteList,
  createRouteLoader,
} from '@/features/bus-routes/domain/route-loader';
import type { RouteServices } from '@/features/bus/domain/route-guide';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import type { Foundation } from './foundation';

export function createRouteServices(
  { firstTimes }: Foundation,
  { lta, listTools, directory }: BusServices,
): RouteServices {
  const createList = () =>
    createRouteList(
      lta ? createLtaRouteSource(lta) : createSampleRouteSource(),
      routeListFormat(lta ? 'lta' : 'sample'),
      listTools,
    );
  return createRouteLoader(createList, directory, firstTimes.drawn);
}
