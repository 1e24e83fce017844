import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { railNetwork } from '../src/features/rail/data/reference';
import {
  idsOf,
  launch,
  LIVE,
  open,
  pullToRefresh,
  relaunch,
  rows,
  SAMPLE,
  screen,
  tap,
  textOf,
  type,
  wait,
} from './support/launch';

test('every station and line opens, and none counts down', async () => {
  await launch('/station/JUR', { env: SAMPLE });
  for (const { id, name } of railNetwork.stations) {
    await act(async () => router.setParams({ id }));
    expect(screen.getByTestId('station-times')).toHaveTextContent(/Weekdays/);
    expect(screen.getByTestId('station-times')).not.toHaveTextContent(
      /\d min|undefined|null/,
    );
    expect(screen.getAllByText(name)[0]).toBeVisible();
  }
  await open('/line/NSL');
  for (const { code, segments } of railNetwork.lines) {
    await act(async () => router.setParams({ code }));
    expect(idsOf('line-station-')).toEqual(
      segments.flatMap((part) => part.stationCodes),
    );
  }
}, 300_000);

test.each([
  ['JUR', /only to Toa PayohDaily 23:28.*only to Ang Mo KioDaily 00:17 \+1/],
  ['AMK', /Earlier train, only to YishunWeekdays 05:07/],
  ['SKG', /These times are approximate/],
  ['XPO', /before the line was extended on 26 Dec 2026/],
])('%s qualifies its times', async (id, note) => {
  await launch(`/station/${id}`);
  expect(screen.getByTestId('station-times')).toHaveTextContent(note);
});

test('with a key, rail status is not available unless samples are asked for', async () => {
  await launch('/alerts');
  expect(screen.getAllByText('Status not available')).toHaveLength(9);
  expect(
    screen.getByText('This app has no source of live rail status.'),
  ).toBeVisible();
  await relaunch('/line/NEL', { env: { ...LIVE, RAIL_SAMPLE: '1' } });
  expect(screen.getByText('Sample data')).toBeVisible();
  expect(screen.getByText('Disrupted')).toBeVisible();
});

test('alerts refresh at most once in 60 s, and outlive a failure', async () => {
  await launch('/alerts', { env: SAMPLE });
  await tap('Sample data');
  await tap(screen.getAllByText('Failing')[0]);
  await tap(screen.getByLabelText('Close'));
  await pullToRefresh('alerts-list');
  expect(screen.getByText('Updated 08:00:00')).toBeVisible();

  await wait(60_000);
  await pullToRefresh('alerts-list');
  expect(screen.getByText('Last updated 08:00:00')).toBeVisible();
  expect(screen.getByText('Disrupted')).toBeVisible();
});

test('the last 10 queries survive a relaunch, and can be cleared', async () => {
  await launch('/search');
  for (const query of [...'abcdefghijk', ' K ']) {
    await type('search-field', query);
    fireEvent(screen.getByTestId('search-field'), 'submitEditing');
  }
  await wait();
  await relaunch('/search');
  expect(rows('recent-query').map(textOf).join('')).toBe('Kjihgfedcb');
  await tap('Clear recent searches');
  expect(rows('recent-query')).toEqual([]);

  await type('search-field', 'page '.repeat(5000));
  expect(
    screen.getByText('A search can have at most 100 characters.'),
  ).toBeVisible();
});
