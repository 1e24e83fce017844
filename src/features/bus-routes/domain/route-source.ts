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

export interface RoutePage {
  rows: RouteRow[];
  /** The rows received, bad ones too, which is what paging goes by. */
  rowCount: number;
}

/** Where the routes come from. An empty page is the end of the list. */
export interface RouteSource {
  getRoutes(page: { skip: number }): Promise<Result<RoutePage>>;
}
