import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { AppState, Platform } from 'react-native';
import {
  RECENT_FIX_MS,
  type Fix,
  type LocationObstacle,
  type LocationSource,
} from '../domain/location-source';

const options = () => ({
  accuracy: Accuracy.High,
  distanceInterval: 20,
  // Android would otherwise ask to share scans with Google on every fix.
  mayShowUserSettingsDialog: false,
  // Passed on to browsers only, where the default is a fix of any age.
  maximumAge: 0,
});

const toFix = (location: LocationObject | null): Fix | null =>
  location && {
    lat: location.coords.latitude,
    lng: location.coords.longitude,
    accuracy: location.coords.accuracy ?? 0,
  };

const nothing = (): null => null;

// Expo on Android asks Google Play services, and gives this code when they
// refuse or are missing. Its watch reports success even then, and stays silent.
const whyNoFix = (error: { code?: unknown }): 'unsupported' | null =>
  error.code === 'ERR_LOCATION_REQUEST_REJECTED' ? 'unsupported' : null;

async function findObstacle(
  hasAsked: boolean,
): Promise<LocationObstacle | null> {
  const [isSwitchedOn, permission] = await Promise.all([
    hasServicesEnabledAsync(),
    getForegroundPermissionsAsync(),
  ]);
  // First, because iOS reports "denied" while the service is off.
  if (!isSwitchedOn) return 'switched-off';
  if (permission.granted) return null;
  if (permission.status === 'undetermined') return 'unasked';
  // iOS and browsers never ask twice.
  const mayAsk =
    Platform.OS === 'android' && (permission.canAskAgain || !hasAsked);
  return mayAsk ? 'refused' : 'denied';
}

/** The position, from expo-location, in the foreground only. */
export function createDeviceLocation(): LocationSource {
  // Expo on Android takes a dismissed dialog for "never ask again" until the app
  // asks once more, so only the answer to a request of this run is believed.
  let hasAsked = false;

  return {
    findObstacle: () => findObstacle(hasAsked).catch(() => 'switched-off'),
    async requestPermission() {
      await requestForegroundPermissionsAsync().catch(nothing);
      hasAsked = true;
    },
    recentFix: () =>
      getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }).then(toFix, nothing),
    newFix: () => getCurrentPositionAsync(options()).then(toFix, whyNoFix),
    follow(onFix, signal) {
      const onTrouble = (): void => onFix(null);
      watchPositionAsync(
        options(),
        (location) => onFix(toFix(location)),
        onTrouble,
      ).then((watch) => {
        if (signal.aborted) watch.remove();
        else signal.addEventListener('abort', () => watch.remove());
      }, onTrouble);
    },
    onSettingsSeen(listener, signal) {
      // Android's Quick Settings take only the focus, and tell the watch nothing.
      if (Platform.OS !== 'android') return;
      const focus = AppState.addEventListener('focus', listener);
      signal.addEventListener('abort', () => focus.remove());
    },
  };
}
