import type { BusStop } from './bus-stop';

export interface FoundStops {
  /** The best match comes first. */
  stops: BusStop[];
  /** Nothing matched as typed, and these match with one typo. */
  isGuess: boolean;
}

/** Search's matching, as a board's filter uses it. */
export interface StopFinder {
  /** Has the stops indexed ahead of the first query. */
  prepare(): void;
  /** Gives `null` until the stops are indexed. */
  find(query: string): FoundStops | null;
}
