import { createPreference, type Preference } from './preference';
import type { Storage } from './storage';

const TAB_PATHS = ['/', '/search', '/saved', '/alerts'] as const;

export type TabPath = (typeof TAB_PATHS)[number];

export const asTabPath = (path: unknown): TabPath | undefined =>
  TAB_PATHS.find((tab) => tab === path);

/** The tab that the next launch opens on. */
export const createLastTab = (storage: Storage): Preference<TabPath> =>
  createPreference(
    storage,
    'last-tab',
    (stored) => asTabPath(stored.ok && stored.value) ?? '/',
  );
