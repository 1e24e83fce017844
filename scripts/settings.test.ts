import { readSettings, webSettings } from './settings';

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
