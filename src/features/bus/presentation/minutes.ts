import { strings } from '@/core/strings';

/** "Arr" or the bare minutes, marked when they are from the timetable. */
export const formatMinutes = (minutes: number, isScheduled: boolean): string =>
  (isScheduled ? strings.bus.scheduledMark : '') +
  (minutes === 0 ? strings.bus.arriving : minutes);
