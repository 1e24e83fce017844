// The real source over HTTP on loopback.
import { createStorage } from '@/core/storage';
import { DAY, MINUTE } from '@/core/time';
import {
  createFakeFeed,
  FAKE_KEY,
  FAULTS,
  serveFakeFeed,
} from '../../../../scripts/fake-feed/fake-feed';
import { madeUpStops } from '../../../../scripts/fake-feed/made-up-stops';
import { listen } from '../../../../scripts/server/listen';
import { phoneStorage } from '../../../../test/support/phone';
import { newTools } from '../../../../test/support/stores';
import { createStopDirectory } from '../domain/stop-directory';
import { createLtaClient } from './lta-client';
import { createLtaSource } from './lta-source';
import { stopListFormat } from './stop-list-format';

const servers = [];
let tools;
beforeEach(() => {
  Object.assign(globalThis, globalThis.nodeNetworking);
  tools = newTools();
});
afterEach(() => servers.splice(0).forEach((server) => server.close()));

function sourceAt(server) {
  servers.push(server);
  const settings = { baseUrl: server.url, key: FAKE_KEY };
  return createLtaSource(createLtaClient(settings, tools.clock));
}

const serve = async (settings = {}) =>
  sourceAt(await serveFakeFeed(Object.assign(createFakeFeed(), settings)));

test('it reads stops and arrivals', async () => {
  const source = await serve();
  expect((await source.getStops({ skip: 60 })).value.rowCount).toBe(8);
  expect((await source.getArrivals('01012')).value).toHaveLength(5);
});

test.each([
  [401, 'rejected'],
  [403, 'rejected'],
  [404, 'server'],
  [429, 'server'],
  [503, 'server'],
  ['quota', 'server'],
  ['no-body', 'unreadable'],
  ['cut-short', 'unreadable'],
  ['wifi-login', 'unreadable'],
])('the fault %s is the failure %s', async (fault, cause) => {
  const source = await serve({ fault });
  expect(await source.getArrivals('01012')).toEqual({ ok: false, cause });
  expect(await source.getStops({ skip: 0 })).toEqual({ ok: false, cause });
});

test('silence times out, before the reply or within its body', async () => {
  const ask = async (fault) => (await serve({ fault })).getArrivals('01012');
  const timeout = { ok: false, cause: 'timeout' };
  expect(await Promise.all([ask('hang'), ask('stall')])).toEqual([
    timeout,
    timeout,
  ]);
});

test('a redirect is not followed, so the key goes nowhere else', async () => {
  const feed = createFakeFeed();
  const target = await serveFakeFeed(feed);
  servers.push(target);
  const source = sourceAt(
    await listen(({ url }, response) =>
      response.writeHead(302, { location: target.url + url }).end(),
    ),
  );
  expect(await source.getArrivals('01012')).toEqual({
    ok: false,
    cause: 'network',
  });
  expect(feed.requests).toEqual([]);
});

test('a body too long to parse in time is refused', async () => {
  const body = JSON.stringify({ Services: [], padding: 'x'.repeat(8e6) });
  const source = await serve({ intercept: () => [200, body] });
  expect(await source.getArrivals('01012')).toEqual({
    ok: false,
    cause: 'too-large',
  });
});

describe('the feed’s time', () => {
  const dated = (offset) => new Date(Date.now() + offset).toUTCString();

  async function minutesAhead(settings) {
    await (await serve(settings)).getArrivals('01012');
    return Math.round((tools.clock.now() - Date.now()) / MINUTE) || 0;
  }

  test.each([
    ['Date', 1440, () => ({ date: dated(DAY) })],
    ['Date plus Age', -3, () => ({ date: dated(-5 * MINUTE), age: '120' })],
    ['a junk Age', -3, () => ({ date: dated(-3 * MINUTE), age: '-1e3' })],
    ['a junk Date', 0, () => ({ date: '0' })],
    ['no header', 0, () => ({})],
  ])('with %s is %d minutes ahead', async (_, minutes, headers) => {
    expect(await minutesAhead({ headers })).toBe(minutes);
  });

  test.each(['wifi-login', 503])(
    'is not taken from a %s page',
    async (fault) => {
      expect(await minutesAhead({ fault, now: () => Date.now() + DAY })).toBe(
        0,
      );
    },
  );
});

test('the whole list gets through a rate limit, a refusal and an empty page', async () => {
  const faults = new Map([
    ['1000', [200, '{"value":[]}']],
    ['2499', FAULTS[429]],
  ]);
  const source = await serve({
    stops: madeUpStops(5200),
    callsPerSecond: 4,
    intercept({ searchParams }) {
      const fault = faults.get(searchParams.get('$skip'));
      faults.delete(searchParams.get('$skip'));
      return fault;
    },
  });
  const directory = createStopDirectory(
    source,
    stopListFormat('lta'),
    { ...tools, storage: createStorage(phoneStorage) },
    Promise.resolve(),
  );
  await directory.whenReady;
  expect(directory.store.getState().stops).toHaveLength(5200);
  expect(faults.size).toBe(0);
});
