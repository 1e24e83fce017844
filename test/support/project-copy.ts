import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { SETTING_SHAPES } from '../../scripts/settings';

export const EXPO_CLI = require.resolve('expo/bin/cli');

const COPIED =
  /^(assets|public|scripts|src|(package|tsconfig)\.json|.*\.config\.[jt]s)$/;

/**
 * Copies the project without its `.env`, for this test file's commands. Gives
 * the options to run them there, with none of the developer's own settings.
 */
export function copyProject() {
  const cwd = mkdtempSync(join(tmpdir(), 'project-'));
  for (const name of readdirSync('.').filter((name) => COPIED.test(name))) {
    cpSync(name, join(cwd, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'), 'junction');
  afterAll(() => rmSync(cwd, { recursive: true }));

  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Keeps the dev server from fetching and opening its debugger window.
    EXPO_UNSTABLE_HEADLESS: '1',
    CI: '1',
  };
  for (const name of [
    ...Object.keys(SETTING_SHAPES),
    'EXPO_NO_DOTENV',
    'NODE_ENV',
  ]) {
    delete env[name];
  }
  return { cwd, env };
}
