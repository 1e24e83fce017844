// The composition root: the one place that constructs sources and stores.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { createClock } from '@/core/clock';
import type { CoreServices } from '@/core/core-context';
import { createNotices } from '@/core/notices';
import type { Preference } from '@/core/preference';
import { createSheets } from '@/core/sheets';
import { createStorage } from '@/core/storage';
import type { AdBanner } from '@/features/ads/ad-banner';
import { createLocalAdBanner } from '@/features/ads/local-ad-banner';
import { createLtaSource } from '@/features/bus/data/lta-source';
import {
  createSampleBusSource,
  type SampleFault,
} from '@/features/bus/data/sample-source';
import { createStopListStorage } from '@/features/bus/data/stop-list-storage';
import { createArrivals } from '@/features/bus/domain/arrivals';
import { createStopDirectory } from '@/features/bus/domain/stop-directory';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import { deviceLocation } from '@/features/nearby/data/device-location';
import { createOnlineMapPreference } from '@/features/nearby/data/online-map-preference';
import { clearTileCache } from '@/features/nearby/data/tile-cache';
import { createLocator } from '@/features/nearby/domain/locator';
import type { NearbyServices } from '@/features/nearby/presentation/nearby-context';
import { createLocalPushChannel } from '@/features/push/local-push-channel';
import { noRailStatus } from '@/features/rail/data/no-status';
import { railNetwork } from '@/features/rail/data/reference';
import { trainServices } from '@/features/rail/data/train-services';
import { createSampleRailStatus } from '@/features/rail/data/sample-status';
import { createAlerts } from '@/features/rail/domain/alerts';
import { createCrowds } from '@/features/rail/domain/crowd';
import type { RailServices } from '@/features/rail/presentation/rail-context';
import { createSavedStorage } from '@/features/saved/data/saved-list-storage';
import {
  createSavedList,
  type SavedList,
} from '@/features/saved/domain/saved-list';
import { connectSavedNotices } from '@/features/saved/presentation/saved-notices';
import { createRecentQueries } from '@/features/search/data/recent-queries-preference';
import type { SearchServices } from '@/features/search/presentation/search-context';
import { createLastTab, type TabPath } from './last-tab';
import { SampleControlsSheet } from './sample-controls-sheet';
import type { Settings } from './settings';
import { watchDeviceStatus } from './watch-device-status';

export interface App {
  core: CoreServices;
  bus: BusServices;
  nearby: NearbyServices;
  rail: RailServices;
  saved: SavedList;
  search: SearchServices;
  ads: AdBanner;
  lastTab: Preference<TabPath>;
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
  const notices = createNotices();
  const sheets = createSheets();

  // Storage answers in order, so what picks the first screen is asked first.
  const lastTab = createLastTab(storage);
  const newId = (): string => randomUUID();
  const saved = createSavedList(
    createSavedStorage(storage, newId),
    newId,
    signal,
  );
  void saved.load();
  connectSavedNotices(saved, notices);
  const onlineMap = createOnlineMapPreference(storage);

  const { feed } = settings;
  const busFault = createStore<SampleFault>(() => 'none');
  const busSource = feed
    ? createLtaSource(feed)
    : createSampleBusSource(busFault.getState);
  const stopList = createStopListStorage(storage, feed ? 'lta' : 'sample');
  const railSample = settings.railSample ? createSampleRailStatus() : undefined;
  const railSource = railSample ?? noRailStatus;
  const ads = createLocalAdBanner();

  const push = createLocalPushChannel();
  push.onMessage(({ text }) => notices.show({ topic: 'push', text }));
  void push.register();

  const openSampleControls = (): void =>
    sheets.open(
      <SampleControlsSheet
        busFault={feed ? undefined : busFault}
        isRailFailing={railSample?.isFailing}
        isAdFailing={ads.isFailing}
        onSendPush={push.emitTestMessage}
      />,
    );

  return {
    core: {
      clock: createClock(device, signal),
      device,
      notices,
      sheets,
      openSampleControls,
    },
    bus: {
      arrivals: createArrivals(busSource, device, signal),
      directory: createStopDirectory(busSource, stopList, device),
      isSample: !feed,
    },
    nearby: {
      locator: createLocator(deviceLocation, device),
      onlineMap,
      mapTilesUrl: settings.mapTilesUrl,
    },
    rail: {
      // As functions, so that the tables load only when a screen asks.
      network: () => railNetwork,
      trainServices: () => trainServices,
      crowds: createCrowds(railSource),
      alerts: createAlerts(railSource),
      isSample: settings.railSample,
    },
    saved,
    search: {
      typed: createStore(() => ''),
      recentQueries: createRecentQueries(storage),
    },
    ads,
    lastTab,
    async erase() {
      // Erasing must not switch tile requests back on.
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
