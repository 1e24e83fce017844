import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { useRoutesState } from './routes-context';

/** Why there are no bus routes, or `null` once they have loaded. */
export function useRoutesAbsence(): string | null {
  const { status } = useRoutesState();
  const isOnline = useIsOnline();
  if (status === 'ready') return null;
  return isOnline ? strings.routes[status] : strings.routes.offline;
}
