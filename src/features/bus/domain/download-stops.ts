import { failure, success, type Result } from '@/core/result';
import type { BusDataSource, StopsPage } from './bus-data-source';
import type { BusStop } from './bus-stop';

/** More than ten times today's list. */
export const MAX_STOPS = 60_000;

const PAGES_AT_ONCE = 4;

/** So many pages in a row with nothing new mean that `$skip` is ignored. */
const MAX_BARREN_PAGES = 3;

/**
 * Downloads the whole stop list, or fails: a part is never returned.
 *
 * Fails as the source does, or with `incomplete` or `too-large`.
 */
export async function downloadStops(
  source: BusDataSource,
  onProgress: (stopCount: number) => void,
): Promise<Result<BusStop[]>> {
  const stops = new Map<string, BusStop>();
  const requested = new Map<number, Promise<Result<StopsPage>>>();
  const pageAt = (skip: number): Promise<Result<StopsPage>> => {
    const page = requested.get(skip) ?? source.getStops({ skip });
    requested.set(skip, page);
    return page;
  };
  let skip = 0;
  let previousRowCount = 0;
  let barrenPages = 0;

  for (;;) {
    const page = await pageAt(skip);
    if (!page.ok) return page;
    const { rowCount } = page.value;
    if (rowCount === 0) {
      return stops.size ? success([...stops.values()]) : failure('incomplete');
    }

    const sizeBefore = stops.size;
    for (const stop of page.value.stops) stops.set(stop.code, stop);
    barrenPages = stops.size === sizeBefore ? barrenPages + 1 : 0;
    if (barrenPages === MAX_BARREN_PAGES) return failure('incomplete');
    if (stops.size > MAX_STOPS) return failure('too-large');
    onProgress(stops.size);

    // While the page size holds, the next pages' offsets can be guessed.
    skip += rowCount;
    if (rowCount === previousRowCount) {
      for (let ahead = 0; ahead < PAGES_AT_ONCE; ahead++) {
        void pageAt(skip + ahead * rowCount);
      }
    }
    previousRowCount = rowCount;
  }
}
