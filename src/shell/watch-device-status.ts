import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus, DeviceStatusStore } from '@/core/device-status';

/** Android can report an old network's loss last, so "offline" is checked again. */
const RECHECK_OFFLINE_MS = 3000;

// iOS is "inactive" under a system dialog, when the app is still in view.
const isInView = (state: string): boolean => state !== 'background';

/** Follows connectivity and the app's state until `signal` aborts. */
export function watchDeviceStatus(signal: AbortSignal): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: isInView(AppState.currentState),
  }));

  // Reachability is not used: Android denies it on networks that work.
  const setOnline = ({ isConnected }: { isConnected?: boolean }): void =>
    store.setState({ isOnline: isConnected !== false });
  const checkNetwork = (): void => {
    getNetworkStateAsync().then(setOnline, () => setOnline({}));
  };

  let recheck: ReturnType<typeof setTimeout> | undefined;
  store.subscribe(({ isOnline, isForeground }) => {
    clearTimeout(recheck);
    if (isOnline || !isForeground || signal.aborted) return;
    recheck = setTimeout(checkNetwork, RECHECK_OFFLINE_MS);
  });

  const subscriptions = [
    addNetworkStateListener(setOnline),
    AppState.addEventListener('change', (state) => {
      store.setState({ isForeground: isInView(state) });
      // Network events can be missed while the app is suspended.
      if (state === 'active') checkNetwork();
    }),
  ];
  checkNetwork();
  signal.addEventListener('abort', () =>
    subscriptions.forEach((subscription) => subscription.remove()),
  );
  return store;
}
