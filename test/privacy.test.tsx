// The promise, on the phone path. e2e/privacy.spec.ts checks it in a browser.
import { FAKE_KEY } from '../scripts/fake-feed/fake-feed';
import {
  calls,
  launch,
  open,
  relaunch,
  screen,
  tap,
  tapTab,
  type,
} from './support/launch';
import { phone } from './support/phone';
import { perform } from './support/saved-gestures';
import { savedStation, savedStop } from './support/saved-items';

const FEED_URL =
  /^https:\/\/datamall2\.mytransport\.sg\/ltaodataservice\/(BusStops\?\$skip=\d+|v3\/BusArrival\?BusStopCode=\d{5})$/;
const mapUrls = () =>
  JSON.stringify(screen.getByTestId('native-map').props.mapStyle).match(
    /\w+:\/\/[^"]+/g,
  );

async function useEveryScreen() {
  await launch('/', { saved: [savedStop('01012'), savedStation('JUR')] });
  await tapTab('Search');
  await type('search-field', 'bugis cube');
  await tap(screen.getByTestId('search-result-01039'));
  await tap(screen.getByTestId('save-toggle'));
  await open('/saved');
  await perform('01012', 'rename');
  await type('label-field', 'Clinic');
  await tap('Save label');
  for (const path of ['/alerts', '/line/EWL', '/station/JUR', '/privacy'])
    await open(path);
}

test('only stop codes and page offsets are sent, and only to LTA', async () => {
  await useEveryScreen();
  expect(calls.length).toBeGreaterThan(5);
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

test('no position or arrival is stored, and erasing leaves nothing of the user', async () => {
  await useEveryScreen();
  const personal = () =>
    [...phone.storage].filter(([key]) => !key.startsWith('stops.lta'));
  expect(
    personal()
      .map(([key]) => key)
      .sort(),
  ).toEqual(['last-tab', 'recent-queries', 'saved']);
  expect(personal().join()).not.toMatch(/1\.29|103\.8|SEA|Arrival/);

  await tap('Erase all data');
  await tap('Cancel');
  expect(personal()).toHaveLength(3);
  await tap('Erase all data');
  await tap('Erase');
  expect(personal()).toEqual([]);
  expect(phone.tileCacheClears).toBe(1);
  await open('/saved');
  expect(
    screen.getByText('Save a stop or station from its page.'),
  ).toBeVisible();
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
  await tap('Erase all data');
  await tap('Erase');
  await relaunch();
  expect(mapUrls()).toEqual([bundled]);
});
