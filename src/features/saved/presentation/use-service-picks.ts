import { useMemo } from 'react';
import type { ServicePicks } from '@/features/bus/presentation/stop-board/stop-board-screen';
import { useSaved, useSavedItem } from './saved-context';

/** My buses at a stop, or `undefined` if the stop is not saved. */
export function useServicePicks(code: string): ServicePicks | undefined {
  const list = useSaved();
  const item = useSavedItem({ kind: 'bus_stop', refId: code });
  return useMemo(
    () =>
      item && {
        picked: item.services,
        toggle: (serviceNo) => list.toggleService(item.id, serviceNo),
      },
    [list, item],
  );
}
