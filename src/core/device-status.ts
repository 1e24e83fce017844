import type { StoreApi } from 'zustand/vanilla';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

/** Requests are made only online and in the foreground. */
export const mayRequest = (status: DeviceStatus): boolean =>
  status.isOnline && status.isForeground;

/** Calls back each time the app comes back online or to the foreground. */
export function onResume(
  device: DeviceStatusStore,
  listener: () => void,
): void {
  device.subscribe((status, previous) => {
    if (mayRequest(status) && !mayRequest(previous)) listener();
  });
}
