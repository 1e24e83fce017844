// The paged-list module, tried on the stop list through the real source.
import { createStorage } from '@/core/storage';
import { DAY, HOUR, MINUTE } from '@/core/time';
import { FAKE_KEY, FAULTS } from '../../../../scripts/fake-feed/fake-feed';
import { madeUpStops } from '../../../../scripts/fake-feed/made-up-stops';
import { feed } from '../../../../test/support/feed';
import { phone, phoneStorage } from '../../../../test/support/phone';
import {
  newTools,
  pass,
  shiftPhoneClock,
  stopTools,
} from '../../../../test/support/stores';
import { createLtaClient } from '../data/lta-client';
import { createLtaSource } from '../data/lta-source';
import { stopListFormat } from '../data/stop-list-format';
import { createStopDirectory } from './stop-directory';

const ROWS = madeUpStops(5200);
const NEVER = new Promise(() => {});

const skipOf = (url) => Number(url.searchParams.get('$skip'));
const skips = () => feed.requests.map(skipOf);
const pageOf = (value) => [200, JSON.stringify({ value })];

/** Answers the page at `skip` in this way, so many times. */
function spoil(skip, answer, times = 1) {
  const others = feed.intercept;
  feed.intercept = (url) =>
    skipOf(url) === skip && times-- > 0 ? answer : others(url);
}

/** Kills any earlier app, and starts a directory. */
function start({ source = 'lta', launched = Promise.resolve() } = {}) {
  stopTools();
  feed.requests = [];
  const tools = { ...newTools(), storage: createStorage(phoneStorage) };
  const settings = { baseUrl: 'http://127.0.0.1', key: FAKE_KEY };
  const directory = createStopDirectory(
    createLtaSource(createLtaClient(settings, tools.clock)),
    stopListFormat(source),
    tools,
    launched,
  );

  /** Lets time pass, and gives the stop count or else the state. */
  async function after(ms) {
    await pass(ms);
    const state = directory.store.getState();
    return state.stops?.length ?? state;
  }
  return { ...tools, directory, after };
}

beforeEach(() => {
  jest.useFakeTimers();
  feed.stops = ROWS;
});

