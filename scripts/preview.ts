// Serves the web build, with the feed's forwarder beside it.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serveWebBuild } from './server/web-server';
import { describeFeed, FEED_PROXY_PATH } from './settings';
import { loadSettings } from './settings-file';

const BUILD = 'dist/web';
const BUNDLES = join(BUILD, '_expo/static/js/web');

/** A live build has the forwarder's path in its inlined settings. */
const isBuildLive = (): boolean =>
  readdirSync(BUNDLES).some((file) =>
    new RegExp(`baseUrl\\W+${FEED_PROXY_PATH}\\W`).test(
      readFileSync(join(BUNDLES, file), 'utf8'),
    ),
  );

const { settings, port = 8080 } = loadSettings();

if (!existsSync(BUNDLES)) {
  console.error('There is no web build yet. Run `npm run build:web` first.');
  process.exit(1);
}
if (isBuildLive() !== Boolean(settings.feed)) {
  console.error(
    'LTA_ACCOUNT_KEY was set or removed after the web build was made. Run `npm run build:web` again.',
  );
  process.exit(1);
}

void serveWebBuild(BUILD, settings, Number(port)).then(({ url }) =>
  console.log(`${describeFeed(settings)}\nServing the web build at ${url}`),
);
