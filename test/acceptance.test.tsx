// The specification's twelve acceptance checks, on the phone path.
import { within } from '@testing-library/react-native';
import { wireBus, wireService } from '../scripts/fake-feed/wire';
import { palettes } from '../src/core/theme/palettes';
import {
  feed,
  idsOf,
  labelOf,
  launch,
  pathname,
  open,
  relaunch,
  rows,
  SAMPLE,
  screen,
  setOnline,
  START,
  tap,
  tapTab,
  textOf,
  type,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import {
  cardButtonOf,
  cardOf,
  drag,
  storedItems,
  swipe,
} from './support/saved-gestures';
import { FIFTY_SAVED, savedStation, savedStop } from './support/saved-items';

test('1. Fresh install, online, location granted', async () => {
  await launch();

  const cards = rows(/^stop-card-/);
  const metres = cards.map((card) =>
    parseInt(textOf(within(card).getByText(/^\d+ m$/))),
  );
  expect(metres.length).toBeGreaterThan(5);
  expect(metres).toEqual([...metres].sort((a, b) => a - b));
  expect(cards[0]).toHaveTextContent(/Bugis Cube0 m01039 · Nth Bridge Rd/);
  expect(within(cards[0]).getAllByTestId('arrival-chip').map(labelOf)).toEqual([
    'Bus 1, 1 minute',
    'Bus 2, 2 minutes',
    'Bus 3, 3 minutes',
  ]);
  const onMap = { includeHiddenElements: true };
  expect(screen.getAllByTestId(/^pin-\d/, onMap)).toHaveLength(30);
  expect(screen.getAllByTestId('user-dot', onMap)).toHaveLength(1);
});

test('2. Location denied', async () => {
  phone.permission = { status: 'denied', granted: false, canAskAgain: false };
  await launch();

  expect(screen.getByTestId('permission-card')).toHaveTextContent(
    /Open settings/,
  );
  await tap('Search instead');
  expect(pathname()).toBe('/search');
});

test('3. Search for a stop by code', async () => {
  await launch('/search');
  await type('search-field', '01012');

  expect(idsOf('search-result-')[0]).toBe('01012');
  await tap(screen.getByTestId('search-result-01012'));
  expect(pathname()).toBe('/stop/01012');
  expect(rows('service-row')).toHaveLength(5);
});

test('4. Search for a line', async () => {
  await launch('/search');
  await tap('Lines');
  await type('search-field', 'East');
  expect(idsOf('search-result-').sort()).toEqual(['EWL', 'NEL', 'TEL']);

  await tap(screen.getByTestId('search-result-EWL'));
  const mainLine = Array.from({ length: 33 }, (_, index) => `EW${index + 1}`);
  expect(idsOf('line-station-')).toEqual([...mainLine, 'EW4', 'CG1', 'CG2']);
});

test('5. Save and reopen a stop', async () => {
  await launch('/stop/01012');
  await tap(screen.getByTestId('save-toggle'));
  await open('/saved');
  expect(cardOf('01012')).toHaveTextContent(/Hotel Grand Pacific/);

  await tap(cardButtonOf('01012'));
  expect(pathname()).toBe('/stop/01012');
});

test('6. Reorder and delete saved items', async () => {
  await launch('/saved', {
    saved: ['01012', '01013', '01019'].map((code) => savedStop(code)),
  });
  await drag(2, 0);
  await relaunch();
  expect(idsOf('saved-item-')).toEqual(['01019', '01012', '01013']);

  await swipe('01012');
  expect(idsOf('saved-item-')).toEqual(['01019', '01013']);
  await tap('Undo');
  expect(idsOf('saved-item-')).toEqual(['01019', '01012', '01013']);
});

test('7. Arrival feed returns 503 on a Stop Board', async () => {
  await launch('/stop/01012');
  const firstTime = () =>
    within(rows('service-row')[2]).getAllByText(/\d min$/)[0];
  expect(firstTime()).toHaveStyle({ color: palettes.light.text });

  feed.fault = 503;
  await wait(30_000);
  expect(
    screen.getByText('Live bus times unavailable right now'),
  ).toBeVisible();
  expect(screen.getByText('Last updated 08:00:00')).toBeVisible();
  expect(firstTime()).toHaveStyle({ color: palettes.light.secondary });
});

test('8. Estimated arrival 20 s in the past', async () => {
  feed.services['01012'] = [wireService('12', wireBus(START - 20_000))];
  await launch('/stop/01012');

  expect(
    within(screen.getByTestId('service-row')).getByText('Arr'),
  ).toBeVisible();
});

test('9. Airplane mode, with 2 saved items', async () => {
  await launch('/saved', {
    env: SAMPLE,
    saved: [savedStop('01012'), savedStation('JUR')],
  });
  expect(cardOf('JUR')).toHaveTextContent(/Crowd moderate/);
  await setOnline(false);
  expect(idsOf('saved-item-')).toEqual(['01012', 'JUR']);

  await tap(cardButtonOf('JUR'));
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getAllByTestId('train-direction')[0]).toHaveTextContent(
    /To Marina South Pier.*First train05:16.*Last to Marina South Pier22:46/,
  );
  expect(screen.getByTestId('crowd-badge')).toHaveTextContent('Crowd unknown');
});

test('10. Alert feed reports one disrupted line', async () => {
  await launch('/', { env: SAMPLE });
  await tapTab('Alerts');

  const [first, ...others] = rows(/^line-status-/);
  expect(first).toHaveTextContent(/North East LineDisrupted/);
  expect(first).toHaveTextContent(
    /Segment · Serangoon to Boon Keng.*Free bus · Free regular/,
  );
  expect(others).toHaveLength(8);
  for (const card of others) expect(card).toHaveTextContent(/Normal service$/);
});

test('11. Save attempt at the limit', async () => {
  await launch('/stop/84009', { saved: FIFTY_SAVED });
  await tap(screen.getByTestId('save-toggle'));

  expect(screen.getByText('Saved list is full (50)')).toBeVisible();
  expect(storedItems()).toHaveLength(50);
});

test('12. Stop Board open for 65 s in the foreground', async () => {
  await launch('/stop/01012');
  expect(screen.getByText('Updated 08:00:00')).toBeVisible();

  await wait(64_000);
  expect(feed.askedStops()).toEqual(['01012', '01012', '01012']);
  expect(screen.getByText('Updated 08:01:00')).toBeVisible();
});
