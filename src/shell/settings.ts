import type { FeedSettings } from '@/features/bus/data/lta-client';

/** What the build was told, by way of the app config's `extra`. */
export interface Settings {
  /** Missing when there is no key: the app then runs on sample data. */
  feed?: FeedSettings;
  /** Missing when the online map is off for this build. */
  mapTilesUrl?: string;
  railSample: boolean;
}
