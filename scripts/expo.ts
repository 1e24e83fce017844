// Runs the Expo CLI in offline mode, with telemetry off.
import { spawn } from 'node:child_process';

const args = process.argv.slice(2);
if (args[0] === 'start' && process.env.PORT) {
  args.push('--port', process.env.PORT);
}

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...args],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (code) => process.exit(code ?? 1));
