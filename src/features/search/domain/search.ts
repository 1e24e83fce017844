import { collapseSpaces } from '@/core/text';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { RailLine, RailStation } from '@/features/rail/domain/network';
import { createMatcher, type Match, type Matcher } from './matcher';

export const MAX_RESULTS = 50;
export const MAX_QUERY_LENGTH = 100;

export type SearchResult =
  | { kind: 'line'; line: RailLine }
  | { kind: 'station'; station: RailStation }
  | { kind: 'stop'; stop: BusStop };

export type SearchFilter = 'all' | SearchResult['kind'];

export interface ResultGroup {
  kind: SearchResult['kind'];
  results: SearchResult[];
}

export interface SearchData {
  lines: readonly RailLine[];
  stations: readonly RailStation[];
  /** `null` until the stop list has loaded. */
  stops: readonly BusStop[] | null;
}

/** Indexes a list the first time that it is searched, and only once. */
function indexedOnce<T>(
  build: (items: readonly T[]) => Matcher<T>,
): (items: readonly T[]) => Matcher<T> {
  const matchers = new WeakMap<readonly T[], Matcher<T>>();
  return (items) => {
    const matcher = matchers.get(items) ?? build(items);
    matchers.set(items, matcher);
    return matcher;
  };
}

const lineMatcher = indexedOnce<RailLine>((lines) =>
  createMatcher(
    lines,
    ({ code, name }) => ({ codes: [code], name, context: code }),
    ['the', 'mrt', 'line'],
  ),
);

const stationMatcher = indexedOnce<RailStation>((stations) =>
  createMatcher(
    stations,
    ({ codes, name }) => ({ codes, name, context: codes.join(' ') }),
    ['mrt', 'lrt', 'station', 'stn'],
  ),
);

const stopMatcher = indexedOnce<BusStop>((stops) =>
  createMatcher(
    stops,
    ({ code, description, roadName }) => ({
      codes: [code],
      name: description,
      context: roadName,
    }),
    ['bus', 'stop', 'busstop', 'the', 'at', 'near', 'of', 'and'],
  ),
);

/** Builds the indexes ahead of the first key. */
export function prepareSearch({ lines, stations, stops }: SearchData): void {
  lineMatcher(lines);
  stationMatcher(stations);
  if (stops) stopMatcher(stops);
}

export const isQueryTooLong = (query: string): boolean =>
  query.length > MAX_QUERY_LENGTH;

/**
 * Up to 50 results, grouped by kind, with the best match's group first.
 *
 * Lines and stations take their places first, so stops never crowd them out.
 * A query past the length limit finds nothing.
 */
export function search(
  typed: string,
  filter: SearchFilter,
  { lines, stations, stops }: SearchData,
): ResultGroup[] {
  const query = collapseSpaces(typed);
  if (!query || isQueryTooLong(query)) return [];

  const groups: (ResultGroup & { score: number })[] = [];
  let room = MAX_RESULTS;
  function add<T>(
    kind: SearchResult['kind'],
    find: () => Match<T>[],
    toResult: (item: T) => SearchResult,
  ): void {
    const matches = filter === 'all' || filter === kind ? find() : [];
    if (!matches[0]) return;
    room -= matches.length;
    const results = matches.map(({ item }) => toResult(item));
    groups.push({ kind, results, score: matches[0].score });
  }

  // Bare digits are a stop's code or block, and are in half the stations' codes.
  if (/\D/.test(query.replace(/ /g, ''))) {
    add(
      'line',
      () => lineMatcher(lines)(query, room),
      (line) => ({ kind: 'line', line }),
    );
    add(
      'station',
      () => stationMatcher(stations)(query, room),
      (station) => ({ kind: 'station', station }),
    );
  }
  if (stops) {
    add(
      'stop',
      () => stopMatcher(stops)(query, room),
      (stop) => ({ kind: 'stop', stop }),
    );
  }
  // Only the best group moves up, or stops would bury a few stations.
  const best = [...groups].sort((a, b) => b.score - a.score)[0];
  return best ? [best, ...groups.filter((group) => group !== best)] : [];
}

export interface FoundStops {
  /** The best match comes first. */
  stops: BusStop[];
  /** Nothing matches as typed, and these are the stops for a mended typo. */
  isGuess: boolean;
}

/** Every stop that matches, with no cap. */
export function findStops(
  typed: string,
  stops: readonly BusStop[],
): FoundStops {
  const matches = stopMatcher(stops)(collapseSpaces(typed), stops.length);
  return { stops: matches.map(({ item }) => item), isGuess: false };
}
