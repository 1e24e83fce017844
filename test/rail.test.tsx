import { act, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { railNetwork } from '../src/features/rail/data/reference';
import {
  idsOf,
  labelOf,
  launch,
  LIVE,
  open,
  pathname,
  pullToRefresh,
  rows,
  SAMPLE,
  screen,
  setAppState,
  setOnline,
  tap,
  textOf,
  wait,
} from './support/launch';
import { storedItems } from './support/saved-gestures';
import { savedStation } from './support/saved-items';

const setTime = (time) => jest.setSystemTime(Date.parse(`${time}+08:00`));

async function returnOfflineAt(time) {
  await setOnline(false);
  await setAppState('background');
  setTime(time);
  await setAppState('active');
}

const direction = (index) =>
  within(screen.getAllByTestId('train-direction')[index]);

/** A direction's rows, each with only the time in the column marked as today. */
const todaysTrains = (index) =>
  direction(index)
    .getAllByTestId('train-row')
    .map(
      (row) =>
        `${textOf(row.children[0])} ${textOf(within(row).getByTestId('train-today'))}`,
    );

const todayHeading = () =>
  textOf(
    direction(0).getAllByTestId('train-today', {
      includeHiddenElements: true,
    })[0],
  );

const directionNames = () =>
  screen
    .getAllByTestId('train-direction')
    .map((card) => textOf(within(card).getByRole('heading')));

const lastTrains = () => screen.queryAllByTestId('last-train').map(textOf);

async function setRailSources(health) {
  await tap('Sample data');
  const control = within(screen.getByLabelText('Crowd and alerts'));
  await tap(control.getByText(health));
  await tap(screen.getByLabelText('Close'));
}

describe('a station', () => {
  test('every one opens, and none counts down', async () => {
    await launch('/station/JUR', { env: SAMPLE });
    for (const { id, name } of railNetwork.stations) {
      await act(async () => router.setParams({ id }));
      const page = textOf(screen.getByTestId('station-times'));
      expect(page).toMatch(/Mon–FriSatSun, PH|No times have been found/);
      expect(page).not.toMatch(/\d min|undefined|null/);
      expect(screen.getAllByText(name)[0]).toBeVisible();
    }
  }, 300_000);

  test.each([
    ['2027-01-06T08:00', 'TodayMon–Fri', '05:16'],
    ['2027-01-09T00:10', 'TonightMon–Fri', '05:16'],
    ['2027-01-09T05:00', 'TodaySat', '05:16'],
    ['2027-01-11T00:10', 'TonightSun, PH', '05:35'],
    ['2027-08-09T08:00', 'TodaySun, PH', '05:35'],
  ])('at %s marks %s', async (time, heading, first) => {
    setTime(time);
    await launch('/station/JUR');
    expect(todayHeading()).toBe(heading);
    expect(todaysTrains(0)[0]).toBe(`First train ${first}`);
    expect(
      screen.getByText('Rail timings are scheduled reference, not live'),
    ).toBeVisible();
    expect(screen.queryByText(/holidays are not known/)).toBeNull();
  });

  test('the mark moves as the day turns, and says when holidays are not known', async () => {
    setTime('2040-01-07T03:59:50');
    await launch('/station/JUR');
    expect(todayHeading()).toBe('TonightMon–Fri');
    await wait(10_000);
    expect(todayHeading()).toBe('TodaySat');
    expect(screen.getByText(/holidays are not known/)).toBeVisible();
  });

  test.each([
    [
      'JUR',
      0,
      [
        'First train 05:16',
        'Last to Marina South Pier 22:46',
        'Last to Toa Payoh 23:28',
        'Last to Ang Mo Kio 00:17',
      ],
    ],
    [
      'JUR',
      1,
      [
        'First train 05:42',
        'Last train 23:42',
        'Last for Changi Airport, changing at Tanah Merah 22:57',
      ],
    ],
    [
      'AMK',
      0,
      [
        'First to Yishun 05:07',
        'First to Jurong East 05:17',
        'Last to Jurong East 00:18',
        'Last to Kranji 00:33',
      ],
    ],
    ['CC1', 4, ['First train 05:37', 'Last train 23:56']],
    ['CC33', 3, ['First train 05:59', 'Last to Bartley 23:52']],
    ['PE1', 0, ['First train 05:24', 'Last train Not known']],
  ])('%s names each train of direction %d', async (id, index, trains) => {
    await launch(`/station/${id}`);
    expect(todaysTrains(index)).toEqual(trains);
  });

  test('a row is one spoken phrase, with today first', async () => {
    setTime('2027-01-10T08:00');
    await launch('/station/AMK');
    expect(labelOf(direction(0).getAllByTestId('train-row')[0])).toBe(
      'First to Yishun, Today, Sundays and holidays no such train, weekdays 05:07, Saturdays 05:07',
    );
  });

  test.each([
    [
      'CC4',
      ['Anticlockwise · next Nicoll Highway', 'Clockwise · next Bayfront'],
    ],
    [
      'SE1',
      ['East Loop (inner) · next Sengkang', 'East Loop (outer) · next Rumbia'],
    ],
    ['STC', ['East Loop · next Compassvale or Ranggung']],
  ])('%s names the next station on its loop', async (code, names) => {
    await launch(`/station/${code}`);
    expect(directionNames()).toEqual(expect.arrayContaining(names));
  });

  test.each([
    ['SKG', /These times are approximate/],
    ['XPO', /before the line was extended on 26 Dec 2026/],
    ['DT1', /To Sungei Bedok.*Last to Expo/],
    ['CC1', /first train runs on to Prince Edward Road/],
  ])('%s qualifies its times', async (id, note) => {
    await launch(`/station/${id}`);
    expect(screen.getByTestId('station-times')).toHaveTextContent(note);
  });

  test.each([
    ['EW24', 'JUR'],
    ['ns01', 'JUR'],
    ['ew%2024', 'JUR'],
    ['ce1', 'BFT'],
  ])('/station/%s opens, and is saved as %s', async (code, id) => {
    await launch(`/station/${code}`);
    await tap(screen.getByTestId('save-toggle'));
    expect(storedItems().map(({ refId }) => refId)).toEqual([id]);
  });

  test('a code that no station has says so', async () => {
    await launch('/station/NS6');
    expect(screen.getByText('There is no such station.')).toBeVisible();
  });

  test('a disruption is flagged above the times, and told in full below', async () => {
    await launch('/station/NE12', { env: SAMPLE });
    expect(screen.getByTestId('station-times')).toHaveTextContent(
      /North East Line · Disrupted.*First train.*signal fault/,
    );
    await tap('North East Line · Disrupted');
    expect(pathname()).toBe('/line/NEL');
  });
});

describe('a saved station', () => {
  test('shows tonight’s last trains as clock times, marked as scheduled', async () => {
    await launch('/saved', { saved: [savedStation('JUR')] });
    expect(lastTrains()).toEqual([
      'To Marina South Pier22:46',
      'Only to Ang Mo Kio00:17',
      'To Pasir Ris23:42',
      'To Tuas Link00:25',
    ]);
    expect(screen.getByText('Last trains tonight · scheduled')).toBeVisible();
    expect(screen.getByText('Crowd unknown')).toBeVisible();
    expect(screen.queryByText(/Disrupted|Status not/)).toBeNull();
  });

  test('keeps to Friday’s trains after midnight, and marks rough times', async () => {
    setTime('2027-01-09T00:10');
    const { id } = railNetwork.stationAt('SW1');
    await launch('/saved', { saved: [savedStation(id)] });
    expect(lastTrains()[0]).toBe('West Loop (inner) · next Farmwayabout 00:32');
  });

  test('says "Disrupted" only while its own line is', async () => {
    const { id } = railNetwork.stationAt('NE12');
    const saved = [savedStation(id), savedStation('JUR')];
    await launch('/saved', { env: SAMPLE, saved });
    expect(screen.getByTestId(`saved-item-${id}`)).toHaveTextContent(
      /Disrupted/,
    );
    expect(screen.getAllByText('Disrupted')).toHaveLength(1);

    await returnOfflineAt('2027-01-06T11:00');
    expect(screen.queryByText('Disrupted')).toBeNull();
  });
});

describe('with no source of status', () => {
  test.each(['/alerts', '/station/DBG', '/line/NEL'])(
    '%s says so once, and offers LTA’s page',
    async (path) => {
      const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
      await launch(path);
      expect(screen.getAllByText('Status not available')).toHaveLength(1);
      expect(
        screen.queryByText(/Normal service|Disrupted|unavailable/),
      ).toBeNull();

      await tap(screen.getByRole('link', { name: /LTA’s train status page/ }));
      expect(openURL).toHaveBeenLastCalledWith(
        'https://www.mytransport.sg/trainstatus',
      );
    },
  );

  test('Alerts still leads to every line’s stations', async () => {
    await launch('/alerts');
    expect(idsOf('line-status-')).toEqual(
      railNetwork.lines.map(({ code }) => code),
    );
    await tap(screen.getByTestId('line-status-NSL'));
    for (const { code, segments } of railNetwork.lines) {
      await act(async () => router.setParams({ code }));
      expect(idsOf('line-station-')).toEqual(
        segments.flatMap((part) => part.stationCodes),
      );
    }
  });
});

describe('with a source of status', () => {
  test('a disrupted line’s page marks its stations, and its alert is no button', async () => {
    await launch('/line/NEL', { env: { ...LIVE, RAIL_SAMPLE: '1' } });
    expect(screen.getByText('Sample data')).toBeVisible();
    expect(screen.getByText(/signal fault/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /signal fault/ })).toBeNull();
    expect(
      rows(/^line-station-/)
        .filter((row) => textOf(row).endsWith('Affected'))
        .map((row) => row.props.testID.split('-').pop()),
    ).toEqual(['NE9', 'NE10', 'NE11', 'NE12']);
  });

  test.each(['/alerts', '/station/JUR', '/line/NSL'])(
    '%s shows the time of a status, and lets it age out',
    async (path) => {
      await launch(path, { env: SAMPLE });
      expect(screen.getByText('Updated 08:00:00')).toBeVisible();
      expect(screen.getAllByText('Normal service')[0]).toBeVisible();

      await returnOfflineAt('2027-01-06T11:00');
      expect(screen.queryByText(/^(Normal service|Disrupted)$/)).toBeNull();
      expect(screen.getAllByText('Status not available')).toHaveLength(1);
      expect(screen.getByText('Last updated 08:00:00')).toBeVisible();
    },
  );

  test('an old disruption stays, as a thing of the past', async () => {
    await launch('/line/NEL', { env: SAMPLE });
    await returnOfflineAt('2027-01-06T11:00');
    expect(screen.getByText('Was disrupted')).toBeVisible();
    expect(screen.getByText(/signal fault/)).toBeVisible();
    expect(screen.queryByText('Affected')).toBeNull();
  });

  test('alerts outlive a failure, which is retried when its minute is up', async () => {
    await launch('/alerts', { env: SAMPLE });
    await setRailSources('Failing');
    await pullToRefresh('alerts-list');
    expect(screen.getByText('Updated 08:00:00')).toBeVisible();

    await wait(60_000);
    expect(screen.getByText('Last updated 08:00:00')).toBeVisible();
    expect(screen.getByText('Disrupted')).toBeVisible();

    await setRailSources('Working');
    await open('/line/NEL');
    expect(screen.getByText('Last updated 08:00:00')).toBeVisible();
    await wait(60_000);
    expect(screen.getByText(/^Updated 08:02:0[01]$/)).toBeVisible();
  });
});
