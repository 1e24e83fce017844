import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { ROUTER_OPTIONS } from './scripts/settings';
import { loadSettings } from './scripts/settings-file';
import { palettes } from './src/core/theme/palettes';

const APP_ID = 'sg.busrailcommute.app';
const INTER = './node_modules/@expo-google-fonts/inter';

/** The reasons that React Native and Expo give for Apple's restricted APIs. */
const RESTRICTED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'SG Commute',
  slug: 'singapore-bus-rail-commute',
  scheme: 'sgcommute',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(RESTRICTED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: palettes.light.green,
    },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    ['expo-router', ROUTER_OPTIONS],
    '@maplibre/maplibre-react-native',
    // Built with Xcode 27, an app with no scene manifest closes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './scripts/plugins/with-uncached-fetch.ts',
    [
      'expo-font',
      {
        fonts: [
          `${INTER}/400Regular/Inter_400Regular.ttf`,
          `${INTER}/600SemiBold/Inter_600SemiBold.ttf`,
        ],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sorts the bus stops near you. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Apple rejects a binary that links Core Motion without this text.
        motionUsagePermission: 'This app never asks for motion data.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
  ],
  extra: { ...loadSettings().settings },
};

export default config;