describe('a first download', () => {
  test('is stored well within Android’s limits, and reused', async () => {
    expect(await start().after(100)).toBe(5200);
    expect([...phone.storage.values()].join('').length).toBeLessThan(500_000);
    expect(await start().after(HOUR)).toBe(5200);
    expect(skips()).toEqual([]);
  });

  test('takes eight round trips, two calls at a time, and shows progress', async () => {
    feed.delayMs = 1000;
    const { after } = start();
    expect(await after(2500)).toEqual({
      status: 'downloading',
      rowCount: 1500,
    });
    expect(skips()).toEqual([0, 500, 1000, 1500, 2000]);
    expect(await after(5600)).toBe(5200);
  });

  test('survives a changing page size, a repeated row and a bad row', async () => {
    const odd = [ROWS[3], { BusStopCode: 7 }];
    feed.stops = [...ROWS.slice(0, 700), ...odd, ...ROWS.slice(700)];
    feed.intercept = (url) => {
      feed.pageSize = skipOf(url) < 1500 ? 500 : 170;
    };
    expect(await start().after(100)).toBe(5200);
  });

  test('asks for a refused page again, and for no earlier one', async () => {
    spoil(2500, FAULTS[429]);
    const { after } = start();
    expect(await after(400)).toEqual({ status: 'downloading', rowCount: 2500 });
    expect(await after(5000)).toBe(5200);
    expect(skips().filter((skip) => skip <= 2500)).toEqual([
      0, 500, 1000, 1500, 2000, 2500, 2500,
    ]);
  });

  test.each([4, 3, 1])('gets through at %d calls a second', async (rate) => {
    feed.callsPerSecond = rate;
    expect(await start().after(rate > 1 ? 8000 : 30_000)).toBe(5200);
  });

  test.each([1, Infinity])(
    'is not ended by a page that is empty %d times',
    async (times) => {
      spoil(1000, pageOf([]), times);
      expect(await start().after(100)).toBe(5200);
    },
  );

  test('is not ended by a spell of empty pages', async () => {
    feed.intercept = () => (skips().length > 2 ? pageOf([]) : undefined);
    const { after } = start();
    expect(await after(MINUTE)).toMatchObject({ status: 'failed' });
    feed.intercept = () => undefined;
    expect(await after(21_000)).toBe(5200);
  });

  test('asks again for pages that repeat an earlier one', async () => {
    spoil(1000, pageOf(ROWS.slice(500, 1000)));
    spoil(1500, pageOf(ROWS.slice(500, 1000)), 2);
    expect(await start().after(2000)).toBe(5200);
  });

  const unreadable = (isBad) => () => {
    feed.stops = ROWS.map((row, place) => (isBad(place) ? {} : row));
  };
  test.each([
    ['garbles 9 rows in 10', 'unreadable', unreadable((place) => place % 10)],
    ['garbles 1 row in 10', 'unreadable', unreadable((n) => n % 10 === 0)],
    ['has no stops', 'incomplete', () => (feed.stops = [])],
    ['refuses the key', 'rejected', () => (feed.fault = 401)],
    ['always fails a page', 'server', () => spoil(2000, FAULTS[503], Infinity)],
    [
      'ignores $skip',
      'incomplete',
      () => (feed.intercept = () => pageOf(ROWS.slice(0, 500))),
    ],
    [
      'has too many stops',
      'too-large',
      () =>
        Object.assign(feed, { stops: madeUpStops(60_001), pageSize: 20_001 }),
    ],
  ])('from a feed that %s fails as %s', async (_, cause, breakFeed) => {
    breakFeed();
    expect(await start().after(5000)).toEqual({ status: 'failed', cause });
    expect(phone.storage.size).toBe(0);
  });

  test('refuses endless one-row pages quickly', async () => {
    feed.pageSize = 1;
    const { after } = start();
    expect(await after(100)).toEqual({ status: 'failed', cause: 'incomplete' });
    await after(20_000);
    expect(skips().length).toBeLessThan(20);
  });

  test('keeps trying through a long outage, three times a minute', async () => {
    feed.fault = 503;
    const { after } = start();
    await after(10 * MINUTE);
    expect(skips().length).toBeLessThan(40);
    feed.fault = null;
    expect(await after(28_000)).toBe(5200);
  });

  test.each(['isOnline', 'isForeground'])(
    'waits for %s, and carries on by itself although the first second fails',
    async (flag) => {
      feed.delayMs = 100;
      const { after, device } = start();
      await after(250);
      device.setState({ [flag]: false });
      feed.requests = [];
      await after(MINUTE);
      expect(skips()).toEqual([]);

      feed.fault = 503;
      device.setState({ [flag]: true });
      expect(await after(1000)).toMatchObject({ status: 'downloading' });
      feed.fault = null;
      expect(await after(6000)).toBe(5200);
      expect(Math.min(...skips())).toBe(2500);
    },
  );

  test('lets times go first, but not for ever', async () => {
    const { after, pacer } = start();
    void pacer.first(() => NEVER);
    await after(1900);
    expect(skips()).toEqual([]);
    await after(200);
    expect(skips()).toEqual([0]);
  });

  test('stops with the app', async () => {
    feed.fault = 503;
    const { after, device } = start();
    await after(100);
    stopTools();
    device.setState({ isOnline: false });
    device.setState({ isOnline: true });
    await after(HOUR);
    expect(skips()).toEqual([0]);
  });

  test('is never replaced by the sample’s list', async () => {
    await start({ source: 'sample' }).after(100);
    feed.fault = 503;
    expect(await start().after(5000)).toMatchObject({ status: 'failed' });
  });
});

