// Runs the Expo CLI on the project's settings, offline and with telemetry off.
import { spawn } from 'node:child_process';
import { loadSettings } from './settings-file';

const { env, port } = loadSettings();
const args = process.argv.slice(2);
if (args[0] === 'start' && port) args.push('--port', port);

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...args],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...env,
      // Expo would read `.env` again in its own way, and log the key.
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (code) => process.exit(code ?? 1));
