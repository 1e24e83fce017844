import type { BusStop } from '@/features/bus/domain/bus-stop';
import type { Route } from '@/features/bus/domain/route-guide';
import { readStationCode } from '@/features/rail/domain/station-code';
import { findBuses } from './bus-numbers';
import type { Match, Matcher } from './matcher';
import type { Labelled, RailMatchers } from './place-matchers';
import { readQuery, type Query } from './query';
import {
  busResult,
  lineResult,
  stationResult,
  stopResult,
  type ResultKind,
  type SearchResult,
} from './results';
import { LABEL_BONUS, SCORES, strengthOf } from './scores';

export const MAX_RESULTS = 50;

/** The rarer kinds take their places first, and come first among equals. */
const KINDS: ResultKind[] = ['bus', 'line', 'station', 'stop'];

/** Buses have no filter of their own, and are found under All. */
export type SearchFilter = 'all' | Exclude<ResultKind, 'bus'>;

export const includesStops = (filter: SearchFilter): boolean =>
  filter === 'all' || filter === 'stop';

/** What there is to search. A source is left out until it has loaded. */
export interface Sources {
  rail?: RailMatchers;
  stops?: Matcher<BusStop>;
  buses?: readonly Route[];
  labels?: Matcher<Labelled>;
}

export interface ResultGroup {
  kind: ResultKind;
  results: SearchResult[];
}

export interface Findings {
  groups: ResultGroup[];
  /**
   * `sure` results match as typed, and a `guess` matches with a typo mended.
   * `filtered-out` has no groups, though another filter would have some.
   */
  outcome: 'sure' | 'guess' | 'filtered-out' | 'none';
}

type Method = keyof Matcher<unknown>;

function matchesOfKind(
  kind: ResultKind,
  query: Query,
  method: Method,
  limit: number,
  { rail, stops, buses = [] }: Sources,
): Match<SearchResult>[] {
  const asResults = <T>(
    matches: Match<T>[] | undefined,
    toResult: (item: T) => SearchResult,
  ) =>
    matches?.map(({ item, score }) => ({ item: toResult(item), score })) ?? [];
  // Bare digits mean a stop, block or bus, yet half the stations' codes have them.
  const trains = /^[\d ]+$/.test(query.text) ? undefined : rail;

  switch (kind) {
    case 'bus':
      return method === 'find'
        ? asResults(findBuses(query, buses), busResult)
        : [];
    case 'line':
      return asResults(trains?.lines[method](query, limit), lineResult);
    case 'station':
      return asResults(trains?.stations[method](query, limit), stationResult);
    case 'stop':
      return asResults(stops?.[method](query, limit), stopResult);
  }
}

/** Up to 50 results of some kinds, with the strongest match's group first. */
function groupsOf(
  kinds: ResultKind[],
  query: Query,
  method: Method,
  sources: Sources,
): ResultGroup[] {
  const byLabel = (sources.labels?.[method](query, MAX_RESULTS) ?? []).map(
    ({ item, score }) => ({ item: item.result, score: score + LABEL_BONUS }),
  );
  const groups: (ResultGroup & { strength: number })[] = [];
  let room = MAX_RESULTS;
  for (const kind of kinds) {
    const matches = byLabel
      .filter(({ item }) => item.kind === kind)
      .concat(matchesOfKind(kind, query, method, room, sources))
      .sort((a, b) => b.score - a.score);
    const byId = new Map(matches.map(({ item }) => [item.id, item]));
    const results = [...byId.values()].slice(0, room);
    if (!matches[0] || room === 0) continue;
    room -= results.length;
    groups.push({ kind, results, strength: strengthOf(matches[0].score) });
  }
  return groups.sort((a, b) => b.strength - a.strength);
}

/** "CE1" is Bayfront, and not every stop with a word in "ce" on an Ave 1. */
const isStationCode = (query: Query, { rail }: Sources): boolean =>
  readStationCode(query.text) !== null &&
  rail?.stations.find(query, 1)[0]?.score === SCORES.exactCode;

/** Searches as typed, and guesses at a typo only if that finds nothing at all. */
export function search(
  typed: string,
  filter: SearchFilter,
  sources: Sources,
): Findings {
  const query = readQuery(typed);
  if (!query) return { groups: [], outcome: 'none' };
  const meant: ResultKind[] = isStationCode(query, sources)
    ? ['station']
    : KINDS;
  const shown = filter === 'all' ? meant : [filter];
  const hidden = meant.filter((kind) => !shown.includes(kind));

  for (const method of ['find', 'guess'] as const) {
    const groups = groupsOf(shown, query, method, sources);
    if (groups.length > 0) {
      return { groups, outcome: method === 'find' ? 'sure' : 'guess' };
    }
    if (groupsOf(hidden, query, method, sources).length > 0) {
      return { groups, outcome: 'filtered-out' };
    }
  }
  return { groups: [], outcome: 'none' };
}
