import type { RailLine, RailStation } from './network';

export const DAY_TYPES = ['weekday', 'saturday', 'sunday_holiday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** `HH:mm`, or `null` where no source gives the time. */
export type TrainTime = string | null;

/** The first and last trains from one platform to one destination. */
export interface TrainService {
  /** A station code. */
  at: string;
  line: string;
  direction: string;
  towards: string;
  /** Each direction has one `main` service; the others are listed beneath it. */
  kind: 'main' | 'short' | 'connection' | 'through';
  times: Partial<Record<DayType, [first: TrainTime, last: TrainTime]>>;
  /** Where a loop's last train stops part-way. */
  lastEndsAt?: string;
  isApproximate?: boolean;
  asOf?: string;
  sources?: string[];
}

export interface Direction {
  main: TrainService;
  /** Earliest last train first. */
  extras: TrainService[];
}

export interface LineTimetable {
  directions: Direction[];
  isApproximate: boolean;
  /** The date of the oldest time shown; missing if there is no time at all. */
  asOf: string | undefined;
  /** The date of an extension that some of the times are older than. */
  predates: string | null;
}

/** Trains rest between 02:00 and 04:00, so the service day turns over then. */
const SERVICE_DAY_STARTS_AT_HOUR = 3;

export const isAfterMidnight = (time: string): boolean =>
  Number(time.slice(0, 2)) < SERVICE_DAY_STARTS_AT_HOUR;

/** Minutes into the service day, in which 00:17 comes after 23:28. */
export const serviceMinutes = (time: string): number =>
  (Number(time.slice(0, 2)) + (isAfterMidnight(time) ? 24 : 0)) * 60 +
  Number(time.slice(3));

const lastTrainOrder = ({ times }: TrainService): number =>
  times.weekday?.[1] ? serviceMinutes(times.weekday[1]) : 0;

/** A station's times on one of its lines, by direction. */
export function timetableFor(
  allServices: readonly TrainService[],
  station: RailStation,
  line: RailLine,
): LineTimetable {
  const services = allServices.filter(
    ({ at, line: code }) => code === line.code && station.codes.includes(at),
  );
  const [asOf] = services.flatMap((service) => service.asOf ?? []).sort();
  const { extendedOn } = line;

  return {
    directions: services
      .filter(({ kind }) => kind === 'main')
      .map((main) => ({
        main,
        extras: services
          .filter((other) => other !== main)
          .filter(({ direction }) => direction === main.direction)
          .sort((a, b) => lastTrainOrder(a) - lastTrainOrder(b)),
      })),
    isApproximate: services.some((service) => service.isApproximate),
    asOf,
    predates: asOf && extendedOn && asOf < extendedOn ? extendedOn : null,
  };
}
