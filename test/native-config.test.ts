// What a phone build is allowed to do, read from the generated projects.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import reviewed from './fixtures/reviewed-dependencies.json';
import { copyProject, EXPO_CLI } from './support/project-copy';

const project = copyProject();
const read = (path) =>
  readFileSync(join(project.cwd, path), 'utf8').replace(/>\s+</g, '><');

beforeAll(() => {
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    ...project,
    stdio: 'pipe',
  });
}, 180_000);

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

test('iOS: a scene starts the app, as Xcode 27 requires', () => {
  expect(read('ios/SGCommute/Info.plist')).toMatch(
    /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate<\/string>/,
  );
  expect(read('ios/SGCommute/AppDelegate.swift')).toContain(
    'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
});

test('iOS: fetch gets a session with no cache, before React Native starts', () => {
  expect(
    read('ios/SGCommute/AppDelegate.swift').replace(/\s+/g, ' '),
  ).toContain(
    '-> Bool { ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider { ' +
      'let configuration = URLSessionConfiguration.ephemeral ' +
      'configuration.urlCache = nil return configuration }',
  );
  // Nothing here compiles Swift, so the call is checked against Expo's source.
  const source = (name) => read(`node_modules/expo/ios/Fetch/${name}.swift`);
  expect(source('ExpoFetchCustomExtension')).toContain(
    'public static func setCustomURLSessionConfigurationProvider(_ provider: URLSessionConfigurationProvider?)',
  );
  expect(source('ExpoFetchModule')).toContain(
    'URLSessionConfigurationProvider = @convention(block) () -> URLSessionConfiguration?',
  );
});

test('every runtime dependency is on the reviewed list', () => {
  expect(Object.keys(dependencies).sort()).toEqual(
    Object.values(reviewed).flat().sort(),
  );
});
