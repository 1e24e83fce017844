import { createPreference, type Preference } from '@/core/preference';
import type { Storage } from '@/core/storage';

/** On by default, but off if the choice cannot be read: it may have been "off". */
export const createOnlineMapPreference = (
  storage: Storage,
): Preference<boolean> =>
  createPreference(
    storage,
    'online-map',
    (stored) => stored.ok && (stored.value ?? true) === true,
  );