test.each([5200, 13_000])(
  'a list of %d stops in the first release’s format still opens',
  async (stopCount) => {
    const tuples = madeUpStops(stopCount).map(Object.values);
    const manifest = {
      version: 1,
      syncedAt: Date.now(),
      stopCount,
      generation: 3,
    };
    phone.storage.set('stops.lta', JSON.stringify(manifest));
    for (let from = 0; from < stopCount; from += 6000) {
      const chunk = tuples.slice(from, from + 6000);
      phone.storage.set(`stops.lta.3.${from}`, JSON.stringify(chunk));
    }
    expect(await start().after(MINUTE)).toBe(stopCount);
    expect(skips()).toEqual([]);

    shiftPhoneClock(40 * DAY);
    feed.stops = ROWS.slice(10);
    expect(await start().after(MINUTE)).toBe(5190);
    expect([...phone.storage.keys()]).toEqual(['stops.lta', 'stops.lta.4.0']);
  },
);

describe('with a stored list', () => {
  beforeEach(async () => {
    await start().after(100);
    feed.stops = ROWS.slice(0, 5190);
  });

  test.each([
    [6, 5200],
    [8, 5190],
    [-30, 5190],
  ])('%d days on it has %d stops', async (days, count) => {
    shiftPhoneClock(days * DAY);
    expect(await start().after(5000)).toBe(count);
    expect(phone.storage.size).toBe(2);
  });

  test('until launch ends, it is read only if asked for, and not refreshed', async () => {
    shiftPhoneClock(8 * DAY);
    const { after, directory } = start({ launched: NEVER });
    expect(await after(MINUTE)).toEqual({ status: 'opening' });
    void directory.open();
    expect(await after(MINUTE)).toBe(5200);
    expect(skips()).toEqual([]);
  });

  test('a refresh asks five times a second at most', async () => {
    shiftPhoneClock(8 * DAY);
    await start().after(999);
    expect(skips()).toEqual([0, 500, 1000, 1500, 2000]);
  });

  test('a failing refresh keeps the old list, and backs off to once an hour', async () => {
    shiftPhoneClock(8 * DAY);
    feed.fault = 503;
    const { after, device } = start();
    await after(2 * HOUR);
    device.setState({ isForeground: false });
    device.setState({ isForeground: true });
    expect(await after(0)).toBe(5200);
    expect(skips()).toHaveLength(14);
  });

  test('a list a tenth shorter is believed once it has come twice', async () => {
    shiftPhoneClock(8 * DAY);
    feed.stops = ROWS.slice(0, 4660);
    const { after } = start();
    expect(await after(10_000)).toBe(5200);
    expect(await after(20_000)).toBe(4660);
  });

  test('a list that was short only once is never believed', async () => {
    shiftPhoneClock(8 * DAY);
    feed.stops = ROWS.slice(0, 1000);
    const { after } = start();
    expect(await after(10_000)).toBe(5200);
    feed.stops = ROWS.slice(0, 5190);
    expect(await after(20_000)).toBe(5190);
  });

  test('a list 400 days old is no measure of the new one', async () => {
    shiftPhoneClock(400 * DAY);
    feed.stops = ROWS.slice(0, 4660);
    expect(await start().after(5000)).toBe(4660);
  });

  test('a kill before the last write leaves the old list', async () => {
    shiftPhoneClock(8 * DAY);
    const write = phoneStorage.setItem;
    const killed = jest.spyOn(phoneStorage, 'setItem');
    killed.mockImplementationOnce(write).mockImplementationOnce(() => NEVER);
    expect(await start().after(5000)).toBe(5190);
    killed.mockRestore();
    feed.fault = 503;
    expect(await start().after(100)).toBe(5200);
  });

  test.each([
    ['stops.lta.1.0', '[["01012","A","B",1,103]]'],
    ['stops.lta.1.0', '[["01012","A"'],
    ['stops.lta', '{"version":2,"chunkIds":"0"}'],
    ['stops.lta', '{"version":1,"stopCount":1e99}'],
    ['stops.lta', 'null'],
  ])('with %s damaged as %s, it is downloaded again', async (key, text) => {
    phone.storage.set(key, text);
    expect(await start().after(100)).toBe(5190);
  });
});
