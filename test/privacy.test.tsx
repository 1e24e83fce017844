// The promise, on the phone path. e2e/privacy.spec.ts checks it in a browser.
import { OfflineManager } from '@maplibre/maplibre-react-native';
import { FAKE_KEY } from '../scripts/fake-feed/fake-feed';
import { sampleRoutes } from '../scripts/fake-feed/made-up-routes';
import {
  calls,
  feed,
  launch,
  LIVE,
  open,
  relaunch,
  screen,
  tap,
  tapTab,
  textOf,
  type,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { perform } from './support/saved-gestures';
import { savedStation, savedStop } from './support/saved-items';

const FEED_URL =
  /^https:\/\/datamall2\.mytransport\.sg\/ltaodataservice\/(Bus(Stops|Routes)\?\$skip=\d+|v3\/BusArrival\?BusStopCode=\d{5})$/;
const mapUrls = () =>
  JSON.stringify(screen.getByTestId('native-map').props.mapStyle).match(
    /\w+:\/\/[^"]+/g,
  );

const PUBLIC_LIST = /^(stops|routes)\.lta/;

async function erase() {
  await tap('Erase all data');
  await tap('Erase');
}

async function useEveryScreen() {
  feed.routes = sampleRoutes();
  await launch('/', { saved: [savedStop('01012'), savedStation('JUR')] });
  await tapTab('Search');
  await type('search-field', 'bugis cube');
  await tap(screen.getByTestId('search-result-01039'));
  await tap(screen.getByTestId('save-toggle'));
  await open('/saved');
  await perform('01012', 'rename');
  await type('label-field', 'Clinic');
  await tap('Done');
  for (const path of [
    '/bus/12?stop=01012',
    '/alerts',
    '/line/EWL',
    '/station/JUR',
    '/transfer',
    '/privacy',
  ]) {
    await open(path);
  }
}

test('only stop codes and page offsets are sent, and only to LTA', async () => {
  await useEveryScreen();
  const paths = new Set(calls.map(({ url }) => url.match(/(\w+)\?/)[1]));
  expect([...paths].sort()).toEqual(['BusArrival', 'BusRoutes', 'BusStops']);
  for (const { url, init } of calls) {
    expect(url).toMatch(FEED_URL);
    expect(init).toEqual({
      headers: { AccountKey: FAKE_KEY, 'Cache-Control': 'no-store' },
      credentials: 'omit',
      redirect: 'error',
      signal: expect.anything(),
    });
  }
});

test('no position or arrival is stored, and erasing leaves nothing', async () => {
  await useEveryScreen();
  const personal = () =>
    [...phone.storage].filter(([key]) => !PUBLIC_LIST.test(key));
  expect(
    personal()
      .map(([key]) => key)
      .sort(),
  ).toEqual(['last-tab', 'recent-queries', 'saved']);
  expect(personal().join()).not.toMatch(/1\.29|103\.8|SEA|Arrival/);

  await tap('Erase all data');
  await tap('Cancel');
  expect(personal()).toHaveLength(3);
  expect([...phone.storage.keys()]).toEqual(
    expect.arrayContaining(['stops.lta', 'routes.lta']),
  );
  // A healthy feed would bring the public lists straight back.
  feed.fault = 503;
  await erase();
  expect([...phone.storage.keys()]).toEqual([]);
  expect(screen.getByText('All data erased')).toBeVisible();
  await open('/saved');
  expect(
    screen.getByText('Save a stop or station from its page.'),
  ).toBeVisible();
});

test('erasing clears the tile cache, and says so if it could not', async () => {
  await launch('/privacy', { saved: [savedStop('01012')] });
  jest
    .spyOn(OfflineManager, 'clearAmbientCache')
    .mockRejectedValueOnce(new Error('The cache is locked'));
  await erase();
  expect(screen.getByText(/^Not everything could be erased/)).toBeVisible();
  expect(phone.storage.has('saved')).toBe(false);
  expect(phone.tileCacheClears).toBe(0);

  await erase();
  expect(screen.getByText('All data erased')).toBeVisible();
  expect(phone.tileCacheClears).toBe(1);
});

test('a route list that was on its way during an erase is not stored', async () => {
  feed.routes = sampleRoutes();
  feed.pageSize = 20;
  feed.delayMs = 2000;
  await launch('/search');
  await open('/privacy');
  await wait(12_000);
  expect(calls.at(-1).url).toContain('BusRoutes');
  expect(phone.storage.has('routes.lta')).toBe(false);
  // Only the new app, which starts again from the stops, meets this fault.
  feed.intercept = ({ pathname }) =>
    pathname.endsWith('Stops') ? [503, ''] : undefined;
  await erase();
  calls.length = 0;
  await wait(60_000);
  expect(calls.filter(({ url }) => url.includes('BusRoutes'))).toEqual([]);
  expect([...phone.storage.keys()]).toEqual([]);
});

test('the page covers the route list and a new phone, and the map only if it is online', async () => {
  async function readPage(env) {
    await launch('/privacy', { env });
    await tap('Erase all data');
    const words = screen
      .getAllByText(/./, { includeHiddenElements: true })
      .map(textOf)
      .join(' ');
    screen.unmount();
    return words;
  }
  const online = await readPage(LIVE);
  const bundled = await readPage({ ...LIVE, MAP_TILES_URL: 'off' });
  for (const words of [online, bundled]) {
    expect(words).toMatch(
      /lists of bus stops and routes.*no cloud backup.*Android 12/,
    );
    expect(words).toContain('This cannot be undone');
  }
  expect(online).toMatch(
    /map switch.*map tiles go to OpenStreetMap.*Online map/,
  );
  expect(bundled).not.toMatch(/tile|switch|online map/i);
});

test('the map names one host, and none once switched off, even after erasing', async () => {
  const bundled = 'pmtiles://file:///singapore.pmtiles';
  await launch();
  expect(mapUrls()).toEqual([
    bundled,
    'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  ]);
  expect(phone.mapHeaders).toEqual({ 'User-Agent': 'app/1.2.3' });

  await tap(screen.getByLabelText('Privacy and credits'));
  await tap(screen.getByText('Online map', { includeHiddenElements: true }));
  await erase();
  await relaunch();
  expect(mapUrls()).toEqual([bundled]);
});
