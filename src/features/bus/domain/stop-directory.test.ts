import { failure } from '@/core/result';
import { createStorage } from '@/core/storage';
import { DAY } from '@/core/time';
import { madeUpStops } from '../../../../scripts/fake-feed/made-up-stops';
import { phone, phoneStorage } from '../../../../test/support/phone';
import { newDevice, pass } from '../../../../test/support/stores';
import { parseStopsPage } from '../data/lta-replies';
import { createStopListStorage } from '../data/stop-list-storage';
import { createStopDirectory } from './stop-directory';

const ROWS = madeUpStops(5200);
const paged =
  (rows, size = () => 500) =>
  (skip) =>
    parseStopsPage({ value: rows.slice(skip, skip + size(skip)) });

/** Launches a directory, and gives its stop count or else its state. */
async function launch(pageAt, source = 'lta') {
  const { store } = createStopDirectory(
    { getStops: async ({ skip }) => pageAt(skip) },
    createStopListStorage(createStorage(phoneStorage), source),
    newDevice(),
  );
  await pass(0);
  return store.getState().stops?.length ?? store.getState();
}
const down = () => failure('server');

beforeEach(() => jest.useFakeTimers());

test('5,200 stops are stored well within Android’s limits, and reused', async () => {
  expect(await launch(paged(ROWS))).toBe(5200);
  expect([...phone.storage.values()].join('').length).toBeLessThan(500_000);
  expect(await launch(down)).toBe(5200);
});

test('a changing page size, repeated rows and a bad row cost nothing else', async () => {
  const rows = [
    ...ROWS.slice(0, 700),
    ROWS[3],
    { BusStopCode: 7 },
    ...ROWS.slice(700),
  ];
  expect(await launch(paged(rows, (skip) => (skip < 1500 ? 500 : 170)))).toBe(
    5200,
  );
});

test.each([
  ['ignores $skip', () => paged(ROWS)(0), 'incomplete'],
  ['has no stops', paged([]), 'incomplete'],
  [
    'fails on one page',
    (skip) => (skip === 2000 ? down() : paged(ROWS)(skip)),
    'server',
  ],
  ['has too many stops', paged(madeUpStops(60_001), () => 20_001), 'too-large'],
])('a server that %s gives no list', async (_, pageAt, cause) => {
  expect(await launch(pageAt)).toEqual({ status: 'failed', cause });
  expect(phone.storage.size).toBe(0);
});

test('a live build never reads the sample’s list', async () => {
  await launch(paged(ROWS), 'sample');
  expect(await launch(down)).toMatchObject({ status: 'failed' });
});

describe('with a stored list', () => {
  const newer = paged(ROWS.slice(0, 5190));
  const skip = (days) => jest.setSystemTime(Date.now() + days * DAY);
  beforeEach(() => launch(paged(ROWS)));

  test.each([
    [6, 5200],
    [8, 5190],
    [-30, 5190],
  ])('%d days on it has %d stops', async (days, count) => {
    skip(days);
    expect(await launch(newer)).toBe(count);
    expect(phone.storage.size).toBe(2);
  });

  test('a list a tenth shorter is not believed', async () => {
    skip(8);
    expect(await launch(paged(ROWS.slice(0, 4680)))).toBe(5200);
  });

  test('a kill before the last write leaves the old list', async () => {
    skip(8);
    const write = phoneStorage.setItem;
    const killed = jest.spyOn(phoneStorage, 'setItem');
    killed
      .mockImplementationOnce(write)
      .mockImplementationOnce(() => new Promise(() => {}));
    await launch(newer);
    killed.mockRestore();
    expect(await launch(down)).toBe(5200);
  });

  test('a damaged list is never used in part', async () => {
    phone.storage.set('stops.lta.1.0', '[["01012","A","B",1,103]]');
    expect(await launch(down)).toMatchObject({ status: 'failed' });
  });
});
