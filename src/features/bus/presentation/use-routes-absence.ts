import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { useRoutesState } from './routes-context';

/** The phone is offline, and has no stored routes to fall back on. */
export function useRoutesNeedNetwork(): boolean {
  const state = useRoutesState();
  const isOnline = useIsOnline();
  const mayBeStored = state.status === 'loading' && !state.isDownloading;
  return !isOnline && state.status !== 'ready' && !mayBeStored;
}

/** Why there are no bus routes, or `null` once they have loaded. */
export function useRoutesAbsence(): string | null {
  const { status } = useRoutesState();
  const needNetwork = useRoutesNeedNetwork();
  if (status === 'ready') return null;
  return strings.routes[needNetwork ? 'offline' : status];
}
