import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describeFeed, readSettings, webSettings } from './settings';
import { readSettingsFile } from './settings-file';

test('a blank key means sample data, and a key turns rail samples off', () => {
  expect(readSettings({ LTA_ACCOUNT_KEY: ' ' })).toMatchObject({
    feed: undefined,
    railSample: true,
  });
  expect(
    readSettings({
      LTA_ACCOUNT_KEY: ' k==\r',
      LTA_BASE_URL: 'http://127.0.0.1/',
      MAP_TILES_URL: 'OFF',
    }),
  ).toEqual({
    feed: { key: 'k==', baseUrl: 'http://127.0.0.1' },
    railSample: false,
  });
});

test('a bad setting is named, and its value is not', () => {
  expect(() => readSettings({ LTA_ACCOUNT_KEY: '“secret”' })).toThrow(
    /^LTA_ACCOUNT_KEY must be plain ASCII with no spaces\.$/,
  );
  expect(() =>
    readSettings({ MAP_TILES_URL: 'http://127.0.0.1/tiles' }),
  ).toThrow(/\{z\}/);
});

test('a browser is given the proxy and no key', () => {
  expect(webSettings(readSettings({ LTA_ACCOUNT_KEY: 'k' })).feed).toEqual({
    baseUrl: '/feed',
  });
});

test('a command says whether it is live, and not with which key', () => {
  const live = { LTA_ACCOUNT_KEY: 'k', LTA_BASE_URL: 'http://127.0.0.1:1' };
  expect(describeFeed(readSettings(live))).toBe(
    'Live data from http://127.0.0.1:1',
  );
  expect(describeFeed(readSettings({}))).toMatch(/^Sample data/);
});

describe('.env', () => {
  const folder = mkdtempSync(join(tmpdir(), 'settings-'));
  const file = join(folder, '.env');
  afterAll(() => rmSync(folder, { recursive: true }));

  function read(contents, shell = {}) {
    writeFileSync(file, contents);
    return readSettingsFile(file, shell);
  }

  const PLAIN =
    'LTA_ACCOUNT_KEY=a$b+/==\nLTA_BASE_URL=http://127.0.0.1:1\nPORT=9000\n';

  test.each([
    ['a byte-order mark', `\uFEFF${PLAIN}`],
    ['a byte-order mark before a comment', `\uFEFF# Mine\n\n${PLAIN}`],
    ['Windows line ends', PLAIN.replace(/\n/g, '\r\n')],
    ['old Mac line ends', PLAIN.replace(/\n/g, '\r')],
    ['tabs beside =', PLAIN.replace(/^(\w+)=/gm, '$1\t=\t')],
    ['lines of spaces', PLAIN.replace(/\n/g, '\n   \n')],
    [
      'export, quotes and comments',
      PLAIN.replace(/^(\w+)=(.*)/gm, 'export $1="$2" # x'),
    ],
  ])('reads the same with %s', (_, contents) => {
    expect(read(contents)).toMatchObject({
      settings: { feed: { key: 'a$b+/==', baseUrl: 'http://127.0.0.1:1' } },
      port: '9000',
    });
  });

  test.each([
    ['UTF-16', Buffer.from(`\uFEFF${PLAIN}`, 'utf16le')],
    ['only the key', 'secret=='],
    ['nothing', ''],
  ])('a file of %s stops the command', (_, contents) => {
    expect(() => read(contents)).toThrow(
      `${file} holds no setting. Save it as UTF-8, with lines such as LTA_ACCOUNT_KEY=<your key>, or`,
    );
  });

  test('a blank key, or no file, means sample data', () => {
    expect(read('LTA_ACCOUNT_KEY=').settings.feed).toBeUndefined();
    expect(readSettingsFile(`${file}.none`, {}).settings.feed).toBeUndefined();
  });

  test('the shell wins over the file, and can switch it off', () => {
    expect(read(PLAIN, { PORT: '9001' }).port).toBe('9001');
    expect(read(PLAIN, { EXPO_NO_DOTENV: '1' }).settings.feed).toBeUndefined();
    expect(() => read('PORT=eighty')).toThrow('PORT must be a port number.');
  });
});
