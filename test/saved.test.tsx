import { within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  pathname,
  relaunch,
  screen,
  START,
  tap,
  tapTab,
  wait,
} from './support/launch';
import {
  cardButtonOf,
  cardMoves,
  cardOf,
  drag,
  perform,
  storedItems,
  swipe,
  swipeAtOnce,
} from './support/saved-gestures';
import { FIFTY_SAVED, savedStation, savedStop } from './support/saved-items';

const THREE = [
  savedStop('01012', { label: 'Work', services: ['4'] }),
  savedStop('01013'),
  savedStop('01019'),
];
const order = () => idsOf('saved-item-').join(' ');
const actionsOf = (refId) =>
  cardButtonOf(refId).props.accessibilityActions.map(({ label }) => label);

test('with 50 saved, only the cards in view are asked for', async () => {
  await launch('/saved', { saved: FIFTY_SAVED });
  expect(feed.askedStops()).toEqual(
    FIFTY_SAVED.slice(0, 6).map(({ refId }) => refId),
  );
});

test('cards are drawn before their gestures, and are not rebuilt for them', async () => {
  feed.delayMs = 3000;
  await launch('/saved', { saved: THREE });
  const card = cardOf('01012');
  expect(screen.UNSAFE_queryAllByType(PanGestureHandler)).toHaveLength(0);
  await wait(3000);
  expect(cardOf('01012') === card).toBe(true);
  await drag(0, 2);
  expect(order()).toBe('01013 01019 01012');
});

test('a list of stations, which waits for no times, gets its gestures', async () => {
  await launch('/saved', { saved: [savedStation('JUR')] });
  await swipe('JUR');
  expect(storedItems()).toEqual([]);
});

test('a picked bus with no time reads as it does on the board', async () => {
  const saved = [savedStop('01012', { services: ['99'] })];
  await launch('/stop/01012', { saved });
  const onBoard = labelOf(screen.getByLabelText(/^Bus 99/));
  expect(onBoard).toMatch(/No estimate/);
  await relaunch('/saved');
  expect(labelOf(screen.getByLabelText(/^Bus 99/))).toBe(onBoard);
});

test('an empty reply is said whether or not buses are picked', async () => {
  feed.services = { '01012': [], '01013': [] };
  await launch('/saved', { saved: THREE.slice(0, 2) });
  await wait(30_000);
  expect(
    screen.getAllByText(/^No buses currently in service at this stop./),
  ).toHaveLength(2);
});

test('a card with many picks keeps to three rows', async () => {
  const services = ['1', '2', '3', '4', '5'];
  await launch('/saved', { saved: [savedStop('01012', { services })] });
  const card = within(cardOf('01012'));
  expect(card.getAllByTestId('service-row')).toHaveLength(3);
  expect(card.getAllByTestId('arrival-chip')).toHaveLength(2);
});

test('the count shows only when the list is nearly full', async () => {
  await launch('/saved', { saved: FIFTY_SAVED.slice(0, 45) });
  expect(screen.getByText('45 of 50')).toBeVisible();
  await perform('01012', 'delete');
  expect(screen.queryByText(/ of 50$/)).toBeNull();
});

test('each Move up moves the card again, also after a drag', async () => {
  await launch('/saved', { saved: [...THREE, savedStop('01029')] });
  for (let move = 0; move < 3; move++) {
    await tap(within(cardOf('01029')).getByLabelText(/^Options for/));
    await tap('Move up');
  }
  expect(order()).toBe('01029 01012 01013 01019');
  await drag(3, 0);
  expect(actionsOf('01019')).not.toContain('Move up');
  expect(actionsOf('01013')).not.toContain('Move down');
  await perform('01029', 'moveUp');
  expect(order()).toBe('01029 01019 01012 01013');
  expect(storedItems()[0].refId).toBe('01029');
});

test('a second swipe at once does nothing, and the list still answers', async () => {
  await launch('/saved', { saved: THREE });
  await swipeAtOnce(0);
  await swipeAtOnce(0);
  await wait(600);
  expect(order()).toBe('01013 01019');
  await drag(1, 0);
  await swipe('01013');
  await tap(cardButtonOf('01019'));
  expect(pathname()).toBe('/stop/01019');
  expect(storedItems()).toHaveLength(1);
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
  const slides = cardMoves.mock.calls.map(
    ([, { transform }]) => transform[0].translateX,
  );
  expect([Math.min(...slides) < 0, slides.at(-1)]).toEqual([true, 0]);
  await drag(2, 0, State.CANCELLED);
  expect(impactAsync).toHaveBeenCalled();
  expect(order()).toBe('01012 01013 01019');
});

test('the menu and the accessibility actions move a card', async () => {
  await launch('/saved', { saved: THREE });
  expect(actionsOf('01013')).toEqual([
    'Rename',
    'My buses',
    'Move up',
    'Move down',
    'Delete',
  ]);
  await perform('01019', 'moveUp');
  await tap(screen.getByLabelText('Options for Work'));
  await tap('Move down');
  expect(order()).toBe('01019 01012 01013');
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
    'Old name27381Stop no longer listed•••Delete',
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
