import { plural } from './format';

const operators: Record<string, string> = {
  SBST: 'SBS Transit',
  SMRT: 'SMRT',
  TTS: 'Tower Transit',
  GAS: 'Go-Ahead',
};

export const bus = {
  stop: (code: string): string => `Stop ${code}`,
  badCode: 'That is not a bus stop code.',
  notListed: (code: string): string => `Stop ${code} is not in the stop list.`,
  notInSample: 'This stop is not in the sample data.',
  notListedDetail: 'Check the code on the stop’s sign, or search by name.',
  loadingTimes: 'Loading bus times',
  updating: 'Updating…',
  unavailable: 'Live bus times unavailable right now',
  noService: 'No buses currently in service at this stop.',
  noEstimate: 'No estimate',
  arriving: 'Arr',
  minutesUnit: 'min',
  noTime: '–',
  scheduledMark: '~',
  scheduledLegend: '~ scheduled, not tracked',
  secondVisit: '2nd visit',
  to: (place: string): string => `to ${place}`,
  loopTo: (place: string): string => `Loop, back to ${place}`,
  operator: (code: string): string =>
    Object.hasOwn(operators, code) ? (operators[code] ?? code) : code,
  load: { SEA: 'Seats', SDA: 'Standing', LSD: 'Limited' },
  type: { SD: 'Single', DD: 'Double', BD: 'Bendy' },
  pickHint: 'Tap a service to put it in My buses.',
  source: 'Bus data from LTA DataMall',
  licence: 'Singapore Open Data Licence 1.0',
  spoken: {
    service: (serviceNo: string): string => `Bus ${serviceNo}`,
    minutes: (minutes: number): string =>
      minutes === 0 ? 'arriving' : plural(minutes, 'minute'),
    load: {
      SEA: 'seats available',
      SDA: 'standing available',
      LSD: 'limited standing',
    },
    type: { SD: 'single deck', DD: 'double deck', BD: 'bendy' },
    wheelchair: 'wheelchair accessible',
    scheduled: 'scheduled',
    secondVisit: 'second visit',
    stale: 'not live',
    then: '; then ',
  },
};
