// The real source, and the browser's proxy, over HTTP on loopback.
import {
  createFakeFeed,
  FAKE_KEY,
  serveFakeFeed,
} from '../../../../scripts/fake-feed/fake-feed';
import { feedProxy } from '../../../../scripts/server/feed-proxy';
import { listen } from '../../../../scripts/server/listen';
import { createLtaSource } from './lta-source';

const servers = [];
beforeEach(() => Object.assign(globalThis, globalThis.nodeNetworking));
afterEach(() => servers.splice(0).forEach((server) => server.close()));

async function serve(fault = null) {
  const server = await serveFakeFeed(
    Object.assign(createFakeFeed(), { fault }),
  );
  servers.push(server);
  return { baseUrl: server.url, key: FAKE_KEY };
}

test('it reads stops and arrivals', async () => {
  const source = createLtaSource(await serve());
  expect((await source.getStops({ skip: 60 })).value.rowCount).toBe(7);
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
  const source = createLtaSource(await serve(fault));
  expect(await source.getArrivals('01012')).toEqual({ ok: false, cause });
  expect(await source.getStops({ skip: 0 })).toEqual({ ok: false, cause });
});

test('silence times out, before the reply or within its body', async () => {
  const ask = async (fault) =>
    createLtaSource(await serve(fault)).getArrivals('01012');
  const timeout = { ok: false, cause: 'timeout' };
  expect(await Promise.all([ask('hang'), ask('stall')])).toEqual([
    timeout,
    timeout,
  ]);
});

test('a redirect is not followed, so the key goes nowhere else', async () => {
  const { baseUrl } = await serve();
  const redirect = await listen(({ url }, response) =>
    response.writeHead(302, { location: baseUrl + url }).end(),
  );
  servers.push(redirect);
  const source = createLtaSource({ baseUrl: redirect.url, key: FAKE_KEY });
  expect(await source.getArrivals('01012')).toEqual({
    ok: false,
    cause: 'network',
  });
});

test('the proxy forwards only the feed, and drops an error body', async () => {
  const proxy = feedProxy({ feed: await serve('quota') });
  const server = await listen((request, response) =>
    proxy(request, response, () => response.writeHead(418).end()),
  );
  servers.push(server);
  const reply = await fetch(`${server.url}/feed/BusStops?$skip=0`);
  expect([reply.status, await reply.text()]).toEqual([500, '']);
  expect((await fetch(`${server.url}/feed/TaxiStands`)).status).toBe(418);
});
