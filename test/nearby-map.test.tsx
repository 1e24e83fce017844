// Both maps on the phone path, down to the props that MapLibre is given.
import { act, fireEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { wireRoute } from '../scripts/fake-feed/made-up-routes';
import { palettes } from '../src/core/theme/palettes';
import {
  feed,
  idsOf,
  launch,
  moveTo,
  pathname,
  screen,
  setAppState,
  tap,
  textOf,
  wait,
} from './support/launch';
import { BUGIS, northOfBugis, phone } from './support/phone';
import { savedStop } from './support/saved-items';

/** Pins are hidden from screen readers, which have the cards. */
const ALL = { includeHiddenElements: true };
const FAILED = 'The map is not available.';

const preview = () => within(screen.getByTestId('map-preview', ALL));
const full = () => within(screen.getByTestId('map-full'));
const pinsOn = (map) => map.queryAllByTestId(/^pin-\d/, ALL);
const partOf = (code, testID) =>
  within(preview().getByTestId(`pin-${code}`, ALL)).queryByTestId(testID, ALL);
const camera = () => full().getByTestId('native-camera').props;
const markerOf = (testID) =>
  full()
    .getAllByTestId('native-marker')
    .find((marker) => within(marker).queryByTestId(testID, ALL));

const openFullMap = () => tap(screen.getByLabelText('Open the full map'));

async function send(
  event,
  nativeEvent,
  target = full().getByTestId('native-map'),
) {
  fireEvent(target, event, { nativeEvent });
  await wait(500);
}

test('the preview numbers the nearest pins as their cards, and saved stops stand out', async () => {
  await launch();
  const cards = idsOf('stop-card-');
  const numberOf = (code) => textOf(preview().getByTestId(`pin-${code}`, ALL));
  expect(pinsOn(preview())).toHaveLength(30);
  expect(cards.slice(0, 7).map(numberOf)).toEqual([
    '1',
    '2',
    '3',
    '4',
    '5',
    '',
    '',
  ]);

  await tap(preview().getByTestId(`pin-${cards[6]}`, ALL));
  expect(pathname()).toBe(`/stop/${cards[6]}`);
  await tap(screen.getByTestId('save-toggle'));
  await tap(screen.getByLabelText('Back'));
  expect(numberOf(cards[6])).toBe('7');
  expect(partOf(cards[6], 'disc')).toHaveStyle({
    backgroundColor: palettes.light.amber,
  });
});

test('the preview waits for the first times, and the full map does not', async () => {
  feed.intercept = (url) =>
    url.searchParams.has('BusStopCode') ? 'hang' : undefined;
  await launch();
  expect(idsOf('stop-card-')[0]).toBe('01039');
  expect(screen.queryByTestId('native-map')).toBeNull();
  await tap(screen.getByTestId('map-surface'));
  expect(full().getByTestId('native-map')).toBeVisible();
  expect(pinsOn(preview())).toEqual([]);
});

test('a tap on a pin or a name opens its board, and Back finds the map as it was left', async () => {
  await launch('/', { saved: [savedStop('01119', { label: 'Gym' })] });
  await openFullMap();
  expect(pinsOn(full())).toHaveLength(30);
  expect(textOf(full().getByTestId('name-01119', ALL))).toBe('4 Gym');

  const center = [BUGIS.longitude, BUGIS.latitude];
  await send('regionDidChange', { center, zoom: 17, userInteraction: true });
  const map = full().getByTestId('native-map');
  await send('press', { lngLat: [103.9, 1.4] });
  expect(pathname()).toBe('/');

  // iOS reports a marker's own place, whichever part of it was tapped.
  const name = markerOf('name-01119');
  await send('press', { lngLat: name.props.lngLat }, name);
  expect(pathname()).toBe('/stop/01119');
  expect(screen.queryByTestId('map-full')).toBeNull();

  await act(async () => router.back());
  await wait();
  expect(full().getByTestId('native-map')).toBe(map);
  expect(camera().center).toBeUndefined();
  await tap(screen.getByLabelText('Show all nearby stops'));
  expect(camera().zoom).toBeLessThan(17);
});

test('the full map follows a walk, and closes if permission is withdrawn', async () => {
  await launch();
  await openFullMap();
  const dotLatitude = () => markerOf('user-dot').props.lngLat[1];
  const { center } = camera();

  await moveTo(northOfBugis(40));
  expect(dotLatitude()).toBeCloseTo(northOfBugis(40).latitude, 6);
  expect(camera().center).toEqual(center);

  await moveTo(northOfBugis(600));
  expect(dotLatitude()).toBeCloseTo(northOfBugis(600).latitude, 6);
  expect(camera().center[1]).toBeGreaterThan(center[1]);
  expect(markerOf('pin-01039')).toBeUndefined();

  await setAppState('background');
  phone.permission = { status: 'denied', granted: false, canAskAgain: false };
  await setAppState('active');
  await wait(1000);
  expect(screen.getByTestId('permission-card')).toBeVisible();
});

test('with routes, a card says where its buses go, its pin points there and its road is traced', async () => {
  const stop = (BusStopCode, Description, metresEast) => ({
    BusStopCode,
    Description,
    RoadName: 'Long Rd',
    Latitude: BUGIS.latitude,
    Longitude: BUGIS.longitude + metresEast / 111_167,
  });
  feed.stops = [
    stop('10001', 'Blk 1', 0),
    stop('10011', 'Blk 2', 300),
    stop('10021', 'Eastside Int', 900),
    { ...stop('10031', 'Westside Int', -1200), RoadName: 'Other Rd' },
  ];
  feed.routes = wireRoute('7', ['10031', '10001', '10011', '10021']);
  await launch();
  await wait(5000);

  expect(screen.getByTestId('stop-card-10001')).toHaveTextContent(
    /10001 · Long Rd\s(· )?towards Eastside Int/,
  );
  expect(partOf('10001', 'arrow')).toHaveStyle({
    transform: [{ rotate: '90deg' }],
  });
  const [road] = preview().getByTestId('native-source').props.data.features;
  expect(road.geometry.coordinates).toEqual(
    feed.stops
      .slice(0, 2)
      .map(({ Longitude, Latitude }) => [
        expect.closeTo(Longitude, 4),
        expect.closeTo(Latitude, 4),
      ]),
  );
  // The online tiles cover the traced roads wherever they load.
  expect(preview().getByTestId('native-layer').props.beforeId).toBe('online');
});

test('a broken map keeps its pins and the list, and is tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.isMapBroken = true;
  await launch();
  await wait(3000);
  logged.mockRestore();
  expect(screen.getByText(FAILED)).toBeVisible();
  expect(idsOf('stop-card-')[0]).toBe('01039');
  expect(pinsOn(preview())).toHaveLength(30);

  phone.isMapBroken = false;
  await wait(5000);
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(preview().getByTestId('native-map')).toBeVisible();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});
