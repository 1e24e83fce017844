import type { ListFormat } from '@/core/paged-list/definition';
import type { BusStop } from '../domain/bus-stop';
import { MAX_STOPS, type StopList } from '../domain/stop-directory';

/** About 370 KB, well under the 2 MB that Android reads back in one entry. */
const STOPS_PER_CHUNK = 6000;

type StopTuple = [
  code: string,
  description: string,
  roadName: string,
  lat: number,
  lng: number,
];

const toTuple = (stop: BusStop): StopTuple => [
  stop.code,
  stop.description,
  stop.roadName,
  stop.lat,
  stop.lng,
];

// Checked by hand: zod would add 18 ms on Hermes to every launch.
const isStopTuple = (row: unknown): row is StopTuple =>
  Array.isArray(row) &&
  typeof row[0] === 'string' &&
  typeof row[1] === 'string' &&
  typeof row[2] === 'string' &&
  typeof row[3] === 'number' &&
  typeof row[4] === 'number';

/** Adds a chunk's stops to the list, and gives whether all were sound. */
function addChunk(
  chunk: unknown,
  stops: BusStop[],
  byCode: Map<string, BusStop>,
): boolean {
  if (!Array.isArray(chunk)) return false;
  for (const row of chunk as unknown[]) {
    if (!isStopTuple(row)) return false;
    const stop = {
      code: row[0],
      description: row[1],
      roadName: row[2],
      lat: row[3],
      lng: row[4],
    };
    stops.push(stop);
    byCode.set(stop.code, stop);
  }
  return true;
}

const chunkStarts = (stopCount: number): number[] =>
  Array.from(
    { length: Math.ceil(stopCount / STOPS_PER_CHUNK) },
    (_, index) => index * STOPS_PER_CHUNK,
  );

/** Each source has its own key, so a live build cannot read the sample's list. */
export const stopListFormat = (
  source: 'lta' | 'sample',
): ListFormat<BusStop, StopList> => ({
  key: `stops.${source}`,

  *pack(stops) {
    const chunks: StopTuple[][] = [];
    for (const start of chunkStarts(stops.length)) {
      chunks.push(stops.slice(start, start + STOPS_PER_CHUNK).map(toTuple));
      yield;
    }
    return chunks;
  },

  *unpack(chunks, rowCount) {
    const stops: BusStop[] = [];
    const byCode = new Map<string, BusStop>();
    for (const chunk of chunks) {
      // A list of today's size is one chunk, and opens without a pause.
      if (stops.length > 0) yield;
      if (!addChunk(chunk, stops, byCode)) return null;
    }
    return rowCount > 0 && stops.length === rowCount ? { stops, byCode } : null;
  },

  // Version 1 named each chunk by the place of its first stop.
  readOldManifest({ version, syncedAt, stopCount, generation }) {
    const rowCount = Number(stopCount);
    if (version !== 1 || rowCount > MAX_STOPS) return {};
    return {
      syncedAt: Number(syncedAt),
      generation: Number(generation),
      rowCount,
      chunkIds: chunkStarts(rowCount),
    };
  },
});
