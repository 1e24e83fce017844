import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { Clock } from './clock';
import type { DeviceStatusStore } from './device-status';
import type { Notices } from './notices';
import { createServiceContext } from './service-context';
import type { Sheets } from './sheets';

export interface CoreServices {
  clock: Clock;
  device: DeviceStatusStore;
  notices: Notices;
  sheets: Sheets;
  openSampleControls(): void;
}

export const [CoreContext, useCore] =
  createServiceContext<CoreServices>('Core');

/** Derives a value from the time, and renders again only when it changes. */
export function useNow<T>(derive: (now: number) => T): T {
  const { clock } = useCore();
  return useStoreWithEqualityFn(clock, ({ now }) => derive(now), isEqual);
}

export function useIsOnline(): boolean {
  return useStore(useCore().device, (status) => status.isOnline);
}
