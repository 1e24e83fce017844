// The composition root. It and `services/` construct every source and store.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createStore } from 'zustand/vanilla';
import { createClock } from '@/core/clock';
import type { CoreServices } from '@/core/core-context';
import { createFirstTimes } from '@/core/first-times';
import { createLastTab } from '@/core/last-tab';
import { createNotices } from '@/core/notices';
import { createStorage } from '@/core/storage';
import type { AdBanner } from '@/features/ads/ad-banner';
import { createLocalAdBanner } from '@/features/ads/local-ad-banner';
import type { SampleFault } from '@/features/bus/data/sample-source';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import type { RouteServices } from '@/features/bus/presentation/routes-context';
import { clearTileCache } from '@/features/nearby/data/tile-cache';
import type { NearbyServices } from '@/features/nearby/presentation/nearby-context';
import { createLocalPushChannel } from '@/features/push/local-push-channel';
import type { RailServices } from '@/features/rail/presentation/rail-context';
import type { SavedList } from '@/features/saved/domain/saved-list';
import type { SearchServices } from '@/features/search/presentation/search-context';
import { SampleControlsSheet } from './sample-controls-sheet';
import { createBusServices } from './services/bus';
import { createRouteServices } from './services/bus-routes';
import type { Foundation } from './services/foundation';
import { createNearbyServices } from './services/nearby';
import { createRailServices } from './services/rail';
import { createSavedServices } from './services/saved';
import { createSearchServices } from './services/search';
import type { Settings } from './settings';
import { watchDeviceStatus } from './watch-device-status';

export interface App {
  core: CoreServices;
  bus: BusServices;
  routes: RouteServices;
  nearby: NearbyServices;
  rail: RailServices;
  saved: SavedList;
  search: SearchServices;
  ads: AdBanner;
  /**
   * Erases what is stored, after which this app stores nothing and must be
   * replaced. Gives whether all of it went.
   */
  erase(): Promise<boolean>;
  stop(): void;
}

export function createApp(): App {
  const settings = Constants.expoConfig?.extra as Settings;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const storage = createStorage(AsyncStorage);
  const device = watchDeviceStatus(signal);
  const core = {
    device,
    clock: createClock(device, signal),
    notices: createNotices(),
    firstTimes: createFirstTimes(),
  };
  const foundation: Foundation = { ...core, settings, storage, signal };

  // Storage answers in order, so what picks the first screen is asked first.
  const lastTab = createLastTab(storage);
  const saved = createSavedServices(foundation);
  const nearby = createNearbyServices(foundation);
  const busFault = createStore<SampleFault>(() => 'none');
  const bus = createBusServices(foundation, busFault);
  const rail = createRailServices(foundation);
  const ads = createLocalAdBanner();

  const push = createLocalPushChannel();
  push.onMessage(({ text }) => core.notices.show({ topic: 'push', text }));
  void push.register();

  return {
    core: {
      ...core,
      lastTab,
      SampleControls: ({ control }) => (
        <SampleControlsSheet
          control={control}
          busFault={bus.isSample ? busFault : undefined}
          isRailFailing={rail.isSampleFailing}
          isAdFailing={ads.isFailing}
          onSendPush={push.emitTestMessage}
        />
      ),
    },
    bus,
    routes: createRouteServices(foundation, bus),
    nearby,
    rail,
    saved,
    search: createSearchServices(foundation),
    ads,
    async erase() {
      // Erasing must not switch tile requests back on.
      const { onlineMap } = nearby;
      const keepsMapOff = onlineMap.store.getState().value === false;
      const erased = await storage.eraseAndClose(
        (key) => !(keepsMapOff && key === onlineMap.key),
      );
      return clearTileCache().then(
        () => erased.ok,
        () => false,
      );
    },
    stop: () => lifetime.abort(),
  };
}
