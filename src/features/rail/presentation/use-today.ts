import { useNow } from '@/core/core-context';
import { serviceDayAt, type DayType } from '@/core/service-day';
import { DAY, MINUTE } from '@/core/time';

export interface Today {
  type: DayType;
  /** The calendar has turned, but the day before's trains still apply. */
  isAfterMidnight: boolean;
  areHolidaysKnown: boolean;
}

/** The timetable that applies now. */
export function useToday(): Today {
  return useNow((now) => {
    const { type, minute, areHolidaysKnown } = serviceDayAt(now);
    return { type, areHolidaysKnown, isAfterMidnight: minute * MINUTE >= DAY };
  });
}
