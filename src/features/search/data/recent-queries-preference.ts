import { createPreference, type Preference } from '@/core/preference';
import type { Storage } from '@/core/storage';
import type { RecentQuery } from '../domain/recent-queries';

// Checked by hand, as loading zod here would hold up the launch's first request.
const isRecentQuery = (row: Partial<RecentQuery> | null): row is RecentQuery =>
  typeof row?.text === 'string' && typeof row.at === 'string';

export const createRecentQueries = (
  storage: Storage,
): Preference<RecentQuery[]> =>
  createPreference(storage, 'recent-queries', (stored) =>
    stored.ok && Array.isArray(stored.value)
      ? stored.value.filter(isRecentQuery)
      : [],
  );
