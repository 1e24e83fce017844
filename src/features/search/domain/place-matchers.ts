// What is searched of each kind of place.
import { runAtOnce, type Work } from '@/core/slices';
import { STOP_CODE, type BusStop } from '@/features/bus/domain/bus-stop';
import type {
  RailLine,
  RailReference,
  RailStation,
} from '@/features/rail/domain/network';
import { readStationCode } from '@/features/rail/domain/station-code';
import { buildMatcher, type Matcher } from './matcher';
import type { SearchResult } from './results';

export interface RailMatchers {
  lines: Matcher<RailLine>;
  stations: Matcher<RailStation>;
}

/** A saved place, and what the user calls it. */
export interface Labelled {
  label: string;
  result: SearchResult;
}

export function* indexRail(
  rail: Pick<RailReference, 'lines' | 'stations'>,
): Work<RailMatchers> {
  const lines = yield* buildMatcher(rail.lines, {
    describe: ({ code, name, system, colourNames }) => ({
      codes: [code],
      name,
      context: [code, system, ...colourNames].join(' '),
    }),
    optionalWords: ['the', 'line', 'lines'],
  });
  const stations = yield* buildMatcher(rail.stations, {
    describe: ({ codes, formerCodes = [], name }) => ({
      codes: [...codes, ...formerCodes],
      name,
      context: '',
    }),
    optionalWords: ['mrt', 'lrt', 'station', 'stn'],
    readCode: readStationCode,
  });
  return { lines, stations };
}

export const indexStops = (stops: readonly BusStop[]): Work<Matcher<BusStop>> =>
  buildMatcher(stops, {
    describe: ({ code, description, roadName }) => ({
      codes: [code],
      name: description,
      context: roadName,
    }),
    optionalWords: ['bus', 'stop', 'busstop', 'the', 'at', 'near', 'of', 'and'],
    readCode: (text) => (STOP_CODE.test(text.toUpperCase()) ? text : null),
  });

/** There are at most 50 labels, so they are indexed without a pause. */
export const indexLabels = (labelled: readonly Labelled[]): Matcher<Labelled> =>
  runAtOnce(
    buildMatcher(labelled, {
      describe: ({ label }) => ({ codes: [], name: label, context: '' }),
      optionalWords: [],
    }),
  );
