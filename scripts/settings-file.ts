// The one reading of `.env`, which every command shares.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getOriginalEnv } from '@expo/env';
import { parse } from 'dotenv';
import type { Settings } from '../src/shell/settings';
import {
  readSetting,
  readSettings,
  SETTING_SHAPES,
  type Environment,
} from './settings';

interface LoadedSettings {
  settings: Settings;
  port: string | undefined;
  /** The shell's variables over the file's, for a child process. */
  env: Environment;
}

/** Throws if the file yields no setting, or if a setting is malformed. */
export function readSettingsFile(
  file: string,
  shell: Environment,
): LoadedSettings {
  const isRead = !shell.EXPO_NO_DOTENV && existsSync(file);
  const fromFile = isRead ? parse(readFileSync(file)) : {};
  if (isRead && !Object.keys(SETTING_SHAPES).some((name) => name in fromFile)) {
    throw new Error(
      `${file} holds no setting. Save it as UTF-8, with lines such as LTA_ACCOUNT_KEY=<your key>, or delete it to run on sample data.`,
    );
  }
  const env = { ...fromFile, ...shell };
  return { settings: readSettings(env), port: readSetting(env, 'PORT'), env };
}

/** Reads the project's settings, or stops the command with a message. */
export function loadSettings(): LoadedSettings {
  try {
    // A bare `npx expo` has by now put its own reading of the file, which
    // differs from ours, into `process.env`. The original leaves that out.
    return readSettingsFile(join(__dirname, '..', '.env'), getOriginalEnv());
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
