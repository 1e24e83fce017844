import type { ListFormat } from '@/core/paged-list/definition';
import {
  createPagedList,
  type ListTools,
  type PagedList,
} from '@/core/paged-list/paged-list';
import { success } from '@/core/result';
import type { BusDataSource } from './bus-data-source';
import type { BusStop } from './bus-stop';

/** More than ten times today's list. */
export const MAX_STOPS = 60_000;

export interface StopList {
  stops: BusStop[];
  byCode: ReadonlyMap<string, BusStop>;
}

/** Here `open` also downloads a missing list, and `sync` tries that again at once. */
export type StopDirectory = PagedList<StopList>;

/** Until `launched`, nothing is read unless asked for, and nothing is refreshed. */
export function createStopDirectory(
  source: BusDataSource,
  format: ListFormat<BusStop, StopList>,
  tools: ListTools,
  launched: Promise<void>,
): StopDirectory {
  const list = createPagedList<BusStop, StopList>(
    {
      ...format,
      async getPage(skip) {
        const page = await source.getStops({ skip });
        if (!page.ok) return page;
        const { stops, rowCount } = page.value;
        return success({ rows: stops, rowCount });
      },
      keyOf: (stop) => stop.code,
      maxRows: MAX_STOPS,
      isUrgent: true,
    },
    tools,
  );
  let opening: Promise<void> | undefined;

  async function downloadIfMissing(): Promise<void> {
    await list.open();
    if (list.store.getState().status !== 'ready') await list.sync();
  }
  const open = (): Promise<void> => (opening ??= downloadIfMissing());

  void launched.then(async () => {
    await open();
    await list.whenReady;
    await list.sync();
  });
  return { ...list, open, sync: downloadIfMissing };
}
