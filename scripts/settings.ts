import type { Settings } from '../src/shell/settings';

const LTA_BASE_URL = 'https://datamall2.mytransport.sg/ltaodataservice';
const OSM_TILES_URL = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

/** Where the local servers forward the feed for browsers. */
export const FEED_PROXY_PATH = '/feed';

export type Environment = Record<string, string | undefined>;

/** Each setting's name, with its shape and that shape in words. */
export const SETTING_SHAPES = {
  LTA_ACCOUNT_KEY: [/^[!-~]+$/, 'plain ASCII with no spaces'],
  LTA_BASE_URL: [/^https?:\/\/\S+$/i, 'an http(s) URL'],
  MAP_TILES_URL: [
    /^(off|https?:\/\/(?=.*\{z})(?=.*\{x})(?=.*\{y})\S+)$/i,
    '"off" or an http(s) URL with {z}, {x} and {y}',
  ],
  RAIL_SAMPLE: [/^[01]$/, '1 or 0'],
  PORT: [/^\d{1,5}$/, 'a port number'],
} satisfies Record<string, [RegExp, string]>;

/**
 * Gives a setting, or `undefined` if it is blank.
 *
 * Throws, naming the setting but never its value, if it is malformed.
 */
export function readSetting(
  env: Environment,
  name: keyof typeof SETTING_SHAPES,
): string | undefined {
  const [shape, expected] = SETTING_SHAPES[name];
  const value = env[name]?.trim() || undefined;
  if (value !== undefined && !shape.test(value)) {
    throw new Error(`${name} must be ${expected}.`);
  }
  return value;
}

/** The settings that go into the app. */
export function readSettings(env: Environment = process.env): Settings {
  const key = readSetting(env, 'LTA_ACCOUNT_KEY');
  const baseUrl = readSetting(env, 'LTA_BASE_URL');
  const tiles = readSetting(env, 'MAP_TILES_URL');
  const railSample = readSetting(env, 'RAIL_SAMPLE');

  return {
    feed: key
      ? { baseUrl: (baseUrl ?? LTA_BASE_URL).replace(/\/+$/, ''), key }
      : undefined,
    mapTilesUrl:
      tiles?.toLowerCase() === 'off' ? undefined : (tiles ?? OSM_TILES_URL),
    railSample: !key || railSample === '1',
  };
}

/** The line with which a command says whether it is live. It omits the key. */
export const describeFeed = ({ feed }: Settings): string =>
  feed
    ? `Live data from ${feed.baseUrl}`
    : 'Sample data, because LTA_ACCOUNT_KEY is not set';

/** The settings that a browser may see: the feed is the proxy, with no key. */
export function webSettings(settings: Settings): Settings {
  return { ...settings, feed: settings.feed && { baseUrl: FEED_PROXY_PATH } };
}

/** For the app config and for the web bundle's own copy of it. */
export const ROUTER_OPTIONS = { sitemap: false };
