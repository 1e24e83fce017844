// What only a phone does: its network events, its settings, its keyboard, Back.
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import {
  emit,
  idsOf,
  labelOf,
  launch,
  mountScreens,
  pathname,
  relaunch,
  rows,
  screen,
  tap,
  tapTab,
  wait,
} from './support/launch';
import { phone } from './support/phone';

const onAndroid = Platform.OS === 'android' ? test : () => {};
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

test('a late report of an old network’s loss does not leave it offline', async () => {
  await launch('/stop/01012');
  await emit(phone.networkListeners, { isConnected: false });
  expect(screen.getByText('Offline')).toBeVisible();
  await wait(3000);
  expect(screen.queryByText('Offline')).toBeNull();
  expect(labelOf(rows('service-row')[0])).not.toMatch(/not live/);
});

test('Back retraces the tabs visited, and does not detour to Nearby', async () => {
  await launch();
  await tapTab('Saved');
  await relaunch();
  expect(router.canGoBack()).toBe(false);
  await tapTab('Alerts');
  await act(async () => router.back());
  expect(pathname()).toBe('/saved');
  expect(router.canGoBack()).toBe(false);
});

test.each(['/?from=poster', '/expo-development-client?url=http://'])(
  'a link to no screen, %s, opens the tab last used',
  async (path) => {
    phone.storage.set('last-tab', '"/saved"');
    await launch(path);
    expect(pathname()).toBe('/saved');
  },
);

test('screens that are built anew have no sheet left over them', async () => {
  await launch('/privacy');
  await tap('Erase all data');
  expect(screen.getByTestId('sheet')).toBeVisible();
  screen.unmount();
  await mountScreens();
  expect(screen.getByText('Privacy')).toBeVisible();
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('Search makes room for the keyboard', async () => {
  await launch('/search');
  const page = screen.getByTestId('above-keyboard');
  const layout = { x: 0, y: 0, width: 390, height: 788 };
  await act(() =>
    page.props.onLayout({ persist() {}, nativeEvent: { layout } }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: { screenY: 500, height: 344 } },
    ),
  );
  await wait();
  expect(page).toHaveStyle({ paddingBottom: 288 });
});

onAndroid('Back closes a sheet before anything else', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch();
  await tap(screen.getByLabelText('Open the full map'));
  const [, latestHandler] = listen.mock.lastCall;
  await act(async () => expect(latestHandler()).toBe(true));
  expect(screen.queryByTestId('sheet')).toBeNull();
  listen.mockRestore();
});

onAndroid('the Location switch in Quick Settings is noticed', async () => {
  await launch();
  phone.isLocationOn = false;
  await emit(phone.focusListeners);
  expect(screen.getByText('Location is switched off')).toBeVisible();
  phone.isLocationOn = true;
  await emit(phone.focusListeners);
  expect(idsOf('stop-card-')[0]).toBe('01039');
});

onAndroid('a dismissed permission dialog can be asked once more', async () => {
  phone.permission = phone.permissionAnswer = DENIED;
  await launch();
  await tap('Allow location');
  expect(screen.queryByText('Allow location')).toBeNull();
  expect(screen.getByText('Open settings')).toBeVisible();
});
