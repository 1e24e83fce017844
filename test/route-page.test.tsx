import {
  NO_BUS,
  wireHours,
  wireRoute,
} from '../scripts/fake-feed/made-up-routes';
import { FAULTS } from '../scripts/fake-feed/fake-feed';
import { wireBus, wireService } from '../scripts/fake-feed/wire';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  pathname,
  relaunch,
  SAMPLE,
  screen,
  setOnline,
  START,
  tap,
  textOf,
  wait,
} from './support/launch';
import { phone } from './support/phone';

const MINUTE = 60_000;
const OUT = ['10499', '04151', '01012', '01112', '77009'];
const BACK = ['77009', '01059', '01119', '01019', '10499'];

const isForRoutes = (url: URL) => url.pathname.endsWith('/BusRoutes');
const stopsShown = () => idsOf('route-stop-');
const hoursShown = () => textOf(screen.getByTestId('route-hours'));
const liveRows = () => screen.getAllByTestId('service-row').map(labelOf);

async function launchWithRoutes(path: string, options = {}) {
  await launch(path, options);
  await wait(3000);
}

beforeEach(() => {
  feed.routes = [
    ...wireRoute(
      '12e',
      OUT,
      wireHours(['0545', '2400'], ['0600', '0040'], NO_BUS),
    ),
    ...wireRoute('12e', BACK, { Direction: 2 }),
    ...wireRoute('73', ['54009', '66271', '52009', '66271', '54009']),
    ...wireRoute('136', ['54009', '66271', '65009']),
    ...wireRoute('136', ['65009', '66271', '54009'], { Direction: 2 }),
  ];
  const bound = (minutes: number, DestinationCode: string) =>
    wireBus(START + minutes * MINUTE, { DestinationCode });
  feed.services['01012'] = [
    wireService('12e', bound(5.5, '77009')),
    wireService('7', bound(2.5, '84009')),
  ];
  feed.services['66271'] = [
    wireService('136', bound(3.5, '65009')),
    wireService('136', bound(9.5, '54009')),
  ];
});

test('a board row opens its route, with live times, hours and the stops ahead', async () => {
  await launchWithRoutes('/stop/01012');
  await tap(screen.getByLabelText(/^Bus 12e/));

  expect(pathname()).toBe('/bus/12e');
  expect(screen.getByText('to Pasir Ris Int · SBS Transit')).toBeOnTheScreen();
  expect(liveRows()).toEqual([expect.stringMatching(/^Bus 12e.* 5 minutes/)]);
  expect(hoursShown()).toBe('Today 05:45 – 00:00');
  expect(stopsShown()).toEqual(['01012', '01112', '77009']);
  expect(labelOf(screen.getByTestId('route-stop-77009'))).toMatch(/2 stops$/);

  await tap('2 earlier stops');
  expect(stopsShown()).toEqual(OUT);
  await tap(screen.getByTestId('route-stop-01112'));
  expect(pathname()).toBe('/stop/01112');
});

test('the other direction starts from the stop across the road', async () => {
  await launchWithRoutes('/bus/12e?stop=01012');
  await tap(screen.getByLabelText('Other direction'));

  expect(screen.getByText('At Bras Basah Cplx')).toBeOnTheScreen();
  expect(stopsShown()).toEqual(['01019', '10499']);
});

test('with no stop it shows the whole route, and asks for no times', async () => {
  await launchWithRoutes('/bus/Bus%2012E');
  expect(stopsShown()).toEqual(OUT);

  await tap(screen.getByLabelText('Other direction'));
  expect(stopsShown()).toEqual(BACK);
  expect(feed.askedStops()).toEqual([]);
});

test('where both directions call, each has its own times and stops', async () => {
  await launchWithRoutes('/bus/136?stop=66271&to=54009');
  expect(liveRows()).toEqual([expect.stringContaining('9 minutes')]);
  expect(stopsShown()).toEqual(['66271', '54009']);

  await tap(screen.getByLabelText('Other direction'));
  expect(liveRows()).toEqual([expect.stringContaining('3 minutes')]);
  expect(stopsShown()).toEqual(['66271', '65009']);
});

