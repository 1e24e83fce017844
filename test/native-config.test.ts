// What a phone build is allowed to do, read from the generated projects.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { dependencies } from '../package.json';
import reviewed from './fixtures/reviewed-dependencies.json';

const project = mkdtempSync(join(tmpdir(), 'native-config-'));
const read = (path) =>
  readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');

beforeAll(() => {
  for (const path of [
    'app.config.ts',
    'package.json',
    'assets',
    'scripts',
    'src/core/theme',
  ]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(
    resolve('node_modules'),
    join(project, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1',
      },
      stdio: 'pipe',
    },
  );
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

test('Android: foreground location only, no backup and no updates', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = (isRemoved) =>
    manifest
      .match(/<uses-permission [^>]+>/g)
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => tag.match(/permission\.(\w+)/)[1])
      .sort();
  expect(permissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('updates.ENABLED" android:value="false"');
});

test('iOS: foreground location only, no tracking, no data and no updates', () => {
  const info = read('ios/SGCommute/Info.plist');
  expect(info.match(/\w+UsageDescription|UIBackgroundModes/g)).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  const privacy = read('ios/SGCommute/PrivacyInfo.xcprivacy');
  expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  expect(read('ios/SGCommute/Supporting/Expo.plist')).toContain(
    '<key>EXUpdatesEnabled</key><false/>',
  );
});

test('every runtime dependency is on the reviewed list', () => {
  expect(Object.keys(dependencies).sort()).toEqual(
    Object.values(reviewed).flat().sort(),
  );
});
