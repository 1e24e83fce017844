import { plural } from './format';

export const rail = {
  noStation: 'There is no such station.',
  noLine: 'There is no such line.',
  stationKind: (systems: string[]): string =>
    `${systems.join(' and ')} station`,
  stationCount: (count: number): string => plural(count, 'station'),
  loopsBack: (name: string): string => `Loops back to ${name}`,
  lines: 'Lines',
  crowd: {
    low: 'Crowd low',
    moderate: 'Crowd moderate',
    high: 'Crowd high',
    unknown: 'Crowd unknown',
  },
  times: {
    note: 'Rail timings are scheduled reference, not live',
    footnote:
      'PH is a public holiday. Times after midnight belong to the day before. Holiday-eve extensions are not shown.',
    lastTonight: 'Last trains tonight · scheduled',
    today: 'Today',
    tonight: 'Tonight',
    days: { weekday: 'Mon–Fri', saturday: 'Sat', sunday_holiday: 'Sun, PH' },
    spokenDays: {
      weekday: 'weekdays',
      saturday: 'Saturdays',
      sunday_holiday: 'Sundays and holidays',
    },
    ends: { first: 'First', last: 'Last' },
    train: (end: string): string => `${end} train`,
    trainTo: (end: string, place: string): string => `${end} to ${place}`,
    fullLoop: (end: string): string => `${end} full loop`,
    connection: (place: string): string =>
      `Last for ${place}, changing at Tanah Merah`,
    to: (place: string): string => `To ${place}`,
    onlyTo: (place: string): string => `Only to ${place}`,
    next: (places: string[]): string => `next ${places.join(' or ')}`,
    missing: 'Not known',
    noTrainMark: '–',
    noTrain: 'no such train',
    about: (time: string): string => `about ${time}`,
    unpublished: 'No times have been found for this direction yet.',
    runsOn: (place: string): string =>
      `On weekdays the first train runs on to ${place}.`,
    approximate: 'These times are approximate.',
    asOf: (line: string, date: string): string =>
      `${line} times as of ${date}.`,
    predates: (date: string): string =>
      `They are from before the line was extended on ${date}.`,
  },
  alerts: {
    status: {
      normal: 'Normal service',
      disrupted: 'Disrupted',
      'was-disrupted': 'Was disrupted',
      unknown: 'Status not available',
    },
    affected: 'Affected',
    notConnected: 'This app has no source of live rail status.',
    failed: 'Rail alerts unavailable right now',
    ltaPage: 'LTA’s train status page',
    opensBrowser: 'opens your browser',
    segment: 'Segment',
    between: (from: string, to: string): string => `${from} to ${to}`,
    direction: 'Direction',
    stations: 'Stations',
    freeBus: 'Free bus',
    shuttle: 'Shuttle',
    posted: (time: string): string => `Posted ${time}`,
  },
};
