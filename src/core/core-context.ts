import isEqual from 'fast-deep-equal';
import { useEffect, type ComponentType } from 'react';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { Clock } from './clock';
import type { DeviceStatusStore } from './device-status';
import type { FirstTimes } from './first-times';
import type { TabPath } from './last-tab';
import type { Notices } from './notices';
import type { Preference } from './preference';
import { createServiceContext } from './service-context';
import type { SheetControl } from './ui/sheet/control';

export interface CoreServices {
  clock: Clock;
  device: DeviceStatusStore;
  notices: Notices;
  firstTimes: FirstTimes;
  lastTab: Preference<TabPath>;
  SampleControls: ComponentType<{ control: SheetControl }>;
}

export const [CoreContext, useCore] =
  createServiceContext<CoreServices>('Core');

/** Derives a value from the time, and renders again only when it changes. */
export function useNow<T>(derive: (now: number) => T): T {
  const { clock } = useCore();
  return useStoreWithEqualityFn(clock, ({ now }) => derive(now), isEqual);
}

/** Whether launch is over, so that work that can wait may start. */
export function useIsAfterFirstTimes(): boolean {
  return useStore(useCore().firstTimes.store);
}

/** Ends launch once the caller has drawn times, or why there are none. */
export function useReportFirstTimes(isDrawn: boolean): void {
  const { firstTimes } = useCore();
  useEffect(() => {
    if (isDrawn) firstTimes.report();
  }, [isDrawn, firstTimes]);
}

export function useIsOnline(): boolean {
  return useStore(useCore().device, (status) => status.isOnline);
}