test('a loop is named by its turn, and has no other direction', async () => {
  await launchWithRoutes('/bus/73?stop=54009');
  expect(
    screen.getByText('Loop via Toa Payoh Int · SBS Transit'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Other direction')).toBeNull();
});

test('at a route’s last stop there are no times to board by', async () => {
  await launchWithRoutes('/bus/12e?stop=77009&to=77009');
  expect(screen.getByText('The route ends here.')).toBeOnTheScreen();
  expect(screen.queryByTestId('route-hours')).toBeNull();
});

test.each([
  ['2027-01-10T00:30', 'Today 06:00 – 00:40', null],
  ['2027-01-10T02:00', 'No bus today', null],
  ['2027-02-08T12:00', 'No bus today', /^Public holiday/],
  ['2099-01-05T12:00', 'Today 05:45 – 00:00', /holidays are not known/],
])('at %s the hours read “%s”', async (time, hours, note) => {
  jest.setSystemTime(Date.parse(`${time}:00+08:00`));
  await launchWithRoutes('/bus/12e');
  expect(hoursShown()).toBe(hours);
  expect(screen.queryAllByText(note ?? /holiday/i)).toHaveLength(note ? 1 : 0);
});

test.each([
  ['/bus/999', 'Bus 999 is not in the list of routes.', []],
  ['/bus/12e?stop=84009', 'Bus 12e does not call at Bedok Int.', OUT],
  ['/bus/12e?stop=abc', 'That is not a bus stop code.', OUT],
])('%s says what is wrong', async (path, message, stops) => {
  await launchWithRoutes(path);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(stopsShown()).toEqual(stops);
});

test('without routes the live times still show, and Try again brings the rest', async () => {
  feed.intercept = (url) => (isForRoutes(url) ? FAULTS[503] : undefined);
  await launch('/bus/12e?stop=01012');
  expect(screen.getByText('Loading bus routes…')).toBeOnTheScreen();

  await wait(10_000);
  expect(screen.getByText('Bus routes could not be loaded.')).toBeOnTheScreen();
  expect(liveRows()).toEqual([expect.stringContaining('5 minutes')]);

  feed.intercept = () => undefined;
  await tap('Try again');
  await wait(2000);
  expect(stopsShown()).toEqual(['01012', '01112', '77009']);
});

test('offline with no routes it says so, and they come with the connection', async () => {
  phone.isOnline = false;
  await launchWithRoutes('/bus/12e');
  expect(
    screen.getByText('Connect to the internet to load bus routes.'),
  ).toBeOnTheScreen();

  await setOnline(true);
  await wait(4000);
  expect(stopsShown()).toEqual(OUT);
});

test('the routes are asked for after the times and the stops, then open offline', async () => {
  await launchWithRoutes('/stop/01012');
  const asked = feed.requests.map((url) => url.pathname.split('/').pop());
  expect(asked.indexOf('BusRoutes')).toBeGreaterThan(
    asked.lastIndexOf('BusStops'),
  );
  expect(asked.indexOf('BusRoutes')).toBeGreaterThan(
    asked.indexOf('BusArrival'),
  );

  phone.isOnline = false;
  await relaunch('/bus/12e');
  expect(stopsShown()).toEqual(OUT);
});

test('a week-old list is shown, then replaced', async () => {
  await launchWithRoutes('/bus/73');
  feed.routes = feed.routes.map((row) =>
    row.BusStopCode === '52009' ? { ...row, BusStopCode: '53009' } : row,
  );
  await relaunch('/bus/73');
  await wait(3000);
  expect(stopsShown()).toContain('52009');

  jest.setSystemTime(START + 8 * 24 * 60 * MINUTE);
  await relaunch('/bus/73');
  await wait(5000);
  expect(stopsShown()).toContain('53009');
});

test('a damaged stored list is downloaded again', async () => {
  await launchWithRoutes('/bus/12e');
  const key = 'routes.lta.1.0';
  phone.storage.set(
    key,
    JSON.stringify(JSON.parse(phone.storage.get(key)).slice(1)),
  );

  await relaunch('/bus/12e');
  await wait(3000);
  expect(stopsShown()).toEqual(OUT);
});

test('the sample has routes, with no key', async () => {
  await launchWithRoutes('/bus/12?stop=01012', { env: SAMPLE });
  expect(stopsShown()).toEqual(['01012', '01112', '77009']);
  expect(liveRows()).toEqual([
    expect.stringMatching(/^Bus 12 to Pasir Ris Int/),
  ]);
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
});
