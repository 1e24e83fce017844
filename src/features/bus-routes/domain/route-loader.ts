import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import type { ListFormat } from '@/core/paged-list/definition';
import {
  createPagedList,
  type ListState,
  type ListTools,
  type PagedList,
} from '@/core/paged-list/paged-list';
import { runInSlices } from '@/core/slices';
import type {
  RouteServices,
  RoutesState,
} from '@/features/bus/domain/route-guide';
import type { StopDirectory } from '@/features/bus/domain/stop-directory';
import { buildGuide } from './guide';
import type { PackedRoute } from './packed-route';
import type { RouteRow, RouteSource } from './route-source';

/** More than twice today's list, and as many as fit in 1.2 MB. */
const MAX_ROWS = 60_000;

export interface RouteList {
  routes: PackedRoute[];
}

export const createRouteList = (
  source: RouteSource,
  format: ListFormat<RouteRow, RouteList>,
  tools: ListTools,
): PagedList<RouteList> =>
  createPagedList(
    {
      ...format,
      getPage: (skip) => source.getRoutes({ skip }),
      keyOf: ({ serviceNo, direction, sequence, stopCode }) =>
        `${serviceNo} ${direction} ${sequence} ${stopCode}`,
      maxRows: MAX_ROWS,
    },
    tools,
  );

/** Why there is no guide yet, going by the list that it is waiting for. */
const waitingFor = (list: ListState<object>): RoutesState =>
  list.status === 'failed'
    ? { status: 'failed', cause: list.cause }
    : { status: 'loading', isDownloading: list.status === 'downloading' };

/**
 * Loads the routes after launch and after the stops, and builds a new guide
 * whenever either list changes. Until then it does not even create the list.
 */
export function createRouteLoader(
  createList: () => PagedList<RouteList>,
  directory: StopDirectory,
  launched: Promise<void>,
): RouteServices {
  const store = createStore<RoutesState>(() =>
    waitingFor({ status: 'opening' }),
  );
  let list: PagedList<RouteList> | undefined;
  let loading: Promise<void> | undefined;

  function showWait(state: RoutesState): void {
    const shown = store.getState();
    // Each page changes the list's state, which must not redraw every screen.
    if (shown.status !== 'ready' && !isEqual(shown, state)) {
      store.setState(state, true);
    }
  }

  async function update(): Promise<void> {
    const stops = directory.store.getState();
    const routes = list?.store.getState() ?? { status: 'opening' };
    if (stops.status !== 'ready') return showWait(waitingFor(stops));
    if (routes.status !== 'ready') return showWait(waitingFor(routes));

    const guide = await runInSlices(buildGuide(routes.routes, stops.byCode));
    const isCurrent =
      stops === directory.store.getState() && routes === list?.store.getState();
    if (isCurrent) store.setState({ status: 'ready', guide }, true);
  }

  async function load(): Promise<void> {
    await launched;
    directory.store.subscribe(update);
    await update();
    await directory.whenReady;

    list = createList();
    list.store.subscribe(update);
    await list.open();
    await list.sync();
  }

  return {
    store,
    open: () => void (loading ??= load()),
    retry: () => void (list ?? directory).sync(),
  };
}
