import { fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  calls,
  feed,
  idsOf,
  launch,
  pathname,
  moveTo,
  pullToRefresh,
  rows,
  SAMPLE,
  screen,
  setAppState,
  setOnline,
  tap,
  tapTab,
  wait,
} from './support/launch';
import { BUGIS, phone } from './support/phone';

const north = (metres) => ({
  ...BUGIS,
  latitude: BUGIS.latitude + metres / 111_195,
});
const nearest = () => idsOf('stop-card-')[0];
const says = (text) => expect(screen.getAllByText(text)[0]).toBeVisible();

test('it asks only for cards in view, and not from a hidden tab or the background', async () => {
  await launch();
  const inView = feed.askedStops().length;
  expect(inView).toBeLessThanOrEqual(7);

  await tapTab('Alerts');
  await wait(60_000);
  await setAppState('background');
  await tapTab('Nearby');
  expect(feed.askedStops()).toHaveLength(inView);
  await setAppState('active');
  expect(feed.askedStops()).toHaveLength(inView * 2);
});

test('it re-sorts past 100 m, and on a pull', async () => {
  await launch();
  await moveTo(north(95));
  expect(rows(/^stop-card-/)[0]).toHaveTextContent(/Rd0 m/);
  await moveTo(north(300));
  expect(nearest()).not.toBe('01039');
  phone.position = BUGIS;
  await pullToRefresh('nearby-list');
  expect(nearest()).toBe('01039');
  await moveTo(north(30_000));
  says('No bus stops within 1 km.');
});

test('permission is asked for on a tap, and can be withdrawn while open', async () => {
  phone.permission = {
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  };
  await launch();
  await tap('Allow location');
  expect(nearest()).toBe('01039');

  await setAppState('background');
  expect(phone.positionListeners.size).toBe(0);
  phone.permission = { status: 'denied', granted: false, canAskAgain: false };
  await setAppState('active');
  expect(nearest()).toBeUndefined();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  [{ isLocationOn: false }, 'Location is switched off'],
  [{ position: null }, 'No location fix yet'],
  [{ position: null, lastKnownPosition: BUGIS }, 'Showing where you last were'],
  [{ position: { ...BUGIS, accuracy: 2000 } }, 'Your location is approximate'],
])('%j says what is wrong', async (state, message) => {
  Object.assign(phone, state);
  await launch();
  await wait(10_000);
  says(message);
});

test('the list waits for neither a slow fix nor a broken map', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.assign(phone, {
    position: null,
    lastKnownPosition: BUGIS,
    isMapBroken: true,
  });
  await launch();
  await wait(1000);
  logged.mockRestore();
  expect(nearest()).toBe('01039');
  says('The map is not available.');
});

test('the map opens full height, and a pin opens its board', async () => {
  await launch();
  const press = async (lngLat) => {
    await wait(1000);
    fireEvent(screen.getByTestId('native-map'), 'press', {
      nativeEvent: { lngLat },
    });
    await wait();
  };
  await press([103.9, 1.4]);
  expect(screen.getByTestId('map-full')).toBeVisible();
  await press([BUGIS.longitude, BUGIS.latitude]);
  expect(pathname()).toBe('/stop/01039');
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('offline at first launch, the stop list loads by itself later', async () => {
  phone.isOnline = false;
  await launch();
  says('Connect to the internet to load bus stops.');
  feed.fault = 503;
  await setOnline(true);
  says('The stop list could not be loaded.');
  feed.fault = null;
  await tap('Try again');
  expect(nearest()).toBe('01039');
});

test('sample mode is labelled, works from anywhere and fails on demand', async () => {
  phone.position = { latitude: 51.5, longitude: 0, accuracy: 5 };
  await launch('/', { env: SAMPLE });
  await tap('Use sample location');
  expect(nearest()).toBe('01039');

  await tap('Sample data');
  await tap('Reject key');
  await tap(screen.getAllByText('Failing')[1]);
  await tap('Send a test message');
  says(/Live bus times unavailable right now/);
  says('Test message 1');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
  expect(calls).toEqual([]);
});

test('a position from long ago is flagged at once on return', async () => {
  await launch();
  await setAppState('background');
  jest.setSystemTime(Date.now() + 600_000);
  phone.position = null;
  await setAppState('active');
  says('Showing where you last were');
});
