import type { Storage } from '@/core/storage';
import type { SavedStorage } from '../domain/saved-storage';
import { watchOtherTabs } from './other-tabs';
import { parseEntry, toStored, type ParsedEntry } from './stored-format';

const KEY = 'saved';

const STORAGE_FAILED = { ok: false, reason: 'storage' } as const;

/** The list as one JSON entry, so that a write lands whole or not at all. */
export function createSavedStorage(
  storage: Storage,
  newId: () => string,
): SavedStorage {
  async function load(): Promise<ParsedEntry | typeof STORAGE_FAILED> {
    const text = await storage.readText(KEY);
    return text.ok ? parseEntry(text.value, newId) : STORAGE_FAILED;
  }

  return {
    load,
    async apply(edit) {
      const stored = await load();
      if (!stored.ok) return stored;
      const edited = { ...stored, items: edit(stored.items) };
      const written = await storage.write(KEY, toStored(edited));
      return written.ok ? edited : STORAGE_FAILED;
    },
    async startAfresh() {
      const text = await storage.readText(KEY);
      if (!text.ok) return false;
      // Another tab may have replaced the unreadable list by now.
      const stored = parseEntry(text.value, newId);
      if (stored.ok || stored.reason === 'newer') return true;
      const afresh = toStored({ items: [], keptAside: [text.value] });
      return (await storage.write(KEY, afresh)).ok;
    },
    watch: (listener, signal) => watchOtherTabs(KEY, listener, signal),
  };
}
