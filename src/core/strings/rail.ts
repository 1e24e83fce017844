import { plural } from './format';

export const rail = {
  noStation: 'There is no such station.',
  noLine: 'There is no such line.',
  stationKind: (systems: string[]): string =>
    `${systems.join(' and ')} station`,
  stationCount: (count: number): string => plural(count, 'station'),
  loopsBack: (name: string): string => `Loops back to ${name}`,
  crowd: {
    low: 'Crowd low',
    moderate: 'Crowd moderate',
    high: 'Crowd high',
    unknown: 'Crowd unknown',
  },
  crowdUnknownBecause: {
    offline: 'You are offline.',
    'not-connected': 'This app has no source of live crowd levels.',
    'no-reading': 'There is no reading.',
  },
  times: {
    title: 'First and last trains',
    note: 'Rail timings are scheduled reference, not live',
    afterMidnight:
      '+1 is after midnight, at the end of that day’s service. Holiday-eve extensions are not shown.',
    nextDayMark: '+1',
    spokenNextDay: 'after midnight',
    first: 'First',
    last: 'Last',
    days: {
      weekday: 'Weekdays',
      saturday: 'Saturdays',
      sunday_holiday: 'Sundays and holidays',
    },
    missing: 'Not available',
    daily: 'Daily',
    unpublished: 'No times have been found for this station yet.',
    to: (place: string): string => `To ${place}`,
    earlierShort: (place: string): string => `Earlier train, only to ${place}`,
    kind: {
      short: (place: string): string => `Later train, only to ${place}`,
      connection: (place: string): string =>
        `Last train for ${place}, changing at Tanah Merah`,
      through: (place: string): string => `First train through to ${place}`,
    },
    listedTo: (place: string): string =>
      `Times were published for trains to ${place}.`,
    lastEndsAt: (place: string): string => `The last train ends at ${place}.`,
    approximate: 'These times are approximate.',
    predates: (date: string): string =>
      `These times are from before the line was extended on ${date}.`,
    asOf: (date: string): string => `Times as of ${date}.`,
  },
  alerts: {
    normal: 'Normal service',
    disrupted: 'Disrupted',
    unknown: 'Status not available',
    notConnected: 'This app has no source of live rail status.',
    failed: 'Rail alerts unavailable right now',
    segment: 'Segment',
    between: (from: string, to: string): string => `${from} to ${to}`,
    direction: 'Direction',
    stations: 'Stations',
    freeBus: 'Free bus',
    shuttle: 'Shuttle',
    posted: (time: string): string => `Posted ${time}`,
  },
};
