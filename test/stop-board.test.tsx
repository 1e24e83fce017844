import { within } from 'expo-router/testing-library';
import {
  numberedServices,
  wireBus,
  wireService,
} from '../scripts/fake-feed/wire';
import { palettes } from '../src/core/theme/palettes';
import * as serviceRows from '../src/features/bus/domain/service-rows';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  open,
  pathname,
  pullToRefresh,
  rows,
  screen,
  setAppState,
  setOnline,
  START,
  tap,
  type,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { savedStop } from './support/saved-items';

const bus = (seconds, fields?) => wireBus(START + seconds * 1000, fields);
const spokenRows = () => rows('service-row').map(labelOf);

test('each row is one sentence: direction, loop, visit and timetable marks', async () => {
  const loop = {
    OriginCode: '54009',
    DestinationCode: '54009',
    Type: '',
    Feature: '',
  };
  feed.services['66271'] = [
    wireService('136', bus(450, { Load: 'LSD' })),
    wireService(
      '136',
      bus(90, { DestinationCode: '00001', Type: 'BD', Feature: '' }),
    ),
    wireService(
      '73',
      bus(30, { ...loop, VisitNumber: '2' }),
      bus(990, { ...loop, Monitored: 0 }),
    ),
  ];
  await launch('/stop/66271');
  expect(spokenRows()).toEqual([
    'Bus 73 Loop, back to Ang Mo Kio Int, arriving, second visit, seats available, no wheelchair ramp; then 16 minutes, scheduled, seats available, no wheelchair ramp, SBS Transit',
    'Bus 136 to Stop 00001, 1 minute, seats available, bendy, no wheelchair ramp, SBS Transit',
    'Bus 136 to Bedok Int, 7 minutes, limited standing, double deck, wheelchair accessible, SBS Transit',
  ]);
});

test('a bus with no time keeps its load and type, and a service with none says so', async () => {
  const untimed = bus(0, { EstimatedArrival: '', Load: 'SDA' });
  feed.services['01012'] = [
    wireService('2', bus(90), untimed),
    wireService('7', untimed),
    wireService('12'),
  ];
  await launch('/stop/01012');
  const vehicle = 'standing available, double deck, wheelchair accessible';
  expect(spokenRows()).toEqual([
    expect.stringContaining(`; then time unknown, ${vehicle}, SBS`),
    `Bus 7 to Bedok Int, time unknown, ${vehicle}, No estimate, SBS Transit`,
    'Bus 12, No estimate, SBS Transit',
  ]);
  expect(screen.getAllByText('No estimate')).toHaveLength(2);
});

test('a bus with no ramp is drawn in red, unless nothing is known of the vehicle', async () => {
  feed.services['01012'] = [
    wireService('2', bus(90)),
    wireService('7', bus(90, { Feature: '' })),
    wireService('12', bus(90, { Feature: '', Load: '', Type: '' })),
  ];
  await launch('/stop/01012');
  const hasRed = (row) =>
    row.findAllByProps({ stroke: palettes.light.red }).length > 0;
  expect(rows('service-row').map(hasRed)).toEqual([false, true, false]);

  await tap('Key');
  expect(screen.getByText('No wheelchair ramp')).toBeVisible();
  expect(screen.getByText('Limited standing')).toBeVisible();
});

test('a vague destination gets its road, and only a bus that ends elsewhere names its own', async () => {
  feed.stops.push({
    BusStopCode: '67671',
    Description: 'Blk 471A',
    RoadName: 'Sengkang West Way',
    Latitude: 1.39,
    Longitude: 103.87,
  });
  const loopFrom = (OriginCode) => ({ OriginCode, DestinationCode: '54009' });
  feed.services['01012'] = [
    wireService('2', bus(90, { DestinationCode: '67671' }), bus(400)),
    wireService('73', bus(90, loopFrom('01013')), bus(400, loopFrom('54009'))),
  ];
  await launch('/stop/01012');
  const [two, loop] = rows('service-row');
  expect(within(two).getByText('Blk 471A, Sengkang West Way')).toBeVisible();
  expect(within(two).getByText('to Bedok Int')).toBeVisible();
  expect(within(loop).getAllByText(/Ang Mo Kio Int/)).toHaveLength(1);
  expect(loop).toHaveTextContent(/Loop, back to Ang Mo Kio Int/);
});

test('a saved stop shows its label and its picks first, and a tap on a row stores nothing', async () => {
  await launch('/stop/01012', {
    saved: [savedStop('01012', { label: 'Home', services: ['4'] })],
  });
  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  expect(
    screen.getByText('Hotel Grand Pacific · 01012 · Victoria St'),
  ).toBeVisible();
  expect(spokenRows()[0]).toMatch(/^Bus 4 to Bedok Int, one of My buses/);

  const stored = phone.storage.get('saved');
  await tap(rows('service-row')[1]);
  expect(pathname()).toBe('/bus/1');
  expect(phone.storage.get('saved')).toBe(stored);
});

