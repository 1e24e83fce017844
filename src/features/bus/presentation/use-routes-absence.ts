import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { useRoutesState } from './routes-context';

/** Why there are no bus routes, or `null` once they have loaded. */
export function useRoutesAbsence(): string | null {
  const state = useRoutesState();
  const isOnline = useIsOnline();
  if (state.status === 'ready') return null;
  const mayBeStored = state.status === 'loading' && !state.isDownloading;
  return isOnline || mayBeStored
    ? strings.routes[state.status]
    : strings.routes.offline;
}
