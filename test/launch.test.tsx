// The launch sequence: what is asked before any screen, and what waits for times.
import { Linking } from 'react-native';
import { launch as runLaunch } from '../src/shell/launch';
import {
  app,
  emit,
  feed,
  launch,
  pathname,
  relaunch,
  rows,
  screen,
  startServices,
  tapTab,
  wait,
} from './support/launch';
import { phone, phoneStorage } from './support/phone';
import { FIFTY_SAVED, savedStation } from './support/saved-items';

const SAVED_CODES = FIFTY_SAVED.map(({ refId }) => refId);
const isLaunchOver = () => app.core.firstTimes.store.getState();

/** An app that has been used before, so that it holds the stop list. */
async function install(lastTab, saved = FIFTY_SAVED) {
  await launch('/search', { saved });
  await wait(3000);
  phone.storage.set('last-tab', JSON.stringify(lastTab));
}

test.each([
  ['/saved', 'sgcommute:///', '/saved', SAVED_CODES.slice(0, 4)],
  ['/', 'sgcommute:///', '/', ['01039', '01639', '01631', '01119']],
  ['/saved', 'sgcommute://stop/1012', '/stop/1012', ['01012']],
  [
    '/saved',
    'http://127.0.0.1:8081/stop/01013?a=b',
    '/stop/01013?a=b',
    ['01013'],
  ],
  ['/saved', 'sgcommute://alerts', '/alerts', []],
])(
  'last on %s and opened by %s, it asks for the times of %s with no screen built',
  async (lastTab, link, path, codes) => {
    await install(lastTab);
    screen.unmount();
    feed.requests = [];

    expect(await runLaunch(startServices(), link)).toBe(path);
    await jest.advanceTimersByTimeAsync(1000);
    expect(feed.askedStops()).toEqual(codes);
  },
);

test('the first screen joins the launch’s request', async () => {
  await install('/saved');
  feed.requests = [];
  await relaunch('/stop/01012');
  expect(feed.askedStops()).toEqual(['01012']);
  expect(rows('service-row')).toHaveLength(5);
});

test('on Saved, the stop list is not read until the first times are drawn', async () => {
  await install('/saved');
  const read = jest.spyOn(phoneStorage, 'getItem');
  const hasReadStops = () =>
    read.mock.calls.some(([key]) => key.startsWith('stops.'));
  feed.delayMs = 3000;
  await relaunch();
  expect(screen.getByTestId(`saved-item-${SAVED_CODES[0]}`)).toBeVisible();
  expect(hasReadStops()).toBe(false);

  await wait(2500);
  expect(screen.getAllByTestId('arrival-chip')[0]).toBeVisible();
  expect(hasReadStops()).toBe(true);
  read.mockRestore();
});

test.each([
  ['the feed fails', '/saved', () => (feed.fault = 503)],
  ['the phone is offline', '/saved', () => (phone.isOnline = false)],
  ['location is off', '/', () => (phone.isLocationOn = false)],
  [
    'no stop is near',
    '/',
    () => (phone.position = { latitude: 51, longitude: 0, accuracy: 5 }),
  ],
  ['the screen has no times', '/alerts', () => {}],
])('launch also ends when %s', async (_, lastTab, arrange) => {
  await install(lastTab);
  arrange();
  await relaunch();
  expect(isLaunchOver()).toBe(true);
});

test('launch ends when only stations are saved', async () => {
  await install('/saved', [savedStation('JUR')]);
  await relaunch();
  expect(isLaunchOver()).toBe(true);
});

test('launch ends when the user leaves a screen that is still waiting', async () => {
  await install('/saved');
  feed.fault = 'hang';
  await relaunch();
  expect(isLaunchOver()).toBe(false);
  await tapTab('Alerts');
  expect(isLaunchOver()).toBe(true);
});

test('a link opens its page from cold, and while the app runs', async () => {
  await launch('/station/JUR');
  expect(screen.getByRole('heading', { name: 'Jurong East' })).toBeVisible();

  const listeners = Linking.addEventListener.mock.calls
    .slice(-1)
    .map(([, listener]) => listener);
  await emit(listeners, { url: 'sgcommute://stop/01012' });
  expect(pathname()).toBe('/stop/01012');
  expect(rows('service-row')).toHaveLength(5);
});
