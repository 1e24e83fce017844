import { createServiceContext } from '@/core/service-context';

export interface RouteServices {
  isSample: boolean;
}

export const [RoutesContext, useRoutes] =
  createServiceContext<RouteServices>('Routes');
