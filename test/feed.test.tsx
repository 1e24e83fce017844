// Wrong clocks and a faulty feed, as a commuter sees them.
import { FAULTS } from '../scripts/fake-feed/fake-feed';
import { wireBus, wireService } from '../scripts/fake-feed/wire';
import { DAY, MINUTE, SECOND } from '../src/core/time';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  relaunch,
  rows,
  screen,
  setAppState,
  setOnline,
  START,
  tap,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { savedStop } from './support/saved-items';
import { shiftPhoneClock } from './support/stores';

const BOARD = '/stop/01012';
const UNAVAILABLE = 'Live bus times unavailable right now';
const NO_BUSES = 'No buses currently in service at this stop.';

const spoken = () => rows('service-row').map(labelOf).join();
const minutes = () =>
  spoken()
    .match(/\d+(?= minute)/g)
    ?.map(Number) ?? [];
const isGreyed = () => spoken().includes('not live');

beforeEach(() => {
  // The feed keeps the true time, whatever is done to the phone's clock.
  const startedAt = performance.now();
  feed.now = () => START + performance.now() - startedAt;
  const buses = [100, 400, 895].map((due) => wireBus(START + due * SECOND));
  feed.services['01012'] = [wireService('12', ...buses)];
});

describe('a wrong clock', () => {
  test.each([3 * MINUTE, -3 * MINUTE, DAY, -DAY])(
    'that is %d ms off changes no minute',
    async (error) => {
      shiftPhoneClock(error);
      await launch(BOARD);
      expect([minutes(), isGreyed()]).toEqual([[1, 6, 14], false]);
      expect(screen.getByText('Updated 08:00:00')).toBeVisible();
    },
  );

  test('is used when the feed tells no time', async () => {
    feed.sendsDate = false;
    shiftPhoneClock(-3 * MINUTE);
    await launch(BOARD);
    expect(minutes()).toEqual([4, 9, 17]);
  });

  test.each([DAY, -DAY])(
    'that is %d ms off, with no time from the feed, shows nothing as live',
    async (error) => {
      feed.sendsDate = false;
      shiftPhoneClock(error);
      await launch(BOARD);
      expect(screen.getByText(UNAVAILABLE)).toBeVisible();
      expect(spoken()).toBe('');
    },
  );

  test('set back 90 s while running changes nothing', async () => {
    await launch(BOARD);
    feed.fault = 'hang';
    shiftPhoneClock(-90 * SECOND);
    await wait(2000);
    expect([minutes(), isGreyed()]).toEqual([[1, 6, 14], false]);
  });

  test('set ahead a day keeps the rows, greyed until the feed confirms them', async () => {
    await launch(BOARD);
    feed.delayMs = 3000;
    shiftPhoneClock(DAY);
    await wait(2000);
    expect([minutes(), isGreyed()]).toEqual([[1, 6, 14], true]);
    await wait(3000);
    expect([minutes(), isGreyed()]).toEqual([[1, 6, 14], false]);
  });

  test('set back does not bring old rows back', async () => {
    await launch(BOARD);
    await setOnline(false);
    await wait(5 * MINUTE);
    shiftPhoneClock(-5 * MINUTE);
    await wait(2000);
    expect(minutes()).toEqual([]);
  });

  test.each([
    [2 * MINUTE, [4, 12]],
    [10 * MINUTE, []],
    [-MINUTE, [1, 6, 14]],
  ])('that moved %d ms out of view leaves no row live', async (jump, left) => {
    await launch(BOARD);
    await setAppState('background');
    shiftPhoneClock(jump);
    feed.fault = 'hang';
    await setAppState('active');
    expect([minutes(), isGreyed()]).toEqual([left, left.length > 0]);
  });
});

describe('a faulty feed', () => {
  test('that answers empty for 3 s leaves the row in place', async () => {
    await launch(BOARD);
    const { services } = feed;
    await wait(28_500);
    feed.services = { '01012': [] };
    await wait(3000);
    expect([minutes(), isGreyed()]).toEqual([[1, 6, 14], true]);
    expect(screen.queryByText(NO_BUSES)).toBeNull();
    feed.services = services;
    await wait(2000);
    expect([minutes(), isGreyed()]).toEqual([[1, 6, 14], false]);
  });

  test('never has a stop newer than the list called a wrong code', async () => {
    const wrongCode = () => screen.queryByText(/is not in the stop list/);
    await launch('/search');
    feed.fault = 'hang';
    await relaunch('/stop/99991');
    expect(wrongCode()).toBeNull();
    await wait(8000);
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(wrongCode()).toBeNull();
    feed.fault = null;
    await wait(3000);
    expect(rows('service-row')).toHaveLength(5);
  });

  test('that fails the stop list is tried again at once by a board’s Refresh', async () => {
    feed.intercept = ({ pathname }) =>
      pathname.endsWith('/BusStops') ? FAULTS[503] : undefined;
    await launch(BOARD);
    await wait(16_000);
    expect(minutes()).toEqual([1, 6, 14]);
    expect(screen.getByText(/stop list could not be loaded/)).toBeVisible();

    feed.intercept = () => undefined;
    await tap(screen.getByLabelText('Refresh'));
    await wait(2000);
    expect(screen.getByText('Hotel Grand Pacific')).toBeVisible();
  });

  test('gives Nearby its stops with no tap, although its first second online fails', async () => {
    phone.isOnline = false;
    await launch();
    expect(screen.getByText(/^Connect to the internet/)).toBeVisible();
    feed.fault = 503;
    await setOnline(true);
    await wait(1000);
    expect(screen.getByText('Loading stop list…')).toBeVisible();
    feed.fault = null;
    await wait(3000);
    expect(idsOf('stop-card-')[0]).toBe('01039');
  });
});

test('Saved asks for its times before the stop list is read', async () => {
  await launch('/search');
  const askedBeforeRead = [];
  phone.failsToRead = (key) => {
    if (key.startsWith('stops.'))
      askedBeforeRead.push(feed.askedStops().join());
    return false;
  };
  feed.delayMs = 3000;
  await relaunch('/saved', { saved: [savedStop('01012')] });
  expect(askedBeforeRead).toEqual([]);
  await wait(3000);
  expect(askedBeforeRead).toEqual(['01012', '01012']);
});
