import * as z from 'zod/mini';
import { createPreference, type Preference } from '@/core/preference';
import type { Storage } from '@/core/storage';
import { validRows } from '@/core/validation';
import type { RecentQuery } from '../domain/recent-queries';

export const createRecentQueries = (
  storage: Storage,
): Preference<RecentQuery[]> =>
  createPreference(storage, 'recent-queries', (stored) =>
    stored.ok && Array.isArray(stored.value)
      ? validRows(z.object({ text: z.string(), at: z.string() }), stored.value)
      : [],
  );
