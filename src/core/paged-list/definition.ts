import type { Result } from '../result';
import type { Work } from '../slices';

export interface Page<Row> {
  /** The rows that could be read. */
  rows: Row[];
  /** How many rows were sent, unreadable ones included. */
  rowCount: number;
}

/** Says where a stored list's chunks are, and when it was downloaded. */
export interface Manifest {
  syncedAt: number;
  rowCount: number;
  /** Names this list's chunks, so that they never replace the last list's. */
  generation: number;
  chunkIds: number[];
}

/** How the rows of one list are fetched. */
export interface ListSource<Row> {
  getPage(skip: number): Promise<Result<Page<Row>>>;
  /** What tells a row from every other, so that repeats are noticed. */
  keyOf(row: Row): string;
  /** A longer list fails with `too-large`. */
  maxRows: number;
  /** A screen is blank without the list, so the first download hurries. */
  isUrgent?: boolean;
}

/** How one list is stored, and what the app makes of it. */
export interface ListFormat<Row, Value> {
  /** The manifest's storage key. Chunks go under `<key>.`. */
  key: string;
  /** Turns the rows into JSON chunks, each one small enough to parse in a frame. */
  pack(rows: Row[]): Work<unknown[]>;
  /** Builds the value from chunks, or gives `null` if they are not a whole list. */
  unpack(chunks: unknown[], rowCount: number): Work<Value | null>;
  /** Reads the manifest of a release from before this module, if there was one. */
  readOldManifest?(stored: Record<string, unknown>): Partial<Manifest>;
}

export type ListDefinition<Row, Value> = ListSource<Row> &
  ListFormat<Row, Value>;
