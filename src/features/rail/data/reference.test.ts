import { MINUTE } from '@/core/time';
import { lineStatuses } from '../domain/alerts';
import { crowdAt } from '../domain/crowd';
import { stationCodesOf } from '../domain/network';
import { DAY_TYPES, serviceMinutes, timetableFor } from '../domain/timetable';
import { railNetwork as network } from './reference';
import { trainServices } from './train-services';

test('stations and lines agree, and each code is used once', () => {
  const codes = network.stations.flatMap((station) => station.codes);
  expect(new Set(codes).size).toBe(codes.length);
  expect(network.lines.flatMap(stationCodesOf).sort()).toEqual(codes.sort());
  for (const station of network.stations) {
    expect(station.codes.map((code) => network.lineAt(code).code)).toEqual(
      station.lineCodes,
    );
    expect(network.station(station.id)).toBe(station);
  }
  for (const { shape } of network.lines.flatMap((line) => line.segments)) {
    expect(['linear', 'branch', 'loop']).toContain(shape);
  }
});

test('every time is well formed, sourced, and first before last', () => {
  const publishers = network.credits.map(({ name }) => name);
  for (const { at, line, kind, times, sources } of trainServices) {
    expect(network.lineAt(at).code).toBe(line);
    expect(['main', 'short', 'connection', 'through']).toContain(kind);
    if (kind === 'main') expect(Object.keys(times)).toEqual(DAY_TYPES);
    for (const [first, last] of Object.values(times)) {
      expect(`${first} ${last}`).toMatch(
        /^(0[4-7]:[0-5]\d|null) ((2[23]|0[01]):[0-5]\d|null)$/,
      );
      if (first && last)
        expect(serviceMinutes(first)).toBeLessThan(serviceMinutes(last));
      if (first || last)
        expect(publishers).toEqual(expect.arrayContaining(sources));
    }
  }
});

test('every train is shown under exactly one direction', () => {
  const shown = network.stations
    .flatMap((station) =>
      network
        .linesOf(station)
        .flatMap(
          (line) => timetableFor(trainServices, station, line).directions,
        ),
    )
    .flatMap(({ main, extras }) => [main, ...extras]);
  expect(shown).toHaveLength(trainServices.length);
  expect(new Set(shown).size).toBe(shown.length);
});

test('a crowd reading is unknown past 30 minutes', () => {
  const readings = [{ stationCode: 'EW24', level: 'high', startTime: 0 }];
  const levelAt = (now) => crowdAt(network.station('JUR'), readings, now).level;
  expect([levelAt(30 * MINUTE), levelAt(30 * MINUTE + 1)]).toEqual([
    'high',
    'unknown',
  ]);
});

test('a line that no alert mentions is not called normal', () => {
  const [nsl, ewl] = lineStatuses(network.lines, [
    { lineCode: 'NSL', status: 'normal' },
  ]);
  expect([nsl.status, ewl.status]).toEqual(['normal', 'unknown']);
});
