import { Keyboard, Share } from 'react-native';
import { writeListText } from '../src/features/saved/transfer/domain/list-text';
import {
  calls,
  idsOf,
  launch,
  open,
  pathname,
  relaunch,
  screen,
  tap,
  tapAtOnce,
  textOf,
  type,
  wait,
} from './support/launch';
import { phone } from './support/phone';
import { FIFTY_SAVED, savedStation, savedStop } from './support/saved-items';

const HOME = savedStop('01012', {
  label: 'Home',
  services: ['12'],
  savedName: 'Hotel Grand Pacific',
});
const HOME_TEXT =
  'SG Commute list, version 1:\nstop 01012: 12 [Home];\nEnd of list, 1 place';

const carried = (items) =>
  items.map(({ kind, refId, label, services }) => ({
    kind,
    refId,
    label,
    services,
  }));
const stored = () => carried(JSON.parse(phone.storage.get('saved')).items);
const shown = (testID) => textOf(screen.getByTestId(testID));
const paste = (text) => type('import-field', text);
const confirm = () => tap(screen.getByTestId('import-confirm'));

afterEach(() => jest.restoreAllMocks());

test('fifty places with emoji, Chinese and Tamil labels reach a new phone unchanged', async () => {
  const labels = [
    '🏠 👨‍👩‍👧‍👦 🇸🇬',
    '妈妈家，“后门”',
    'அம்மா வீடு',
    "Mum's <b>place</b>",
    null,
  ];
  const saved = FIFTY_SAVED.map((stop, index) => ({
    ...stop,
    label: labels[index % labels.length],
    services: ['12e', '2', '850E'].slice(index % 4),
  })).reverse();
  saved[7] = savedStation('JUR', { label: '公司' });
  await launch('/saved', { saved });
  await tap(screen.getByTestId('open-transfer'));
  const text = shown('export-text');

  phone.storage.clear();
  await relaunch('/privacy');
  await tap('Move to a new phone');
  expect(pathname()).toBe('/transfer');
  expect(screen.getByText('Nothing is saved on this phone yet.')).toBeVisible();
  await paste(`Note to self:\r\n${text.replace(/.{40}/g, '$&\r\n')}\r\nBye`);
  expect(shown('import-added')).toContain("Mum's <b>place</b>");
  expect(phone.storage.has('saved')).toBe(false);
  await tap('Add 50 places');

  await relaunch('/transfer');
  expect(stored()).toEqual(carried(saved));
  expect(shown('export-text')).toBe(text);
});

test('the share sheet gets the list and nothing else, and only when asked', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await launch('/transfer', { saved: [HOME] });
  expect(shown('export-text')).toBe(HOME_TEXT);
  expect(share).not.toHaveBeenCalled();
  await tap('Share');
  expect(share.mock.calls).toEqual([[{ message: HOME_TEXT }]]);
  expect(JSON.stringify(calls)).not.toContain('Home');
});

test('a share sheet that fails says what to do, and one that is closed says nothing', async () => {
  jest
    .spyOn(Share, 'share')
    .mockRejectedValueOnce(Object.assign(new Error(), { name: 'AbortError' }))
    .mockRejectedValueOnce(new Error('No app can share'));
  await launch('/transfer', { saved: [HOME] });
  await tap('Share');
  expect(screen.queryByText(/Select the text and copy it/)).toBeNull();
  await tap('Share');
  expect(screen.getByText(/Select the text and copy it/)).toBeVisible();
});

test('it merges: nothing is overwritten or doubled, and Undo takes back all that was added', async () => {
  const added = [
    savedStation('JUR'),
    savedStop('01039', { label: 'Clinic', services: ['7'] }),
  ];
  await launch('/transfer', { saved: [HOME] });
  await paste(
    writeListText([
      { ...HOME, label: 'Other', services: [] },
      ...added,
      added[0],
    ]),
  );
  expect(shown('import-added')).toMatch(
    /Jurong East.*Clinic.*Bugis Cube · 01039 · Bus 7/,
  );
  expect(shown('import-already-saved')).toContain('Hotel Grand Pacific');

  await confirm();
  expect(stored()).toEqual(carried([HOME, ...added]));
  expect(screen.getByTestId('import-field').props.value).toBe('');
  await tap('Undo');
  expect(stored()).toEqual(carried([HOME]));
  await open('/saved');
  expect(idsOf('saved-item-')).toEqual(['01012']);
});

test('a paste puts the keyboard away, and a double tap on Add does not share', async () => {
  const share = jest.spyOn(Share, 'share');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launch('/transfer');
  await paste('SG');
  expect(dismiss).not.toHaveBeenCalled();
  await paste(HOME_TEXT);
  expect(dismiss).toHaveBeenCalled();
  await wait(1000);
  await tapAtOnce('Add 1 place');
  await tapAtOnce(screen.getByText('Share'));
  expect(share).not.toHaveBeenCalled();
});

test('what does not fit in fifty is named, before and after adding', async () => {
  await launch('/transfer', { saved: FIFTY_SAVED.slice(1) });
  await paste(
    writeListText([
      savedStation('JUR'),
      savedStop('84009'),
      savedStation('RFP', { label: 'Gym' }),
    ]),
  );
  const leftOut = /^No room for 2 places: Saved holds 50.*Bedok Int.*Gym/;
  expect(shown('import-left-out')).toMatch(leftOut);
  await confirm();
  expect(stored()).toEqual(
    carried([...FIFTY_SAVED.slice(1), savedStation('JUR')]),
  );
  expect(shown('import-left-out')).toMatch(leftOut);
  expect(screen.queryByTestId('import-confirm')).toBeNull();
});

test('text that cannot be used names the cause, and offers nothing to add', async () => {
  await launch('/transfer');
  for (const [text, message] of [
    ['Hello', 'holds no saved list'],
    [HOME_TEXT.slice(0, -12), 'is cut short'],
    [HOME_TEXT.replace('version 1', 'version 2'), 'from a newer version'],
    [HOME_TEXT.padEnd(100_001), 'the limit is 100,000 characters'],
    [HOME_TEXT.replace('01012', '1'), 'Place 1 in this list cannot be read'],
    [HOME_TEXT.replace('Home', 'a'.repeat(31)), 'more than 30 characters'],
  ]) {
    await paste(text);
    expect(shown('import-problem')).toContain(message);
    expect(screen.queryByTestId('import-confirm')).toBeNull();
  }
  await tap(screen.getByLabelText('Clear the text'));
  expect(screen.queryByTestId('import-problem')).toBeNull();
  expect(phone.storage.has('saved')).toBe(false);
});

test('a stored list that cannot be opened is not called empty, and is not written over', async () => {
  const newer = JSON.stringify({ version: 99, items: [] });
  phone.storage.set('saved', newer);
  await launch('/transfer');
  await paste(HOME_TEXT);
  await confirm();
  expect(
    screen.getAllByText(/Your saved list is from a newer version/),
  ).toHaveLength(2);
  expect(screen.getByTestId('import-field').props.value).toBe(HOME_TEXT);
  expect(phone.storage.get('saved')).toBe(newer);
});
