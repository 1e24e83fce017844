// The permission dialogs, and every way of having no good position.
import { Linking, Platform } from 'react-native';
import {
  emit,
  idsOf,
  launch,
  pathname,
  screen,
  setAppState,
  tap,
  wait,
} from './support/launch';
import { BUGIS, phone } from './support/phone';

const onAndroid = Platform.OS === 'android' ? test : () => {};
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { ...REFUSED, canAskAgain: false };
const LOST = 'Showing where you last were';

const nearest = () => idsOf('stop-card-')[0];
const says = (text) => expect(screen.getByText(text)).toBeVisible();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();

test('the dialog waits for Continue, and permission can be withdrawn while open', async () => {
  phone.permission = UNASKED;
  await launch();
  expect(phone.permissionRequests).toBe(0);
  lacks(/allow/i);
  await tap('Continue');
  expect(phone.permissionRequests).toBe(1);
  expect(nearest()).toBe('01039');

  await setAppState('background');
  expect(phone.positionListeners.size).toBe(0);
  phone.permission = DENIED;
  await setAppState('active');
  expect(nearest()).toBeUndefined();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a refusal is asked about again only where the system would show a dialog', async () => {
  Object.assign(phone, { permission: UNASKED, permissionAnswer: REFUSED });
  await launch();
  await tap('Continue');
  says('Location permission is off');
  if (Platform.OS === 'android') {
    phone.permissionAnswer = DENIED;
    await tap('Continue');
  }
  lacks('Continue');
  says('Open settings');
  says('Search instead');
});

onAndroid(
  'a dismissed dialog, which reads as "never", is shown once more',
  async () => {
    phone.permission = phone.permissionAnswer = DENIED;
    await launch();
    await tap('Continue');
    lacks('Continue');
    says('Open settings');
  },
);

onAndroid('the Location switch in Quick Settings is noticed', async () => {
  await launch();
  phone.isLocationOn = false;
  await emit(phone.focusListeners);
  says('Location is switched off');
  phone.isLocationOn = true;
  await emit(phone.focusListeners);
  expect(nearest()).toBe('01039');
});

onAndroid(
  'without Google Play services it says so, and offers Search',
  async () => {
    phone.hasPlayServices = false;
    await launch();
    says('This phone cannot give its location');
    await wait(75_000);
    says('This phone cannot give its location');
    lacks('Finding your location…');
    await tap('Search instead');
    expect(pathname()).toBe('/search');
  },
);

test.each([
  [{ isLocationOn: false }, 'Location is switched off'],
  [{ position: null }, 'No location fix yet'],
  [{ position: null, lastKnownPosition: BUGIS }, LOST],
  [{ position: { ...BUGIS, accuracy: 2000 } }, 'Your location is approximate'],
])('%j says what is wrong', async (state, message) => {
  Object.assign(phone, state);
  await launch();
  await wait(10_000);
  says(message);
});

test('a lost position is said with no tap, and unsaid when it is found', async () => {
  await launch();
  await wait(75_000);
  lacks(LOST);

  phone.position = null;
  await wait(40_000);
  says(LOST);
  expect(nearest()).toBe('01039');

  phone.position = BUGIS;
  await wait(30_000);
  lacks(LOST);
});

test('a position from long ago is flagged at once on return', async () => {
  await launch();
  await setAppState('background');
  jest.setSystemTime(Date.now() + 600_000);
  phone.position = null;
  await setAppState('active');
  says(LOST);
});
