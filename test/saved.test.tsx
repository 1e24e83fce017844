import { fireEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  pathname,
  open,
  relaunch,
  rows,
  screen,
  START,
  tap,
  tapTab,
  type,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import {
  cardButtonOf,
  cardOf,
  drag,
  perform,
  storedItems,
  swipe,
} from './support/saved-gestures';
import { FIFTY_SAVED, savedStop } from './support/saved-items';

const THREE = [
  savedStop('01012', { label: 'Work', services: ['4'] }),
  savedStop('01013'),
  savedStop('01019'),
];
const order = () => idsOf('saved-item-').join(' ');

test('a double tap saves once, even while the feed is down', async () => {
  feed.fault = 503;
  await launch('/stop/01012');
  fireEvent.press(screen.getByTestId('save-toggle'));
  await wait(100);
  await tap(screen.getByTestId('save-toggle'));
  expect(storedItems()).toHaveLength(1);
});

test('with 50 saved, only the cards in view are asked for', async () => {
  await launch('/saved', { saved: FIFTY_SAVED });
  expect(feed.askedStops()).toEqual(
    FIFTY_SAVED.slice(0, 6).map(({ refId }) => refId),
  );
});

test('picked services lead the board and fill the card, running or not', async () => {
  await launch('/stop/01012', {
    saved: [savedStop('01012', { services: ['99'] })],
  });
  await tap(screen.getByLabelText(/^Bus 4 /));
  expect(
    rows('service-row')
      .map((row) => labelOf(row).match(/\d+/)[0])
      .join(),
  ).toBe('4,99,1,2,3,5');
  await open('/saved');
  expect(cardOf('01012')).toHaveTextContent(/4 · 4 min99 · No estimate$/);

  await perform('01012', 'myBuses');
  await tap(screen.getByTestId('pick-99'));
  expect(storedItems()[0].services).toEqual(['4']);
});

test('deletes are stored at once, and each Undo restores one whole', async () => {
  await launch('/saved', { saved: THREE });
  await swipe('01012');
  await perform('01019', 'delete');
  expect(storedItems()).toHaveLength(1);
  await tap('Undo');
  expect(screen.getByText('Removed “Work”')).toBeVisible();
  await tap('Undo');
  expect(storedItems()).toMatchObject(THREE);
});

test.each([
  [false, 5000],
  [true, 20_000],
])('with a screen reader %s, Undo lasts %d ms', async (isOn, ms) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await launch('/stop/01012', { saved: THREE });
  await tap(screen.getByTestId('save-toggle'));
  await wait(ms - 1000);
  expect(screen.getByText('Undo')).toBeVisible();
  await wait(1000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a short swipe and a cancelled drag change nothing', async () => {
  await launch('/saved', { saved: THREE });
  await swipe('01012', 60);
  await drag(2, 0, State.CANCELLED);
  expect(impactAsync).toHaveBeenCalled();
  expect(order()).toBe('01012 01013 01019');
});

test('the menu and the accessibility actions move a card', async () => {
  await launch('/saved', { saved: THREE });
  expect(
    cardButtonOf('01013').props.accessibilityActions.map(({ label }) => label),
  ).toEqual(['Rename', 'My buses', 'Move up', 'Move down', 'Delete']);
  await perform('01019', 'moveUp');
  await tap(screen.getByLabelText('Options for Work'));
  await tap('Move down');
  expect(order()).toBe('01019 01012 01013');
});

test('a label is trimmed, refused when too long, and cleared when blank', async () => {
  await launch('/saved', { saved: THREE });
  await perform('01012', 'rename');
  await type('label-field', 'x'.repeat(31));
  await tap('Save label');
  expect(
    screen.getByText('A label can have at most 30 characters.'),
  ).toBeVisible();
  await type('label-field', ' <b>家</b> ');
  await tap('Save label');
  expect(cardOf('01012')).toHaveTextContent(
    /^<b>家<\/b>Hotel Grand Pacific · 01012/,
  );

  await perform('01012', 'rename');
  await type('label-field', '  ');
  await tap('Save label');
  expect(cardOf('01012')).toHaveTextContent(/^Hotel Grand Pacific01012/);
});

test('a stop is "no longer listed" only against a whole list, and can return', async () => {
  feed.fault = 503;
  await launch('/saved', {
    saved: [savedStop('27381', { savedName: 'Old name' })],
  });
  expect(cardOf('27381')).not.toHaveTextContent(/no longer listed/);
  feed.fault = null;
  await relaunch('/saved');
  expect(cardOf('27381')).toHaveTextContent(
    'Old name27381Stop no longer listedDelete',
  );

  feed.stops.push({
    ...feed.stops[0],
    BusStopCode: '27381',
    Description: 'New name',
  });
  jest.setSystemTime(START + 8 * 86_400_000);
  await relaunch('/saved');
  expect(cardOf('27381')).toHaveTextContent(/^New name.*1 min/);
});

test('a failed write is told, and tried again', async () => {
  await launch('/saved', { saved: THREE });
  phone.failsToWrite = () => true;
  await perform('01013', 'moveUp');
  expect(
    screen.getAllByText('Your last change is not stored yet'),
  ).toHaveLength(2);
  phone.failsToWrite = () => false;
  await wait(2000);
  expect(storedItems()[0].refId).toBe('01013');
  expect(screen.queryByText('Your last change is not stored yet')).toBeNull();
});

test('a newer list is kept, and the user is told', async () => {
  phone.storage.set('saved', '{"version":2}');
  await launch('/saved');
  expect(screen.getByText(/from a newer version/)).toBeVisible();
});

test('a launch opens the tab last used, and a link wins', async () => {
  await launch();
  expect(pathname()).toBe('/');
  await tapTab('Saved');
  feed.requests = [];
  await relaunch();
  expect(pathname()).toBe('/saved');
  expect(feed.askedStops()).toEqual([]);
  await relaunch('/stop/01012');
  expect(pathname()).toBe('/stop/01012');
});
