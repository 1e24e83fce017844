import type { ListFormat } from '@/core/paged-list/definition';
import {
  callCountOf,
  isPackedRoute,
  packRoutes,
  type PackedRoute,
} from '../domain/packed-route';
import type { RouteList } from '../domain/route-loader';
import type { RouteRow } from '../domain/route-source';

/** About 130 KB, which is read in a fraction of a frame. */
const ROUTES_PER_CHUNK = 200;

/** Each source has its own key, so a live build cannot read the sample's list. */
export const routeListFormat = (
  source: 'lta' | 'sample',
): ListFormat<RouteRow, RouteList> => ({
  key: `routes.${source}`,

  *pack(rows) {
    const routes = yield* packRoutes(rows);
    const chunks: PackedRoute[][] = [];
    while (routes.length > 0) chunks.push(routes.splice(0, ROUTES_PER_CHUNK));
    return chunks;
  },

  *unpack(chunks, rowCount) {
    const routes: PackedRoute[] = [];
    let callCount = 0;
    for (const chunk of chunks) {
      if (!Array.isArray(chunk)) return null;
      for (const route of chunk as unknown[]) {
        if (!isPackedRoute(route)) return null;
        routes.push(route);
        callCount += callCountOf(route);
        yield;
      }
    }
    return callCount > 0 && callCount === rowCount ? { routes } : null;
  },
});
