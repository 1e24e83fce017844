import * as z from 'zod/mini';
import type { Storage } from '@/core/storage';
import { orNull, validRows } from '@/core/validation';
import { findPlace, SAVED_KINDS, type SavedItem } from '../domain/saved-item';
import type { SavedStorage, StoredList } from '../domain/saved-storage';

const KEY = 'saved';

/** Raise it only with a migration, and a fixture of the new format. */
const FORMAT_VERSION = 1;

const versioned = z.object({ version: z.number() });
const currentList = z.object({
  version: z.literal(FORMAT_VERSION),
  items: z.array(z.unknown()),
});

const text = z.string().check(z.minLength(1));

/** An item needs only its place. Any other damaged field costs only itself. */
const storedItem = z.object({
  kind: z.enum(SAVED_KINDS),
  refId: text,
  id: orNull(text),
  label: orNull(text),
  savedName: orNull(text),
  services: z.catch(z.array(z.unknown()), []),
  createdAt: orNull(text),
});

function parseList(stored: unknown, newId: () => string): StoredList {
  const list = currentList.safeParse(stored);
  if (!list.success) {
    const version = versioned.safeParse(stored).data?.version ?? 0;
    return {
      ok: false,
      reason: version > FORMAT_VERSION ? 'newer' : 'unreadable',
    };
  }

  const rows = validRows(storedItem, list.data.items);
  const items: SavedItem[] = [];
  for (const row of rows) {
    if (findPlace(items, row)) continue;
    const isIdTaken = items.some(({ id }) => id === row.id);
    items.push({
      ...row,
      id: row.id === null || isIdTaken ? newId() : row.id,
      services: [...new Set(validRows(text, row.services))],
      createdAt: row.createdAt ?? new Date().toISOString(),
    });
  }
  return {
    ok: true,
    items,
    damagedCount: list.data.items.length - rows.length,
  };
}

/** The list as one JSON entry, so that a write lands whole or not at all. */
export function createSavedStorage(
  storage: Storage,
  newId: () => string,
): SavedStorage {
  return {
    async load() {
      const stored = await storage.read(KEY);
      if (!stored.ok) {
        const reason = stored.cause === 'storage' ? 'storage' : 'unreadable';
        return { ok: false, reason };
      }
      return stored.value === undefined
        ? { ok: true, items: [], damagedCount: 0 }
        : parseList(stored.value, newId);
    },
    async save(items) {
      const written = await storage.write(KEY, {
        version: FORMAT_VERSION,
        items: items.map((item, position) => ({ ...item, position })),
      });
      return written.ok;
    },
  };
}
