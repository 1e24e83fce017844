import { execFileSync } from 'node:child_process';

/** Runs `expo export` with exactly these settings, whatever `.env` holds. */
export function exportApp(
  args: string[],
  settings: Record<string, string> = {},
): void {
  execFileSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('./expo.ts'), 'export', ...args],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        LTA_ACCOUNT_KEY: '',
        LTA_BASE_URL: '',
        MAP_TILES_URL: '',
        RAIL_SAMPLE: '',
        ...settings,
      },
    },
  );
}
