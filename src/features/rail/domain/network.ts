import type { Coordinates } from '@/core/geo';
import { readStationCode } from './station-code';

export interface LineSegment {
  name: string;
  /** A `loop` closes on its first code; a `branch` includes its junction. */
  shape: 'linear' | 'branch' | 'loop';
  stationCodes: string[];
  /** On a loop, the directions whose trains run in this order, and against it. */
  directions?: { onward: string[]; back: string[] };
}

export interface RailLine {
  code: string;
  name: string;
  colour: string;
  /** What commuters call the colour, as in "the green line". */
  colourNames: string[];
  system: 'MRT' | 'LRT';
  /** When its latest extension opened. Older times may no longer hold. */
  extendedOn: string | null;
  segments: LineSegment[];
}

export interface RailStation extends Coordinates {
  id: string;
  name: string;
  /** An interchange has one code for each line. */
  codes: string[];
  /** Codes that it has given up, which people still type. */
  formerCodes?: string[];
  lineCodes: string[];
  /** The rows on its saved card, which keeps room for them before times load. */
  lastTrainCount: number;
}

export interface RailReference {
  version: string;
  asOf: string;
  credits: { name: string; url: string; terms: string | null }[];
  lines: RailLine[];
  stations: RailStation[];
}

export interface RailNetwork extends RailReference {
  line(code: string): RailLine | undefined;
  station(id: string): RailStation | undefined;
  stationAt(stationCode: string): RailStation | undefined;
  /** The station that a link names: by id, or by any code, however typed. */
  findStation(text: string): RailStation | undefined;
  lineAt(stationCode: string): RailLine | undefined;
  linesOf(station: RailStation): RailLine[];
}

export const stationCodesOf = (line: RailLine): string[] => [
  ...new Set(line.segments.flatMap((segment) => segment.stationCodes)),
];

/** The codes that come next on a loop. At its hub, one direction goes both ways. */
export function nextOnLoop(
  line: RailLine,
  at: string,
  direction: string,
): string[] {
  return line.segments.flatMap(({ stationCodes: codes, directions }) => {
    const index = codes.indexOf(at);
    if (!directions || index < 0) return [];
    const steps = [
      ...(directions.onward.includes(direction) ? [1] : []),
      ...(directions.back.includes(direction) ? [-1] : []),
    ];
    return steps.flatMap(
      (step) => codes.at((index + step) % codes.length) ?? [],
    );
  });
}

/** The reference data, with its look-ups. */
export function createNetwork(reference: RailReference): RailNetwork {
  const { lines, stations } = reference;
  return {
    ...reference,
    line: (code) => lines.find((line) => line.code === code),
    station: (id) => stations.find((station) => station.id === id),
    stationAt: (code) => stations.find(({ codes }) => codes.includes(code)),
    findStation(text) {
      const key = readStationCode(text) ?? text.trim().toUpperCase();
      return stations.find(({ id, codes, formerCodes = [] }) =>
        [id, ...codes, ...formerCodes].includes(key),
      );
    },
    lineAt: (code) =>
      lines.find(({ segments }) =>
        segments.some(({ stationCodes }) => stationCodes.includes(code)),
      ),
    linesOf: (station) =>
      lines.filter(({ code }) => station.lineCodes.includes(code)),
  };
}
