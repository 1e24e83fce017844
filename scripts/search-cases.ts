// Cases that are made from any stop list, so that no rule is tuned to them.
import type { BusStop } from '../src/features/bus/domain/bus-stop';
import type { RailStation } from '../src/features/rail/domain/network';
import type { SearchResult } from '../src/features/search/domain/results';
import { MAX_RESULTS } from '../src/features/search/domain/search';
import {
  keyOf,
  spellingsOf,
  termOf,
} from '../src/features/search/domain/terms';
import { toWords } from '../src/features/search/domain/words';
import { seededRandom } from './fake-feed/made-up-stops';
import { withSlip } from './slips';

export interface SearchCase {
  query: string;
  isMetBy(results: SearchResult[]): boolean;
}

function nameOf(result: SearchResult): string {
  if (result.kind === 'stop') return result.stop.description;
  return result.kind === 'station' ? result.station.name : '';
}

/** LTA writes some roads in two ways, such as "Ave 11" and "Avenue 11". */
const sameness = (name: string): string => keyOf(toWords(name).map(termOf));

/** A name as people write it: "Bedok Nth Rd" is "bedok north road". */
const spelledOut = (name: string): string =>
  toWords(name)
    .map((word) => spellingsOf(termOf(word))[1] ?? word)
    .join(' ');

/** A station comes first for its name. */
export const stationCases = (stations: readonly RailStation[]): SearchCase[] =>
  stations.map(({ id, name }) => ({
    query: name,
    isMetBy: ([first]) => first?.kind === 'station' && first.id === id,
  }));

/**
 * A road's stops come first, after any place of exactly that name, and all of
 * them that fit. Each road is asked for as signed, and spelled out.
 */
export function roadCases(stops: readonly BusStop[]): SearchCase[] {
  const roads = stops.map(({ roadName }) => sameness(roadName));
  return [...new Set(stops.map(({ roadName }) => roadName))].flatMap((name) => {
    const road = sameness(name);
    const onRoad = new Set(
      stops.filter((_, at) => roads[at] === road).map(({ code }) => code),
    );
    function isMetBy(results: SearchResult[]): boolean {
      const namesakes = results.filter((r) => sameness(nameOf(r)) === road);
      const wanted = new Set([...namesakes.map(({ id }) => id), ...onRoad]);
      const count = Math.min(wanted.size, MAX_RESULTS);
      const first = results.slice(0, count);
      return first.length === count && first.every(({ id }) => wanted.has(id));
    }
    return [name, spelledOut(name)].map((query) => ({ query, isMetBy }));
  });
}

/** With one slip in a long word, a place of that name is in the top five. */
export function slipCases(
  names: readonly string[],
  count: number,
  seed: number,
): SearchCase[] {
  const random = seededRandom(seed * 7919);
  const long = names.filter((name) => withSlip(name, random) !== name);
  return Array.from({ length: count }, () => {
    const name = long[Math.floor(random() * long.length)] ?? '';
    return {
      query: withSlip(name, random),
      isMetBy: (results) =>
        results.slice(0, 5).some((result) => nameOf(result) === name),
    };
  });
}
