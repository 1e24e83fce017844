import * as z from 'zod/mini';
import type { Storage } from '@/core/storage';
import type { BusStop } from '../domain/bus-stop';
import type { StopListStorage } from '../domain/stop-directory';

/** About 370 KB, well under the 2 MB that Android reads back in one entry. */
const STOPS_PER_CHUNK = 6000;

type StopTuple = [
  code: string,
  description: string,
  roadName: string,
  lat: number,
  lng: number,
];

const manifestSchema = z.object({
  version: z.literal(1),
  syncedAt: z.number(),
  stopCount: z.number().check(z.gt(0)),
  /** Names this list's chunks, so that they never replace the last list's. */
  generation: z.number(),
});

// Checked by hand: zod would add 18 ms on Hermes to every launch.
const isStopTuple = (row: unknown): row is StopTuple =>
  Array.isArray(row) &&
  typeof row[0] === 'string' &&
  typeof row[1] === 'string' &&
  typeof row[2] === 'string' &&
  typeof row[3] === 'number' &&
  typeof row[4] === 'number';

/**
 * Stores a list as chunks, then a manifest that points at them. Until that one
 * write lands the old list stands, whenever the app is killed.
 *
 * Each source has its own keys, so a live build cannot read the sample's list.
 */
export function createStopListStorage(
  storage: Storage,
  source: 'lta' | 'sample',
): StopListStorage {
  const manifestKey = `stops.${source}`;
  const chunkPrefix = (generation: number) => `${manifestKey}.${generation}.`;
  let storedGeneration = 0;

  const removeUnusedChunks = () =>
    storage.removeWhere(
      (key) =>
        key.startsWith(`${manifestKey}.`) &&
        !key.startsWith(chunkPrefix(storedGeneration)),
    );

  async function writeChunks(stops: BusStop[], prefix: string) {
    for (let start = 0; start < stops.length; start += STOPS_PER_CHUNK) {
      const chunk = stops
        .slice(start, start + STOPS_PER_CHUNK)
        .map(({ code, description, roadName, lat, lng }): StopTuple => [
          code,
          description,
          roadName,
          lat,
          lng,
        ]);
      if (!(await storage.write(prefix + start, chunk)).ok) return false;
    }
    return true;
  }

  return {
    async load() {
      const stored = await storage.read(manifestKey);
      const manifest = manifestSchema.safeParse(stored.ok && stored.value);
      if (!manifest.success) return null;
      const { generation, stopCount, syncedAt } = manifest.data;
      storedGeneration = generation;

      const stops: BusStop[] = [];
      for (let start = 0; start < stopCount; start += STOPS_PER_CHUNK) {
        const chunk = await storage.read(chunkPrefix(generation) + start);
        if (!chunk.ok || !Array.isArray(chunk.value)) return null;
        for (const row of chunk.value as unknown[]) {
          if (!isStopTuple(row)) return null;
          stops.push({
            code: row[0],
            description: row[1],
            roadName: row[2],
            lat: row[3],
            lng: row[4],
          });
        }
      }
      return stops.length === stopCount ? { stops, syncedAt } : null;
    },

    // A list that cannot be stored is only downloaded again next launch.
    async save({ stops, syncedAt }) {
      const generation = storedGeneration + 1;
      if (await writeChunks(stops, chunkPrefix(generation))) {
        const manifest: z.infer<typeof manifestSchema> = {
          version: 1,
          syncedAt,
          stopCount: stops.length,
          generation,
        };
        if ((await storage.write(manifestKey, manifest)).ok) {
          storedGeneration = generation;
        }
      }
      await removeUnusedChunks();
    },
  };
}
