import type { BusDataSource } from '../domain/bus-data-source';
import type { LtaClient } from './lta-client';
import { parseArrivals, parseStopsPage } from './lta-replies';

/** The real source: LTA DataMall. */
export function createLtaSource(get: LtaClient): BusDataSource {
  let dryRun: ReturnType<typeof setTimeout> | undefined;

  return {
    async getStops({ skip }) {
      const body = await get(`/BusStops?$skip=${skip}`);
      return body.ok ? parseStopsPage(body.value) : body;
    },
    async getArrivals(stopCode) {
      // Modules load on first use, so this loads zod while the feed is answering.
      dryRun ??= setTimeout(() => parseArrivals(null, stopCode));
      const body = await get(
        `/v3/BusArrival?BusStopCode=${encodeURIComponent(stopCode)}`,
      );
      return body.ok ? parseArrivals(body.value, stopCode) : body;
    },
  };
}
