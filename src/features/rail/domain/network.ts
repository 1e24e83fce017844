import type { Coordinates } from '@/core/geo';

export interface LineSegment {
  name: string;
  /** A `loop` closes on its first code; a `branch` includes its junction. */
  shape: 'linear' | 'branch' | 'loop';
  stationCodes: string[];
}

export interface RailLine {
  code: string;
  name: string;
  colour: string;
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
  lineCodes: string[];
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
  lineAt(stationCode: string): RailLine | undefined;
  linesOf(station: RailStation): RailLine[];
}

export const stationCodesOf = (line: RailLine): string[] => [
  ...new Set(line.segments.flatMap((segment) => segment.stationCodes)),
];

/** The reference data, with its look-ups. */
export function createNetwork(reference: RailReference): RailNetwork {
  const { lines, stations } = reference;
  return {
    ...reference,
    line: (code) => lines.find((line) => line.code === code),
    station: (id) => stations.find((station) => station.id === id),
    stationAt: (code) => stations.find(({ codes }) => codes.includes(code)),
    lineAt: (code) =>
      lines.find(({ segments }) =>
        segments.some(({ stationCodes }) => stationCodes.includes(code)),
      ),
    linesOf: (station) =>
      lines.filter(({ code }) => station.lineCodes.includes(code)),
  };
}
