import { fireEvent } from '@testing-library/react-native';
import {
  idsOf,
  launch,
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
  expect(rows('recent-query').map(textOf).join('')).toBe('Kjihgfedcb');
  await tap('Clear recent searches');
  expect(rows('recent-query')).toEqual([]);

  await type('search-field', 'page '.repeat(5000));
  expect(
    screen.getByText('A search can have at most 100 characters.'),
  ).toBeVisible();
});
