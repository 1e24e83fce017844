import released from './fixtures/saved-v1.json';
import {
  idsOf,
  launch,
  open,
  relaunch,
  screen,
  tap,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { cardOf, perform, storedItems } from './support/saved-gestures';
import { savedStop } from './support/saved-items';

const NOT_STORED = 'Your last change is not stored yet';
const THREE = [
  savedStop('01013'),
  savedStop('01012', { label: 'Work', services: ['4'] }),
  savedStop('01019'),
];
const tapStar = () => tap(screen.getByTestId('save-toggle'));
const keptAside = () => JSON.parse(phone.storage.get('saved')).keptAside;

async function star(code) {
  await open(`/stop/${code}`);
  await tapStar();
}

test('what the first release stored opens whole', async () => {
  phone.storage.set('saved', JSON.stringify(released));
  await launch('/saved');
  expect(idsOf('saved-item-')).toEqual(['01012', 'JUR', '27381']);
  expect(cardOf('01012')).toHaveTextContent(/^Office 办公室 🏢.*12.*12e/);
  expect(cardOf('JUR')).toHaveTextContent(/^Jurong East/);
  expect(cardOf('27381')).toHaveTextContent(/^வீடு/);
});

test.each([0, 60_000])(
  'a star turned off, and on %d ms later, leaves the stop as it was',
  async (ms) => {
    await launch('/stop/01012', { saved: THREE });
    await tapStar();
    expect(storedItems()).toHaveLength(2);
    await wait(ms);
    await tapStar();
    expect(storedItems()).toMatchObject(THREE);
    expect(screen.queryByTestId('notice')).toBeNull();
  },
);

test('an item that cannot be read is kept aside through later writes', async () => {
  const damaged = { kind: 'ferry', refId: 'UBIN', label: 'Island' };
  await launch('/saved', { saved: [damaged, savedStop('01012')] });
  expect(screen.getByText('1 saved item could not be read')).toBeVisible();
  await star('01013');
  await relaunch('/saved');
  await perform('01012', 'delete');
  expect(storedItems()).toMatchObject([{ refId: '01013' }]);
  expect(keptAside()).toEqual([damaged]);
});

test('with storage full each failed star is told, and stored once there is room', async () => {
  await launch('/saved');
  phone.failsToWrite = (key) => key === 'saved';
  for (const code of ['01012', '01013']) {
    expect(screen.queryByTestId('notice')).toBeNull();
    await star(code);
    expect(screen.getByTestId('notice')).toHaveTextContent(NOT_STORED);
    await wait(6000);
  }
  await open('/saved');
  expect(screen.getByText(NOT_STORED)).toBeVisible();

  phone.failsToWrite = () => false;
  await wait(30_000);
  expect(storedItems().map(({ refId }) => refId)).toEqual(['01012', '01013']);
  expect(screen.queryByText(NOT_STORED)).toBeNull();
});

test('an unreadable list is kept aside when a new one is started', async () => {
  const cutShort = '{"version":1,"items":[{"kind":"bus_stop","refId":"010';
  phone.storage.set('saved', cutShort);
  await launch('/saved');
  phone.failsToWrite = () => true;
  await tap('Start a new list');
  expect(screen.getByText(/^A new list could not be stored/)).toBeVisible();
  expect(phone.storage.get('saved')).toBe(cutShort);

  phone.failsToWrite = () => false;
  await tap('Start a new list');
  await star('01012');
  expect(storedItems()).toMatchObject([{ refId: '01012' }]);
  expect(keptAside()).toEqual([cutShort]);
});

test('a newer list is kept, and the user is told', async () => {
  phone.storage.set('saved', '{"version":2}');
  await launch('/saved');
  expect(screen.getByText(/from a newer version/)).toBeVisible();
  expect(screen.queryByText('Start a new list')).toBeNull();
});
