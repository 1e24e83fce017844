import { DAY_TYPES, serviceMinute } from '@/core/service-day';
import { nextOnLoop, stationCodesOf } from '../domain/network';
import { timetablesFor } from '../domain/timetable';
import { lastTrainsOn } from '../domain/train-rows';
import { railNetwork as network } from './reference';
import { trainServices } from './train-services';

const directionsAt = (station) =>
  timetablesFor(station, network, trainServices).flatMap(
    ({ directions }) => directions,
  );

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
        expect(serviceMinute(first)).toBeLessThan(serviceMinute(last));
      if (first || last)
        expect(publishers).toEqual(expect.arrayContaining(sources));
    }
  }
});

test('every id and code, former ones too, finds its own station', () => {
  for (const station of network.stations) {
    const { id, codes, formerCodes = [] } = station;
    for (const text of [id, ...codes, ...formerCodes]) {
      expect(network.findStation(text.toLowerCase())).toBe(station);
    }
  }
});

test('every published time is shown once, under its direction and day', () => {
  const published = trainServices.flatMap(({ at, direction, times }) =>
    Object.entries(times).flatMap(([day, pair]) =>
      pair.filter(Boolean).map((time) => `${at} ${direction} ${day} ${time}`),
    ),
  );
  const shown = network.stations
    .flatMap(directionsAt)
    .flatMap(({ at, name, rows }) =>
      rows
        .flatMap(({ times }) => Object.entries(times))
        .filter(([, time]) => time)
        .map(([day, time]) => `${at} ${name} ${day} ${time}`),
    );
  expect(shown.sort()).toEqual(published.sort());
});

test.each(DAY_TYPES)('a saved card ends on the very last train: %s', (day) => {
  const minuteOf = ({ times }) => (times[day] ? serviceMinute(times[day]) : 0);
  for (const station of network.stations) {
    const directions = directionsAt(station);
    for (const { rows } of directions) {
      expect(minuteOf(lastTrainsOn(day, rows).at(-1))).toBe(
        Math.max(...rows.filter(({ end }) => end === 'last').map(minuteOf)),
      );
    }
    const { length } = directions.flatMap(({ rows }) =>
      lastTrainsOn(day, rows),
    );
    expect([station.id, station.lastTrainCount]).toEqual([station.id, length]);
  }
});

test('every way round a loop has a next station, where its last train is later', () => {
  for (const { terminus, nextStations } of network.stations.flatMap(
    directionsAt,
  )) {
    expect(nextStations.length > 0).toBe(terminus === null);
  }

  const mainAt = (code, direction) =>
    trainServices.find(
      (s) => s.at === code && s.direction === direction && s.kind === 'main',
    );
  const lastOf = (service) => serviceMinute(service.times.sunday_holiday[1]);
  const earlierAtNext = trainServices
    .filter(({ kind }) => kind === 'main')
    .flatMap((service) => {
      const { at, line, direction } = service;
      return nextOnLoop(network.line(line), at, direction)
        .map((code) => mainAt(code, direction))
        .filter((next) => next && lastOf(next) < lastOf(service))
        .map((next) => `${at} to ${next.at}`);
    });
  // The Circle Line's last full loops start at these stations.
  expect(earlierAtNext.sort()).toEqual(['CC32 to CC33', 'CC33 to CC32']);
});
