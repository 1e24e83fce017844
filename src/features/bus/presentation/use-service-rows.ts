import { useNow } from '@/core/core-context';
import { scheduleAt } from '../domain/service-hours';
import { serviceRows, type ServiceRow } from '../domain/service-rows';
import { useRouteGuide } from './routes-context';
import { useArrivals, type ShownArrivals } from './use-arrivals';

export interface StopRows extends Pick<
  ShownArrivals,
  'status' | 'isOutOfService' | 'updatedAt'
> {
  rows: ServiceRow[];
  /** There is no reply to show yet, so only the picked services have rows. */
  isLoading: boolean;
  /** The reply is empty although the timetable has buses running. */
  mayBeDown: boolean;
}

/** A stop's services, from its live times and its routes. It asks for nothing. */
export function useServiceRows(
  code: string,
  picked?: readonly string[],
): StopRows {
  const { services, status, isOutOfService, updatedAt } = useArrivals(code);
  const guide = useRouteGuide();
  const isLoading = status === 'waiting' && services.length === 0;
  const timetabled = isLoading ? undefined : guide?.servicesAt(code);
  const mayBeDown = useNow(
    (now) =>
      isOutOfService &&
      !!timetabled?.some(
        ({ hours }) => scheduleAt(hours, now).status === 'running',
      ),
  );
  const rows = serviceRows(services, picked, timetabled);
  return { rows, status, isLoading, isOutOfService, mayBeDown, updatedAt };
}
