// What only a phone does: its network events, its settings, its keyboard, Back.
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  app,
  emit,
  feed,
  idsOf,
  labelOf,
  launch,
  mountScreens,
  open,
  pathname,
  pullToRefresh,
  relaunch,
  rows,
  screen,
  setOnline,
  tap,
  tapAtOnce,
  tapTab,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { savedStop } from './support/saved-items';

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

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait(600);
}

test('Back from a link leads to the tab last used, and leaves that as it was', async () => {
  phone.storage.set('last-tab', '"/saved"');
  await launch('/stop/01012');
  await tap(screen.getByLabelText('Back'));
  expect(pathname()).toBe('/saved');
  expect(phone.storage.get('last-tab')).toBe('"/saved"');
});

onAndroid('Back closes a sheet first, and then leaves its page', async () => {
  phone.storage.set('last-tab', '"/alerts"');
  await launch('/privacy');
  await tap('Erase all data');
  await pressBack();
  expect(screen.queryByTestId('sheet')).toBeNull();
  expect(pathname()).toBe('/privacy');
  await pressBack();
  expect(pathname()).toBe('/alerts');
});

onAndroid(
  'Back from a stop opened on the full map returns to that map',
  async () => {
    await launch();
    await tap(screen.getByLabelText('Open the full map'));
    await open('/stop/01012');
    expect(screen.queryByTestId('map-full')).toBeNull();
    await pressBack();
    expect(screen.getByTestId('map-full')).toBeVisible();
    await pressBack();
    expect(screen.queryByTestId('map-full')).toBeNull();
    expect(pathname()).toBe('/');
  },
);

test('a new page takes no tap until it has settled', async () => {
  await launch();
  await tapAtOnce(screen.getByTestId('stop-card-01039'));
  await wait(280);
  await tapAtOnce(screen.getByLabelText('Back'));
  await wait();
  expect(pathname()).toBe('/stop/01039');
  await tapAtOnce(screen.getByLabelText('Back'));
  expect(pathname()).toBe('/');
});

test('a notice waits behind a sheet, and then gets its whole time', async () => {
  await launch('/privacy');
  await tap('Erase all data');
  await act(async () =>
    app.core.notices.show({ topic: 'test', text: 'Hello' }),
  );
  await wait(10_000);
  expect(
    screen.queryByText('Hello', { includeHiddenElements: true }),
  ).toBeNull();
  await tap('Cancel');
  await wait(4000);
  expect(screen.getByText('Hello')).toBeVisible();
});

test.each([
  ['/', 'nearby-list', '01039'],
  ['/saved', 'saved-list', '01012'],
  ['/stop/01012', 'service-list', '01012'],
])('a pull on %s asks again', async (path, listId, code) => {
  await launch(path, { saved: [savedStop('01012')] });
  feed.requests = [];
  await pullToRefresh(listId);
  expect(feed.askedStops()).toContain(code);
});

test('an offline launch shows what is saved, and times come with the network', async () => {
  await launch('/saved', { saved: [savedStop('01012')] });
  await wait(3000);
  phone.isOnline = false;
  await relaunch();
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByTestId('saved-item-01012')).toHaveTextContent(
    /Hotel Grand Pacific.*Live bus times unavailable right now/,
  );
  await setOnline(true);
  expect(screen.queryByText('Offline')).toBeNull();
  expect(rows('arrival-chip')).toHaveLength(3);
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
  await tap('Continue');
  expect(screen.queryByText('Continue')).toBeNull();
  expect(screen.getByText('Open settings')).toBeVisible();
});
