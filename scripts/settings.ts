import type { Settings } from '../src/shell/settings';

const LTA_BASE_URL = 'https://datamall2.mytransport.sg/ltaodataservice';
const OSM_TILES_URL = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

/** Where the local servers forward the feed for browsers. */
export const FEED_PROXY_PATH = '/feed';

/**
 * Reads the settings from the environment.
 *
 * Throws, naming the setting but never its value, if one is malformed.
 */
export function readSettings(
  env: Record<string, string | undefined> = process.env,
): Settings {
  const read = (name: string, shape: RegExp, expected: string) => {
    const value = env[name]?.trim() || undefined;
    if (value !== undefined && !shape.test(value)) {
      throw new Error(`${name} must be ${expected}.`);
    }
    return value;
  };

  const key = read('LTA_ACCOUNT_KEY', /^[!-~]+$/, 'plain ASCII with no spaces');
  const baseUrl = read('LTA_BASE_URL', /^https?:\/\/\S+$/i, 'an http(s) URL');
  const tiles = read(
    'MAP_TILES_URL',
    /^(off|https?:\/\/(?=.*\{z})(?=.*\{x})(?=.*\{y})\S+)$/i,
    '"off" or an http(s) URL with {z}, {x} and {y}',
  );
  const railSample = read('RAIL_SAMPLE', /^[01]$/, '1 or 0');

  return {
    feed: key
      ? { baseUrl: (baseUrl ?? LTA_BASE_URL).replace(/\/+$/, ''), key }
      : undefined,
    mapTilesUrl:
      tiles?.toLowerCase() === 'off' ? undefined : (tiles ?? OSM_TILES_URL),
    railSample: !key || railSample === '1',
  };
}

/** The settings that a browser may see: the feed is the proxy, with no key. */
export function webSettings(settings: Settings): Settings {
  return { ...settings, feed: settings.feed && { baseUrl: FEED_PROXY_PATH } };
}

/** For the app config and for the web bundle's own copy of it. */
export const ROUTER_OPTIONS = { sitemap: false };
