import { getJson } from '@/core/http';
import type { BusDataSource } from '../domain/bus-data-source';
import { parseArrivals, parseStopsPage } from './lta-replies';

export interface FeedSettings {
  baseUrl: string;
  /** Missing in a browser, where the local proxy adds it. */
  key?: string;
}

/** The real source: LTA DataMall. */
export function createLtaSource({ baseUrl, key }: FeedSettings): BusDataSource {
  const get = (path: string) =>
    getJson(baseUrl + path, key ? { AccountKey: key } : {});

  return {
    async getStops({ skip }) {
      const body = await get(`/BusStops?$skip=${skip}`);
      return body.ok ? parseStopsPage(body.value) : body;
    },
    async getArrivals(stopCode) {
      const body = await get(
        `/v3/BusArrival?BusStopCode=${encodeURIComponent(stopCode)}`,
      );
      return body.ok ? parseArrivals(body.value, stopCode) : body;
    },
  };
}
