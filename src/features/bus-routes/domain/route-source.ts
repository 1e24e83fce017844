import type { Page } from '@/core/paged-list/definition';
import type { Result } from '@/core/result';
import type { Hours } from '@/features/bus/domain/service-hours';

/** One call of a service at a stop. */
export interface RouteRow {
  serviceNo: string;
  operator: string;
  direction: number;
  /** Rises along the route, with gaps. */
  sequence: number;
  stopCode: string;
  /** From the first stop, by road. */
  km: number | null;
  hours: Hours;
}

/** Where the routes come from. An empty page is the end of the list. */
export interface RouteSource {
  getRoutes(page: { skip: number }): Promise<Result<Page<RouteRow>>>;
}
