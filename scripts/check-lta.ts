// `npm run lta:check`: puts LTA's three endpoints through the app's own parsers.
import { checkFeed } from './lta-check/check-feed';
import { describeFeed } from './settings';
import { loadSettings } from './settings-file';

/** LTA refuses bursts. */
const CALL_GAP_MS = 300;

async function main(): Promise<void> {
  const { settings } = loadSettings();
  if (!settings.feed) {
    console.error('There is nothing to check: LTA_ACCOUNT_KEY is not set.');
    process.exit(1);
  }
  console.log(describeFeed(settings));
  for await (const { isGood, line } of checkFeed(settings.feed, CALL_GAP_MS)) {
    console.log(`${isGood ? 'ok  ' : 'FAIL'} ${line}`);
    if (!isGood) process.exitCode = 1;
  }
}

void main();
