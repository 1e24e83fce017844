import { Linking, Platform } from 'react-native';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';

/** Opens the app's settings, or the phone's location switch on Android. */
export function useOpenSettings(): (page?: 'location-switch') => void {
  const { notices } = useCore();
  const open = async (page?: 'location-switch'): Promise<void> =>
    page && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();

  // A browser has no such call, so there the user is told where to go.
  return (page) =>
    void open(page).catch(() =>
      notices.show({ topic: 'settings', text: strings.nearby.settingsByHand }),
    );
}
