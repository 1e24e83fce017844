import { setTimeout as sleep } from 'node:timers/promises';
import { getJson } from '../../src/core/http';
import type { Page } from '../../src/core/paged-list/definition';
import { startDownload } from '../../src/core/paged-list/download';
import { success, type FailureCause, type Result } from '../../src/core/result';
import { common } from '../../src/core/strings/common';
import { grouped, plural } from '../../src/core/strings/format';
import { SECOND } from '../../src/core/time';
import { parseRoutesPage } from '../../src/features/bus-routes/data/lta-routes';
import type { FeedSettings } from '../../src/features/bus/data/lta-client';
import {
  parseArrivals,
  parseStopsPage,
} from '../../src/features/bus/data/lta-replies';

/** An ordinary stop, the busiest, and one with loops in both directions. */
const STOPS = ['01012', '03129', '66271'];
const TRIES = 4;
const MAX_ROWS = 100_000;

/** A line never holds any of a reply's text, which can echo the key. */
export interface Finding {
  isGood: boolean;
  line: string;
}

/** Calls one endpoint at a gentle pace, and words what came of it. */
function createProbe(
  name: string,
  { baseUrl, key = '' }: FeedSettings,
  gapMs: number,
) {
  let date = '';
  let refusals = 0;
  return {
    async get(query: string): Promise<Result<unknown>> {
      for (let tries = 1; ; tries++) {
        await sleep(gapMs * tries);
        const reply = await getJson(`${baseUrl}/${name}?${query}`, {
          AccountKey: key,
        });
        if (reply.ok) {
          date = describeDate(reply.value.serverTime);
          return success(reply.value.body);
        }
        if (reply.cause !== 'server' || tries === TRIES) return reply;
        refusals += 1;
      }
    },
    passed: (subject: string, sent: number, kept: number): Finding => ({
      isGood: true,
      line:
        `${name}${subject}: ${plural(sent, 'row')}, ${grouped(sent - kept)} dropped. ${date}.` +
        (refusals > 0
          ? ` ${plural(refusals, 'refused call')} tried again.`
          : ''),
    }),
    failed: (subject: string, cause: FailureCause): Finding => ({
      isGood: false,
      line: `${name}${subject}: ${common.causes[cause]}`,
    }),
  };
}

type Probe = ReturnType<typeof createProbe>;

function describeDate(serverTime: number | null): string {
  if (serverTime === null) return 'No Date header that the app can read';
  const seconds = Math.round((serverTime - Date.now()) / SECOND);
  return `Date: ${new Date(serverTime).toUTCString()} (${seconds} s from this computer's clock)`;
}

/** Pages as the app does, so that its way of confirming the end is tried too. */
async function checkList(
  probe: Probe,
  parse: (body: unknown) => Result<Page<unknown>>,
): Promise<Finding> {
  let sent = 0;
  const download = startDownload({
    async getPage(skip) {
      const body = await probe.get(`$skip=${skip}`);
      const page = body.ok ? parse(body.value) : body;
      if (page.ok) sent = skip + page.value.rowCount;
      return page;
    },
    keyOf: (row) => JSON.stringify(row),
    maxRows: MAX_ROWS,
  });
  for (let kept = 0; ;) {
    const step = await download.step(false);
    if (step.kind === 'whole') return probe.passed('', sent, step.rows.length);
    if (step.kind !== 'advanced') {
      return probe.failed(` after ${plural(kept, 'row')}`, step.cause);
    }
    kept = step.rowCount;
  }
}

async function checkArrivals(probe: Probe, code: string): Promise<Finding> {
  const subject = ` at ${code}`;
  const body = await probe.get(`BusStopCode=${code}`);
  if (!body.ok) return probe.failed(subject, body.cause);
  const services = parseArrivals(body.value, code);
  if (!services.ok) return probe.failed(subject, services.cause);

  const sent = (body.value as { Services: unknown[] }).Services.length;
  const { line } = probe.passed(subject, sent, services.value.length);
  // A time in a new format costs no row, and would otherwise go unnoticed.
  const buses = services.value.flatMap(({ nextBuses }) => nextBuses);
  const timed = buses.filter((bus) => bus.estimatedArrival !== null).length;
  return {
    isGood: timed > 0 || buses.length === 0,
    line: `${line} Times read: ${timed} of ${buses.length}.`,
  };
}

function parseStops(body: unknown): Result<Page<unknown>> {
  const page = parseStopsPage(body);
  return page.ok ? success({ ...page.value, rows: page.value.stops }) : page;
}

/** Gives a finding for each stop's arrivals and for each list, as they come. */
export async function* checkFeed(
  feed: FeedSettings,
  gapMs: number,
): AsyncGenerator<Finding> {
  const probe = (name: string): Probe => createProbe(name, feed, gapMs);
  for (const code of STOPS) yield checkArrivals(probe('v3/BusArrival'), code);
  yield checkList(probe('BusStops'), parseStops);
  yield checkList(probe('BusRoutes'), parseRoutesPage);
}
