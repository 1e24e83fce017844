import { DAY_TYPES, type DayType } from '@/core/service-day';
import { strings } from '@/core/strings';
import { spoken } from '@/core/strings/format';
import type { Direction } from '../../domain/timetable';
import { isOnlyOne, type TrainRow } from '../../domain/train-rows';
import type { Today } from '../use-today';

const text = strings.rail.times;

/** "Last train" only where that is the whole truth; otherwise where it goes. */
export function trainName(row: TrainRow, direction: Direction): string {
  const { kind, to } = row;
  const end = text.ends[row.end];
  if (kind === 'connection' && to) return text.connection(to);
  if (to === direction.terminus && isOnlyOne(row, direction.rows)) {
    return text.train(end);
  }
  return to ? text.trainTo(end, to) : text.fullLoop(end);
}

/** At 00:10 on a Saturday, "Today" over Mon–Fri would look like a mistake. */
export const todayMark = ({ isAfterMidnight }: Today): string =>
  isAfterMidnight ? text.tonight : text.today;

/** A row's times as one spoken phrase, with today's first. */
export function spokenTimes({ times }: TrainRow, today: Today): string {
  const on = (day: DayType): string =>
    `${text.spokenDays[day]} ${day in times ? (times[day] ?? text.missing) : text.noTrain}`;
  return spoken(
    todayMark(today),
    on(today.type),
    ...DAY_TYPES.filter((day) => day !== today.type).map(on),
  );
}
