import { fireEvent, within } from 'expo-router/testing-library';
import { wireBus, wireService } from '../scripts/fake-feed/wire';
import {
  addHarbourRoad,
  EAST_INT,
  LIBRARY,
  MARKET,
  OPP_MARKET,
  STATION,
  WEST_INT,
} from './support/harbour-road';
import {
  feed,
  labelOf,
  launch,
  open,
  pathname,
  rows,
  screen,
  setOnline,
  START,
  tap,
  type,
  wait,
} from './support/launch';
import { savedStop } from './support/saved-items';

const NO_SERVICE = 'No buses currently in service at this stop.';
const MAY_BE_DOWN = /live times may be down/;

const bus = (minutes, DestinationCode, fields = {}) =>
  wireBus(START + minutes * 60_000 + 50_000, { DestinationCode, ...fields });
const loopBus = (minutes, VisitNumber) =>
  bus(minutes, WEST_INT, { OriginCode: WEST_INT, VisitNumber });
const spoken = (testID = /^(service|idle)-row$/) => rows(testID).map(labelOf);

async function launchWithRoutes(path, options?) {
  await launch(path, options);
  await wait(5000);
}

async function filtered(query) {
  await type('board-filter', query);
  await wait(500);
  return spoken();
}

beforeEach(() => {
  addHarbourRoad(feed);
  feed.services = {
    [MARKET]: [
      wireService('10', bus(2, EAST_INT)),
      wireService('30', bus(4, STATION)),
    ],
    [LIBRARY]: [wireService('40', loopBus(3, '2'), loopBus(9, '1'))],
  };
});

test('it says which way buses go, and links across the road only where there is a stop', async () => {
  await launchWithRoutes(`/stop/${MARKET}`);
  expect(screen.getByText('Towards Harbour Stn')).toBeVisible();
  await tap(screen.getByTestId('across-the-road'));
  expect(pathname()).toBe(`/stop/${OPP_MARKET}`);
  expect(screen.getByText('Towards West Int')).toBeVisible();

  await open(`/stop/${STATION}`);
  expect(screen.queryByTestId('across-the-road')).toBeNull();
});

test('services left out of the reply follow the running ones, with what the timetable says', async () => {
  feed.services[MARKET].shift();
  await launchWithRoutes(`/stop/${MARKET}`);
  expect(spoken()).toEqual([
    expect.stringMatching(/^Bus 30 to Harbour Stn, 4 minutes.*Last bus 08:30/),
    'Bus 10 to East Int, No estimate, SBS Transit',
    'Bus 20 to East Int, Not running · first bus 18:05, SBS Transit',
  ]);
  expect(rows('idle-row')).toHaveLength(2);
  expect(screen.getByText('Last bus 08:30')).toBeVisible();
});

test('a live time wins over the timetable', async () => {
  feed.services[MARKET].push(wireService('20', bus(7, EAST_INT)));
  await launchWithRoutes(`/stop/${MARKET}`);
  expect(spoken()[1]).toMatch(/^Bus 20 to East Int, 7 minutes/);
  expect(screen.queryByText(/Not running/)).toBeNull();
});

test('"where to" keeps the services that go there after this stop, also offline', async () => {
  await launchWithRoutes(`/stop/${MARKET}`);
  await setOnline(false);
  const toVivoCity = [
    expect.stringMatching(/^Bus 10 to East Int, 3 stops to VivoCity/),
    expect.stringMatching(/^Bus 20 to East Int, 3 stops to VivoCity, Not run/),
  ];
  expect(await filtered('vivo')).toEqual(toVivoCity);
  expect(await filtered('pier way')).toEqual(toVivoCity);
  expect(await filtered('70041')).toEqual(toVivoCity);
  expect(screen.getAllByText('3 stops to VivoCity')).toHaveLength(2);
});

test('a tap on the filter readies it, so that its first key has its answer at once', async () => {
  await launchWithRoutes(`/stop/${MARKET}`);
  fireEvent(screen.getByTestId('board-filter'), 'focus');
  await wait(400);
  fireEvent.changeText(screen.getByTestId('board-filter'), 'vivo');
  expect(screen.getAllByText('3 stops to VivoCity')).toHaveLength(2);
  await wait();
});

test('a place behind this stop points to the stop across the road', async () => {
  await launchWithRoutes(`/stop/${MARKET}`);
  expect(await filtered('west int')).toEqual([]);
  expect(screen.getByText('Buses across the road go there.')).toBeVisible();
  await tap('Open Opp Market');
  expect(pathname()).toBe(`/stop/${OPP_MARKET}`);
});

test('a loop is named by its turn, and "where to" keeps only the visit that goes there', async () => {
  await launchWithRoutes(`/stop/${LIBRARY}`);
  expect(spoken('service-row')[0]).toMatch(/^Bus 40 Loop via .*3 min.*9 min/);

  const [outward] = await filtered('vivo');
  expect(outward).toMatch(/2 stops to VivoCity, 9 minutes/);
  const [homeward] = await filtered('west int');
  expect(homeward).toMatch(/1 stop to West Int, 3 minutes, second visit/);
  expect(outward + homeward).not.toMatch(/then/);
});

test('without routes the board works, and the filter says what it lacks', async () => {
  feed.intercept = (url) =>
    url.pathname.endsWith('/BusRoutes') ? [401, ''] : undefined;
  await launch(`/stop/${MARKET}`);
  await wait(30_000);
  expect(await filtered('east')).toHaveLength(1);
  expect(screen.getByText(/only bus numbers and last stops/)).toBeVisible();
  expect(screen.getAllByText('Bus routes could not be loaded.')).toHaveLength(
    2,
  );

  feed.intercept = () => undefined;
  await tap(screen.getByLabelText('Refresh'));
  await wait(2000);
  expect(await filtered('vivo')).toHaveLength(2);
});

describe('an empty reply', () => {
  const saved = [
    savedStop(MARKET, { services: ['10', '20'] }),
    savedStop(LIBRARY),
  ];
  beforeEach(() => void (feed.services = { [MARKET]: [], [LIBRARY]: [] }));

  test('by day may be an outage, on cards with or without picks and on the board', async () => {
    await launchWithRoutes('/saved', { saved });
    for (const code of [MARKET, LIBRARY]) {
      const card = within(screen.getByTestId(`saved-item-${code}`));
      expect(card.getByText(NO_SERVICE)).toBeVisible();
      expect(card.getByText(MAY_BE_DOWN)).toBeVisible();
    }
    const onCard = spoken();
    expect(onCard).toHaveLength(2);

    await open(`/stop/${MARKET}`);
    expect(screen.getByText(NO_SERVICE)).toBeVisible();
    expect(screen.getByText(MAY_BE_DOWN)).toBeVisible();
    expect(spoken().slice(0, 2)).toEqual(onCard);
  });

  test('at night is not, and the board gives each first bus', async () => {
    jest.setSystemTime(Date.parse('2027-01-06T02:00:00+08:00'));
    await launchWithRoutes(`/stop/${MARKET}`);
    expect(screen.getByText(NO_SERVICE)).toBeVisible();
    expect(screen.queryByText(MAY_BE_DOWN)).toBeNull();
    expect(spoken().map((label) => label.match(/first bus (\S+),/)[1])).toEqual(
      ['05:30', '18:05', '06:00'],
    );
  });
});
