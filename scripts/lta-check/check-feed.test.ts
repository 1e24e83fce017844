// The command, against a stand-in on loopback.
import { execFile } from 'node:child_process';
import {
  createFakeFeed,
  FAKE_KEY,
  FAULTS,
  serveFakeFeed,
} from '../fake-feed/fake-feed';
import { madeUpStops } from '../fake-feed/made-up-stops';
import { wireRoute } from '../fake-feed/made-up-routes';
import { wireBus, wireService } from '../fake-feed/wire';

async function check(feed, key = FAKE_KEY) {
  const lta = await serveFakeFeed(feed);
  const env = {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    LTA_ACCOUNT_KEY: key,
    LTA_BASE_URL: lta.url,
  };
  const result = await new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/check-lta.ts'],
      { env },
      (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    ),
  );
  lta.close();
  expect(result.output).not.toContain(FAKE_KEY);
  return result;
}

test('reports rows, rows dropped and the Date header of each endpoint', async () => {
  const feed = createFakeFeed([...madeUpStops(600), { BusStopCode: 'none' }]);
  feed.now = () => Date.parse('2030-01-01T00:00:00Z');
  feed.routes = wireRoute('12', ['01012', 'bad', '01039']);
  feed.services['01012'] = [wireService('12', wireBus(feed.now())), {}];
  const refusals = [FAULTS.quota];
  feed.intercept = (url) =>
    url.search.endsWith('=500') ? refusals.pop() : undefined;

  const { status, output } = await check(feed);
  const date = 'Date: Tue, 01 Jan 2030 00:00:00 GMT';
  expect(output).toContain('Live data from http://127.0.0.1:');
  expect(output).toContain(
    `ok   v3/BusArrival at 01012: 2 rows, 1 dropped. ${date}`,
  );
  expect(output).toContain(`ok   BusStops: 601 rows, 1 dropped. ${date}`);
  expect(output).toContain('1 refused call tried again');
  expect(output).toContain(`ok   BusRoutes: 3 rows, 1 dropped. ${date}`);
  expect(status).toBe(0);
});

test('fails on what the app could not use, and says when there is no Date', async () => {
  const feed = createFakeFeed();
  feed.sendsDate = false;
  feed.services['01012'] = [
    wireService('12', wireBus(0, { EstimatedArrival: '8 am' })),
  ];
  feed.intercept = (url) =>
    url.pathname === '/BusRoutes' ? FAULTS.quota : undefined;

  const { status, output } = await check(feed);
  expect(output).toMatch(
    /FAIL v3\/BusArrival at 01012: .* Times read: 0 of 1\./,
  );
  expect(output).toMatch(/ok {3}BusStops: .* No Date header/);
  expect(output).toContain(
    'FAIL BusRoutes after 0 rows: The service is having trouble.',
  );
  expect(status).toBe(1);
});

test('says so when the key is wrong, and calls nothing with no key', async () => {
  expect(await check(createFakeFeed(), 'wrong')).toEqual({
    status: 1,
    output: expect.stringContaining('refused this app’s key'),
  });
  const feed = createFakeFeed();
  expect(await check(feed, '')).toEqual({
    status: 1,
    output: expect.stringContaining('LTA_ACCOUNT_KEY is not set'),
  });
  expect(feed.requests).toEqual([]);
});
