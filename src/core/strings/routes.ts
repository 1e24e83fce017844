import { dotted, plural } from './format';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface Bound {
  destinationCode: string;
  destination: string | null;
  loopVia: string | null;
}

interface FirstBus {
  time: string;
  weekday: number | null;
}

const lastStop = ({ destination, destinationCode }: Bound): string =>
  destination ?? `Stop ${destinationCode}`;

const loopVia = (place: string): string => `Loop via ${place}`;

const firstBus = ({ time, weekday }: FirstBus): string =>
  `first bus ${weekday === null ? time : `${WEEKDAYS[weekday]} ${time}`}`;

export const routes = {
  loading: 'Loading bus routes…',
  offline: 'Connect to the internet to load bus routes.',
  failed: 'Bus routes could not be loaded.',
  holidaysUnknown: 'Public holidays are not known for this date.',

  towards: (place: string): string => `towards ${place}`,
  /** The same, at the start of a line. */
  towardsTitle: (place: string): string => `Towards ${place}`,
  acrossTheRoad: 'Across the road',

  loopVia,
  /** "to Bedok Int", or "Loop via Marine Parade Rd". */
  bound: (bound: Bound): string =>
    bound.loopVia ? loopVia(bound.loopVia) : `to ${lastStop(bound)}`,
  /** "Yishun Int – Bedok Int", or "Bedok Int · Loop via Marine Parade Rd". */
  ends: (route: Bound & { origin: string | null }): string =>
    route.loopVia
      ? dotted(route.origin, loopVia(route.loopVia))
      : [route.origin, lastStop(route)].filter(Boolean).join(' – '),
  stopCount: (count: number): string => plural(count, 'stop'),
  ride: (place: string, stopCount: number): string =>
    `${plural(stopCount, 'stop')} to ${place}`,

  lastBus: (time: string): string => `Last bus ${time}`,
  notRunning: (next: FirstBus | null): string =>
    dotted('Not running', next && firstBus(next)),
  mayBeDown: 'Buses should be running; live times may be down.',

  page: {
    title: (serviceNo: string): string => `Bus ${serviceNo}`,
    notListed: (serviceNo: string): string =>
      `Bus ${serviceNo} is not in the list of routes.`,
    notInSample: (serviceNo: string): string =>
      `Bus ${serviceNo} is not in the sample data.`,
    offlineDetail: 'They load by themselves once you are online.',
    notOnRoute: (serviceNo: string, stop: string): string =>
      `Bus ${serviceNo} does not call at ${stop}.`,
    wholeRoute: 'Here is its whole route.',
    otherDirection: 'Other direction',
    at: (stop: string): string => `At ${stop}`,
    from: (stop: string): string => `From ${stop}`,
    endsHere: 'The route ends here.',
    today: (first: string, last: string): string => `Today ${first} – ${last}`,
    noBusToday: 'No bus today',
    hoursUnknown: 'Today’s hours are not known',
    holiday: 'Public holiday: Sunday’s hours apply.',
    earlierStops: (count: number): string => plural(count, 'earlier stop'),
    hideEarlierStops: 'Hide earlier stops',
    here: 'Here',
  },
};
