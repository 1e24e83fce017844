// Nearby's list. Its position and its map have files of their own.
import { within } from '@testing-library/react-native';
import {
  calls,
  feed,
  idsOf,
  labelOf,
  launch,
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
import { BUGIS, northOfBugis, phone } from './support/phone';
import { savedStop } from './support/saved-items';

const nearest = () => idsOf('stop-card-')[0];
const says = (text) => expect(screen.getAllByText(text)[0]).toBeVisible();

test('it asks only for cards in view, and not from a hidden tab or the background', async () => {
  await launch();
  // The test's list is 600 pt high and its cards 100, so six are in view.
  const inView = idsOf('stop-card-').slice(0, 6);
  expect(inView).toHaveLength(6);
  expect(feed.askedStops()).toEqual(inView);

  await tapTab('Alerts');
  await wait(60_000);
  await setAppState('background');
  await tapTab('Nearby');
  expect(feed.askedStops()).toEqual(inView);
  await setAppState('active');
  await wait(1000);
  expect(feed.askedStops()).toEqual([...inView, ...inView]);
});

test('a saved stop shows its star, label and picks, and keeps its place', async () => {
  const saved = [savedStop('01631', { label: 'Gym', services: ['5'] })];
  await launch('/', { saved });
  const [first, , third] = rows(/^stop-card-/);
  const busesOn = (card) =>
    within(card)
      .getAllByTestId('arrival-chip')
      .map((chip) => labelOf(chip).match(/^Bus (\w+)/)[1]);

  expect(first).toHaveTextContent(
    /^1Bugis Cube0 m01039 · Nth Bridge Rd.*\+2$/s,
  );
  expect(busesOn(first)).toEqual(['1', '2', '3']);
  expect(within(first).queryByLabelText('Saved')).toBeNull();

  expect(third).toHaveTextContent(/^3Gym · Aft Beach Rd146 m.*\+1$/s);
  expect(busesOn(third)).toEqual(['5', '1', '2', '3']);
  expect(within(third).getByLabelText('Saved')).toBeVisible();
});

test('it re-sorts past 100 m, and on a pull', async () => {
  await launch();
  await moveTo(northOfBugis(95));
  await wait(65_000);
  expect(rows(/^stop-card-/)[0]).toHaveTextContent(/Bugis Cube0 m/);
  await moveTo(northOfBugis(300));
  expect(nearest()).not.toBe('01039');
  phone.position = BUGIS;
  await pullToRefresh('nearby-list');
  expect(nearest()).toBe('01039');
  await moveTo(northOfBugis(30_000));
  says('No bus stops within 1 km.');
});

test('offline at first launch, the stop list loads by itself later', async () => {
  phone.isOnline = false;
  await launch();
  says('Connect to the internet to load bus stops.');
  await setOnline(true);
  await wait(2000);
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
  await wait(1000);
  says(/Live bus times unavailable right now/);
  says('Test message 1');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
  expect(calls).toEqual([]);
});
