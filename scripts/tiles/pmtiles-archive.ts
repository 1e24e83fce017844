// Writes PMTiles version 3, which the `pmtiles` package only reads:
// https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';
import type { Bounds } from './layers';

export interface Tile {
  z: number;
  x: number;
  y: number;
  data: Uint8Array;
}

const HEADER_BYTES = 127;
const MAX_HEADER_AND_DIRECTORY_BYTES = 16_384;
const GZIP = 2;
const VECTOR_TILES = 1;

function directoryOf(entries: { id: number; data: Buffer }[]): Buffer {
  const writer = new PbfWriter();
  const columns = [
    [entries.length],
    entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    entries.map(() => 1), // Run lengths.
    entries.map(({ data }) => data.length),
    entries.map((_, index) => (index === 0 ? 1 : 0)), // 0: follows the last tile.
  ];
  for (const value of columns.flat()) writer.writeVarint(value);
  return gzipSync(writer.finish());
}

/** Packs vector tiles into one file. Throws if they need a second directory. */
export function pmtilesArchive(
  tiles: Tile[],
  [west, south, east, north]: Bounds,
  metadata: object,
): Buffer {
  const entries = tiles
    .map(({ z, x, y, data }) => ({
      id: zxyToTileId(z, x, y),
      data: gzipSync(data),
    }))
    .sort((a, b) => a.id - b.id);
  const directory = directoryOf(entries);
  if (HEADER_BYTES + directory.length > MAX_HEADER_AND_DIRECTORY_BYTES) {
    throw new Error('There are too many tiles for one directory.');
  }
  const sections = [
    directory,
    gzipSync(JSON.stringify(metadata)),
    Buffer.alloc(0), // No leaf directories.
    Buffer.concat(entries.map(({ data }) => data)),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03', 'latin1');
  const count = (value: number) =>
    (at = header.writeBigUInt64LE(BigInt(value), at));
  const byte = (value: number) => (at = header.writeUInt8(value, at));
  const degrees = (value: number) =>
    (at = header.writeInt32LE(Math.round(value * 1e7), at));

  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    [offset, length].forEach(count);
    offset += length;
  }
  // Addressed tiles, entries and distinct contents.
  [entries.length, entries.length, entries.length].forEach(count);
  const zooms = tiles.map(({ z }) => z);
  const [minZoom, maxZoom] = [Math.min(...zooms), Math.max(...zooms)];
  // Clustered, two compressions, the tile type, and the zoom range.
  [1, GZIP, GZIP, VECTOR_TILES, minZoom, maxZoom].forEach(byte);
  [west, south, east, north].forEach(degrees);
  byte(minZoom);
  [(west + east) / 2, (south + north) / 2].forEach(degrees);

  return Buffer.concat([header, ...sections]);
}
