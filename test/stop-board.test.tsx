import { wireBus, wireService } from '../scripts/fake-feed/wire';
import * as serviceRows from '../src/features/bus/domain/service-rows';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  open,
  rows,
  screen,
  setAppState,
  setOnline,
  START,
  tap,
  wait,
} from './support/launch';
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
    'Bus 73 Loop, back to Ang Mo Kio Int, arriving, second visit, seats available; then 16 minutes, scheduled, seats available, SBS Transit',
    'Bus 136 to Stop 00001, 1 minute, seats available, bendy, SBS Transit',
    'Bus 136 to Bedok Int, 7 minutes, limited standing, double deck, wheelchair accessible, SBS Transit',
  ]);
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
