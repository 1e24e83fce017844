import { fireEvent, within } from '@testing-library/react-native';
import {
  feed,
  labelOf,
  launch,
  open,
  screen,
  tap,
  type,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { cardOf, perform, storedItems } from './support/saved-gestures';
import { FIFTY_SAVED, savedStation, savedStop } from './support/saved-items';

const tapId = (testID) => tap(screen.getByTestId(testID));
const WORK = savedStop('01012', { label: 'Work', services: ['4'] });

test('a double tap saves once, even while the feed is down', async () => {
  feed.fault = 503;
  await launch('/stop/01012');
  fireEvent.press(screen.getByTestId('save-toggle'));
  await wait(100);
  await tapId('save-toggle');
  expect(storedItems()).toHaveLength(1);
});

test('from an unsaved board, Home with one bus is four taps and the field', async () => {
  await launch('/stop/01012');
  await tapId('save-toggle');
  await tap('Add buses and label');
  await tapId('pick-3');
  await type('label-field', 'Home');
  await tap('Done');
  expect(storedItems()).toMatchObject([{ label: 'Home', services: ['3'] }]);
  expect(screen.queryByTestId('notice')).toBeNull();

  await open('/saved');
  expect(labelOf(within(cardOf('01012')).getByTestId('service-row'))).toMatch(
    /^Bus 3 .*3 minutes.*13 minutes.*23 minutes/,
  );
});

test('the offer of the next step leaves with its page', async () => {
  await launch('/saved');
  await open('/station/JUR');
  await tapId('save-toggle');
  expect(screen.getByText('Add a label')).toBeVisible();
  await open('/alerts');
  expect(screen.queryByText('Add a label')).toBeNull();
});

test('the offer does not come back after My buses has been used', async () => {
  await launch('/stop/01012');
  await tapId('save-toggle');
  expect(screen.getByText('Add buses and label')).toBeVisible();
  await tapId('my-buses');
  await tapId('pick-3');
  await tap('Done');
  expect(screen.queryByText('Add buses and label')).toBeNull();
});

test('My buses stores nothing until a pick, which saves the stop', async () => {
  await launch('/stop/01012');
  await tapId('my-buses');
  await tap('Done');
  expect(phone.storage.has('saved')).toBe(false);
  await tapId('my-buses');
  await tapId('pick-2');
  expect(storedItems()).toMatchObject([
    { refId: '01012', savedName: 'Hotel Grand Pacific', services: ['2'] },
  ]);
});

test('with a full list, My buses says so in the sheet', async () => {
  await launch('/stop/84009', { saved: FIFTY_SAVED });
  await tapId('my-buses');
  await tapId('pick-2');
  expect(screen.getByText('Saved list is full (50)')).toBeVisible();
  expect(storedItems()).toEqual(FIFTY_SAVED);
});

test('a card with no picks shows the three soonest, and a way to pick', async () => {
  await launch('/saved', { saved: [savedStop('01012')] });
  expect(screen.getAllByTestId('arrival-chip')).toHaveLength(3);
  await tap('Pick');
  await tapId('pick-5');
  await tap('Done');
  expect(screen.getAllByTestId('service-row')).toHaveLength(1);
  expect(screen.queryByText('Pick')).toBeNull();
});

test('a pick that nothing lists any more can be taken off, and put back', async () => {
  await launch('/saved', { saved: [savedStop('01012', { services: ['99'] })] });
  await perform('01012', 'myBuses');
  await tapId('pick-99');
  expect(storedItems()[0].services).toEqual([]);
  await tapId('pick-99');
  expect(storedItems()[0].services).toEqual(['99']);
});

test('a label is trimmed, refused when too long, and stays text', async () => {
  await launch('/saved', { saved: [WORK] });
  await perform('01012', 'rename');
  await type('label-field', 'x'.repeat(31));
  await tap('Done');
  expect(
    screen.getByText('A label can have at most 30 characters.'),
  ).toBeVisible();
  expect(storedItems()[0].label).toBe('Work');
  await type('label-field', ' <b>家</b> ');
  await tap('Done');
  expect(cardOf('01012')).toHaveTextContent(
    /^<b>家<\/b>Hotel Grand Pacific · 01012/,
  );
});

test.each(['  ', '\u3164'])('a label of only %j is blank', async (typed) => {
  await launch('/saved', { saved: [WORK] });
  await perform('01012', 'rename');
  await type('label-field', typed);
  await tap('Done');
  expect(cardOf('01012')).toHaveTextContent(/^Hotel Grand Pacific01012/);
});

test('a typed label is kept when the sheet is closed', async () => {
  await launch('/saved', { saved: [savedStation('JUR')] });
  await perform('JUR', 'rename');
  await type('label-field', 'Gym');
  await tap(screen.getByLabelText('Close'));
  expect(cardOf('JUR')).toHaveTextContent(/^GymJurong East/);
});
