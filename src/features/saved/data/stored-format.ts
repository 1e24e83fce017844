// Reads the stored list. The checks are plain code because this runs before
// the first screen, and loading zod would delay it.
import { parseJson } from '@/core/storage';
import { isBlank } from '../domain/label';
import { findPlace, SAVED_KINDS, type SavedItem } from '../domain/saved-item';

/** Raise it only with a migration, and a fixture of the new format. */
const FORMAT_VERSION = 1;

export interface Entry {
  items: readonly SavedItem[];
  /** Whatever could not be read, exactly as it was found. */
  keptAside: unknown[];
}

export type ParsedEntry =
  | (Entry & { ok: true; damagedCount: number })
  | { ok: false; reason: 'unreadable' | 'newer' };

const fieldsOf = (value: unknown): Record<string, unknown> => Object(value);

const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

const textOf = (value: unknown): string | null =>
  typeof value === 'string' && value !== '' ? value : null;

/** An item needs only its place. Any other damaged field costs only itself. */
function parseItem(row: unknown, newId: () => string): SavedItem | null {
  const fields = fieldsOf(row);
  const kind = SAVED_KINDS.find((known) => known === fields.kind);
  const refId = textOf(fields.refId);
  if (!kind || !refId) return null;
  const label = textOf(fields.label) ?? '';
  const services = listOf(fields.services).flatMap((no) => textOf(no) ?? []);
  return {
    id: textOf(fields.id) ?? newId(),
    kind,
    refId,
    label: isBlank(label) ? null : label,
    savedName: textOf(fields.savedName),
    services: [...new Set(services)],
    createdAt: textOf(fields.createdAt) ?? new Date().toISOString(),
  };
}

/** `text` is `null` if nothing was ever stored. */
export function parseEntry(
  text: string | null,
  newId: () => string,
): ParsedEntry {
  if (text === null)
    return { ok: true, items: [], keptAside: [], damagedCount: 0 };
  const json = parseJson(text);
  const stored = fieldsOf(json.ok && json.value);
  if (typeof stored.version === 'number' && stored.version > FORMAT_VERSION)
    return { ok: false, reason: 'newer' };
  if (stored.version !== FORMAT_VERSION || !Array.isArray(stored.items))
    return { ok: false, reason: 'unreadable' };

  const items: SavedItem[] = [];
  const damaged: unknown[] = [];
  for (const row of stored.items) {
    const item = parseItem(row, newId);
    if (!item || findPlace(items, item)) damaged.push(row);
    else if (items.some(({ id }) => id === item.id))
      items.push({ ...item, id: newId() });
    else items.push(item);
  }
  return {
    ok: true,
    items,
    keptAside: [...listOf(stored.keptAside), ...damaged],
    damagedCount: damaged.length,
  };
}

export const toStored = ({ items, keptAside }: Entry): object => ({
  version: FORMAT_VERSION,
  items: items.map((item, position) => ({ ...item, position })),
  ...(keptAside.length > 0 && { keptAside }),
});
