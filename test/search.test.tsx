import { fireEvent } from '@testing-library/react-native';
import { FAULTS } from '../scripts/fake-feed/fake-feed';
import { wireRoute } from '../scripts/fake-feed/made-up-routes';
import {
  app,
  feed,
  idsOf,
  launch,
  open,
  pathname,
  relaunch,
  rows,
  SAMPLE,
  screen,
  tap,
  textOf,
  type,
  wait,
} from './support/launch';

const results = () => idsOf('search-result-');
const ask = (query) => type('search-field', query);

test('a typo is shown as a guess, and a right spelling is not', async () => {
  await launch('/search');
  await ask('bedok intercahnge');
  expect(results()).toEqual(['84009']);
  expect(
    screen.getByText('No exact match. Showing close spellings.'),
  ).toBeVisible();
  await ask('bedok interchange');
  expect(results()).toEqual(['84009']);
  expect(screen.queryByText(/No exact match/)).toBeNull();
});

test('a filter that hides every match says so, and offers them', async () => {
  await launch('/search');
  await tap('Lines');
  await ask('bugis cube');
  expect(
    screen.getByText('No results for “bugis cube” in Lines.'),
  ).toBeVisible();
  await tap('Show all results');
  expect(results()).toEqual(['01039']);
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('a saved label finds its place, and is shown with it', async () => {
  await launch('/search', {
    saved: [
      { kind: 'bus_stop', refId: '01039', label: 'Office' },
      { kind: 'station', refId: 'JUR', label: 'Mum’s flat' },
    ],
  });
  await ask("mum's");
  expect(results()).toEqual(['JUR']);
  await ask('office');
  expect(results()[0]).toBe('01039');
  await tap('Office · Bugis Cube');
  expect(pathname()).toBe('/stop/01039');
});

test('an unknown code blames the sample when there is one, else the number', async () => {
  await launch('/search', { env: SAMPLE });
  await ask('75009');
  expect(
    screen.getByText(/The sample data holds only \d+ bus stops/),
  ).toBeVisible();
  await relaunch('/search');
  await ask('75009');
  expect(
    screen.getByText('Check the number, or search by name.'),
  ).toBeVisible();
});

test('the last 10 queries survive a relaunch, and can be cleared', async () => {
  await launch('/search');
  for (const query of [...'abcdefghijk', ' K ']) {
    await type('search-field', query);
    fireEvent(screen.getByTestId('search-field'), 'submitEditing');
  }
  await wait();
  await relaunch('/search');
  const listed = () => rows('recent-query').map(textOf).join('');
  expect(listed()).toMatch(/^Kjihg/);
  fireEvent.scroll(screen.getByTestId('search-results'), {
    nativeEvent: { contentOffset: { x: 0, y: 500 } },
  });
  await wait();
  expect(listed()).toMatch(/gfedcb$/);
  await tap('Clear recent searches');
  expect(rows('recent-query')).toEqual([]);

  await type('search-field', 'page '.repeat(5000));
  expect(
    screen.getByText('A search can have at most 100 characters.'),
  ).toBeVisible();
});

test('each example finds something, in the sample too', async () => {
  await launch('/search', { env: SAMPLE });
  await wait(3000);
  const firsts = [];
  for (const at of rows('example-query').keys()) {
    await tap(rows('example-query')[at]);
    firsts.push(results()[0]);
    await tap(screen.getByLabelText('Clear search'));
  }
  expect(firsts).toEqual(['84009', '01012', '01012', 'bus-12', 'JUR', 'EWL']);
});

test('a key is answered while the stops are still being indexed', async () => {
  await launch('/alerts');
  const request = jest
    .spyOn(app.search.stopIndex, 'request')
    .mockImplementationOnce(() => {});
  await open('/search');
  await wait(1000);
  await ask('bugis');
  expect(results()).toEqual(['BGS']);
  await ask('bugis cube');
  expect(screen.getByLabelText('Searching…')).toBeVisible();
  expect(screen.queryByText(/No results/)).toBeNull();

  request(...request.mock.lastCall);
  await wait();
  expect(results()).toEqual(['01039']);
});

describe('with the bus routes', () => {
  beforeEach(() => {
    feed.stops = [
      ...feed.stops,
      { ...feed.stops[0], BusStopCode: '43441', Description: 'Blk 190' },
    ];
    feed.routes = [
      ...wireRoute('190', ['52009', '01012', '01013', '84009']),
      ...wireRoute('12e', ['54009', '66271', '77009']),
    ];
  });

  test('a number finds its bus above its block, and opens the route', async () => {
    await launch('/search');
    await wait(3000);
    for (const query of ['190', 'bus 190']) {
      await ask(query);
      expect(results().slice(0, 2)).toEqual(['bus-190', '43441']);
    }
    await ask('12E');
    const bus = screen.getByTestId('search-result-bus-12e');
    expect(textOf(bus)).toBe('Bus 12eAng Mo Kio Int – Pasir Ris Int');
    await tap(bus);
    expect(pathname()).toBe('/bus/12e');
  });

  test('a stop says where its buses head', async () => {
    await launch('/search');
    await wait(3000);
    await ask('01012');
    expect(
      screen.getByText('01012 · Victoria St · towards Bedok Int'),
    ).toBeVisible();
  });

  test('a number says when the routes have failed, and a name does not', async () => {
    feed.intercept = (url) =>
      url.pathname.endsWith('/BusRoutes') ? FAULTS[401] : undefined;
    await launch('/search');
    await wait(10_000);
    await ask('bugis');
    expect(screen.queryByText(/Bus routes/)).toBeNull();
    await ask('190');
    expect(results()[0]).toBe('43441');
    expect(screen.getByText('Bus routes could not be loaded.')).toBeVisible();

    feed.intercept = () => undefined;
    await tap('Try again');
    await wait(3000);
    expect(results()[0]).toBe('bus-190');
  });
});
