import { existsSync } from 'node:fs';
import { serveWebBuild } from './server/web-server';
import { readSettings } from './settings';

const BUILD = 'dist/web';

if (!existsSync(BUILD)) {
  console.error('There is no web build yet. Run `npm run build:web` first.');
  process.exit(1);
}
if (existsSync('.env')) process.loadEnvFile('.env');

void serveWebBuild(
  BUILD,
  readSettings(),
  Number(process.env.PORT ?? 8080),
).then(({ url }) => console.log(`Serving the web build at ${url}`));
