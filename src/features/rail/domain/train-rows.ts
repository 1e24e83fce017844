// Turns one direction's services into the first and last trains that people read.
import { DAY_TYPES, serviceMinute, type DayType } from '@/core/service-day';
import type { TrainService, TrainTime } from './train-service';

export type End = 'first' | 'last';

/** One first or last train, on each kind of day. */
export interface TrainRow {
  end: End;
  kind: TrainService['kind'];
  /** The station where it ends, or `null` if it goes all the way round a loop. */
  to: string | null;
  /** A day is left out if this train does not run on it. */
  times: Partial<Record<DayType, TrainTime>>;
}

const timeOf = (
  service: TrainService,
  end: End,
  day: DayType,
): TrainTime | undefined => service.times[day]?.[end === 'first' ? 0 : 1];

/** The main service runs every day, so a gap in it is a time that is not known. */
function mainRow(main: TrainService, end: End, to: string | null): TrainRow {
  const times = DAY_TYPES.map((day) => [day, timeOf(main, end, day) ?? null]);
  return { end, kind: 'main', to, times: Object.fromEntries(times) };
}

/** Any other service has a row only where it has times. */
function extraRows(extras: TrainService[], end: End): TrainRow[] {
  return extras.flatMap((extra) => {
    const times = DAY_TYPES.map((day) => [day, timeOf(extra, end, day)]).filter(
      ([, time]) => time,
    );
    const { kind, towards: to } = extra;
    return times.length > 0
      ? [{ end, kind, to, times: Object.fromEntries(times) }]
      : [];
  });
}

const departure = ({ times }: TrainRow): number =>
  times.weekday ? serviceMinute(times.weekday) : 0;

/** In the order that they leave, with any that needs a change at the end. */
const inOrder = (rows: TrainRow[]): TrainRow[] =>
  rows.sort(
    (a, b) =>
      Number(a.kind === 'connection') - Number(b.kind === 'connection') ||
      departure(a) - departure(b),
  );

export interface TrainRows {
  rows: TrainRow[];
  /** Where the first weekday train goes, if that is past the terminus. */
  firstRunsOnTo: string | null;
}

/** `mainTo` is the station where the main service ends, or `null` on a loop. */
export function trainRows(
  main: TrainService,
  extras: TrainService[],
  mainTo: string | null,
): TrainRows {
  const first = mainRow(main, 'first', mainTo);
  const last = mainRow(main, 'last', main.lastEndsAt ?? mainTo);

  // A through train calls at the terminus too, so it is the first train there.
  const through = mainTo && extras.find(({ kind }) => kind === 'through');
  if (through) first.times.weekday = timeOf(through, 'first', 'weekday');
  const others = extras.filter((extra) => extra !== through);

  return {
    rows: [
      ...inOrder([first, ...extraRows(others, 'first')]),
      ...inOrder([last, ...extraRows(others, 'last')]),
    ],
    firstRunsOnTo: through ? through.towards : null,
  };
}

/** Whether no other train of the direction could be called its first, or last. */
export const isOnlyOne = (row: TrainRow, rows: TrainRow[]): boolean =>
  rows.every(
    (other) =>
      other === row || other.end !== row.end || other.kind === 'connection',
  );

/** A day's last train that goes the whole way, then the very last if it does not. */
export function lastTrainsOn(day: DayType, rows: TrainRow[]): TrainRow[] {
  const lasts = rows.filter(
    ({ end, kind, times }) =>
      end === 'last' && kind !== 'connection' && day in times,
  );
  return lasts.filter(
    ({ kind }, index) => kind === 'main' || index === lasts.length - 1,
  );
}