test('all 50 services are drawn, and the filter keeps them by number or destination', async () => {
  feed.services['01012'] = [
    ...numberedServices(49, START),
    wireService('12e', bus(90, { DestinationCode: '54009' })),
  ];
  await launch('/stop/01012');
  const filtered = async (query) => {
    await type('board-filter', query);
    return spokenRows().map((label) => label.split(' ')[1]);
  };
  expect(spokenRows()).toHaveLength(50);
  expect(await filtered('12')).toEqual(['12', '12e']);
  expect(await filtered('Bus 12E')).toEqual(['12e']);
  expect(await filtered(' ang  mo')).toEqual(['12e']);
  expect(await filtered('zzz')).toEqual([]);

  await tap(screen.getByLabelText('Clear the filter'));
  expect(spokenRows()).toHaveLength(50);
});

test('a pull and Refresh both ask again', async () => {
  await launch('/stop/01012');
  await wait(4000);
  await pullToRefresh('service-list');
  expect(screen.getByText('Updated 08:00:05')).toBeVisible();
  await wait(4000);
  await tap(screen.getByLabelText('Refresh'));
  expect(screen.getByText('Updated 08:00:09')).toBeVisible();
});

test('a stop newer than the list is loading, then unavailable, then live, and never a wrong code', async () => {
  feed.intercept = (url) =>
    url.pathname.endsWith('/BusArrival') ? 'hang' : undefined;
  await launch('/stop/99999');
  await wait(3000);
  expect(screen.getByLabelText('Loading bus times')).toBeVisible();
  expect(screen.queryByText(/not in the stop list/)).toBeNull();

  await wait(5000);
  expect(
    screen.getByText('Live bus times unavailable right now'),
  ).toBeVisible();
  expect(screen.queryByText(/not in the stop list/)).toBeNull();

  feed.intercept = () => undefined;
  await wait(30_000);
  expect(spokenRows()).toHaveLength(5);
  expect(screen.getByTestId('save-toggle')).toBeVisible();
});

test('with no stop list it says why names are missing, and Refresh fetches the list', async () => {
  feed.intercept = (url) =>
    url.pathname.endsWith('/BusStops') ? [401, ''] : undefined;
  await launch('/stop/01012');
  // By now the list's own retries are far apart.
  await wait(100_000);
  expect(
    screen.getByText('No stop names yet. The stop list could not be loaded.'),
  ).toBeVisible();
  expect(spokenRows()[0]).toMatch(/^Bus 1, \d+ minute|^Bus 1, arriving/);

  feed.intercept = () => undefined;
  await tap(screen.getByLabelText('Refresh'));
  await wait(1500);
  expect(screen.getByText('Hotel Grand Pacific')).toBeVisible();
  expect(screen.queryByText(/No stop names yet/)).toBeNull();
});

test('stale rows keep counting, and go at 5 minutes', async () => {
  feed.services['01012'] = [wireService('12', bus(30), bus(630))];
  await launch('/stop/01012');
  await setOnline(false);
  await wait(120_000);
  expect(spokenRows()[0]).toMatch(/^Bus 12 to Bedok Int, not live, 8 minutes/);
  await wait(180_000);
  expect(spokenRows()).toEqual([]);
  expect(screen.getByText('Last updated 08:00:00')).toBeVisible();
  await setOnline(true);
  expect(spokenRows()[0]).toMatch(/^Bus 12 to Bedok Int, 5 minutes/);
});

test('times that grew old in the background are not shown as live', async () => {
  await launch('/stop/01012');
  await setAppState('background');
  await wait(60_000);
  feed.fault = 'hang';
  await setAppState('active');
  expect(spokenRows()[0]).toMatch(/not live/);
  await wait(8000);
  expect(
    screen.getByText('Live bus times unavailable right now'),
  ).toBeVisible();
});

test('it draws what the card knew before any reply', async () => {
  await launch();
  feed.fault = 'hang';
  await tap(screen.getByTestId('stop-card-01039'));
  expect(spokenRows()).toHaveLength(5);
});

test.each([
  ['/stop/1012', 'No buses currently in service at this stop.'],
  ['/stop/99999', 'Stop 99999 is not in the stop list.'],
  ['/stop/my-secret', 'That is not a bus stop code.'],
  ['/station/constructor', 'There is no such station.'],
  ['/line/XYZ', 'There is no such line.'],
  ['/no/such/page', 'There is no such page.'],
])('%s says "%s"', async (path, message) => {
  feed.services = { '01012': [], 99999: [] };
  await launch(path);
  await wait(1500);
  expect(screen.getByText(message)).toBeVisible();
  expect(feed.askedStops().join('')).toMatch(/^\d*$/);
});

test('a screen that throws shows a way back, with Saved intact', async () => {
  await launch('/alerts', { saved: [savedStop('01012')] });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest
    .spyOn(serviceRows, 'serviceRows')
    .mockImplementation(() => {
      throw new Error('A bug');
    });
  await open('/stop/01013');
  broken.mockRestore();
  await tap('Go to Saved');
  logged.mockRestore();
  expect(idsOf('saved-item-')).toEqual(['01012']);
});
