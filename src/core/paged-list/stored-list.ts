import type { Storage } from '../storage';
import { sleep } from '../time';
import type { ListFormat, Manifest } from './definition';

const MANIFEST_VERSION = 2;

export interface StoredList {
  /** The stored list's manifest, which is read only once. */
  manifest(): Promise<Manifest | null>;
  /** Gives every chunk, or `null` if one is missing or damaged. */
  readChunks(manifest: Manifest): Promise<unknown[] | null>;
  /** A list that cannot be stored is only downloaded again next launch. */
  save(
    chunks: unknown[],
    facts: Pick<Manifest, 'syncedAt' | 'rowCount'>,
  ): Promise<void>;
}

// Checked by hand, as zod would have to be evaluated before the first times.
const isManifest = (value: Partial<Manifest>): value is Manifest =>
  Array.isArray(value.chunkIds) &&
  [value.syncedAt, value.rowCount, value.generation, ...value.chunkIds].every(
    Number.isFinite,
  );

/**
 * Stores a list as chunks, then a manifest that points at them. Until that one
 * write lands the old list stands, whenever the app is killed.
 */
export function createStoredList(
  storage: Storage,
  {
    key,
    readOldManifest,
  }: Pick<ListFormat<unknown, unknown>, 'key' | 'readOldManifest'>,
): StoredList {
  const prefixOf = (generation: number): string => `${key}.${generation}.`;
  let current: Promise<Manifest | null> | undefined;

  async function readManifest(): Promise<Manifest | null> {
    const read = await storage.read(key);
    const stored: Record<string, unknown> = Object(read.ok && read.value);
    const manifest: Partial<Manifest> | undefined =
      stored.version === MANIFEST_VERSION ? stored : readOldManifest?.(stored);
    return manifest && isManifest(manifest) ? manifest : null;
  }

  const manifest = (): Promise<Manifest | null> => (current ??= readManifest());

  async function write(next: Manifest, chunks: unknown[]): Promise<boolean> {
    for (const [id, chunk] of chunks.entries()) {
      // In a browser storage is synchronous, so chunks would share one task.
      if (id > 0) await sleep(0);
      const written = await storage.write(
        prefixOf(next.generation) + id,
        chunk,
      );
      if (!written.ok) return false;
    }
    return (await storage.write(key, { version: MANIFEST_VERSION, ...next }))
      .ok;
  }

  return {
    manifest,

    async readChunks({ generation, chunkIds }) {
      const chunks: unknown[] = [];
      for (const id of chunkIds) {
        if (chunks.length > 0) await sleep(0);
        const chunk = await storage.read(prefixOf(generation) + id);
        if (!chunk.ok || chunk.value === undefined) return null;
        chunks.push(chunk.value);
      }
      return chunks;
    },

    async save(chunks, facts) {
      let generation = (await manifest())?.generation ?? 0;
      const next: Manifest = {
        ...facts,
        generation: generation + 1,
        chunkIds: chunks.map((_, id) => id),
      };
      if (await write(next, chunks)) {
        current = Promise.resolve(next);
        generation = next.generation;
      }
      await storage.removeWhere(
        (stored) =>
          stored.startsWith(`${key}.`) &&
          !stored.startsWith(prefixOf(generation)),
      );
    },
  };
}
