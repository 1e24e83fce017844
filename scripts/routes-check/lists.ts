import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { WireRouteRow } from '../fake-feed/made-up-routes';
import type { StopRow } from '../fake-feed/made-up-stops';

const USAGE = `Usage: npm run routes:check -- --feed <loopback base URL> --key <key>
       npm run routes:check -- --stops <stops.json> --routes <routes.json>`;

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

/** LTA's rows as they were sent. */
export interface Lists {
  stopRows: StopRow[];
  routeRows: WireRouteRow[];
}

const rowsIn = <Row>(json: unknown): Row[] =>
  z.array(z.custom<Row>()).parse(Object(json).value ?? json);

async function download<Row>(url: string, key: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const response = await fetch(`${url}?$skip=${rows.length}`, {
      headers: { AccountKey: key },
      redirect: 'error',
    });
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    const page = rowsIn<Row>(await response.json());
    if (page.length === 0) return rows;
    rows.push(...page);
  }
}

/** Reads both lists from where the command line says. */
export async function readLists(): Promise<Lists> {
  const text = { type: 'string' } as const;
  const { feed, key, stops, routes } = parseArgs({
    options: { feed: text, key: text, stops: text, routes: text },
  }).values;

  if (stops && routes) {
    const read = <Row>(path: string): Row[] =>
      rowsIn(JSON.parse(readFileSync(path, 'utf8')));
    return { stopRows: read(stops), routeRows: read(routes) };
  }
  // Paging here is not paced, so it is no way to treat LTA's own host.
  if (!feed || !key || !LOOPBACK.includes(URL.parse(feed)?.hostname ?? '')) {
    throw new Error(USAGE);
  }
  return {
    stopRows: await download(`${feed}/BusStops`, key),
    routeRows: await download(`${feed}/BusRoutes`, key),
  };
}
