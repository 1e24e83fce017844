import { useStore } from 'zustand';
import { useIsOnline, useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { formatMoment } from '@/core/time';
import { lineStatuses, type LineStatus } from '../../domain/alerts';
import type { RailLine } from '../../domain/network';
import { useRail } from '../rail-context';
import { useRefreshInView } from '../use-refresh-in-view';

export interface ShownStatuses {
  statuses: LineStatus[];
  updatedAt: string | null;
  /** Why the statuses are missing or may be old. */
  problem: { title: string; detail?: string } | null;
}

/** The status of some lines, refreshed when the screen comes into view. */
export function useLineStatuses(lines: readonly RailLine[]): ShownStatuses {
  const { alerts } = useRail();
  const { reply, failure } = useStore(alerts.store);
  const isOnline = useIsOnline();
  useRefreshInView(alerts.refresh);
  const updatedAt = useNow(
    (now) => reply && formatMoment(reply.fetchedAt, now),
  );

  const text = strings.rail.alerts;
  let problem: ShownStatuses['problem'] = null;
  if (failure === 'not-connected') {
    problem = { title: text.notConnected };
  } else if (failure || !isOnline) {
    problem = {
      title: text.failed,
      detail: updatedAt ? strings.lastUpdated(updatedAt) : undefined,
    };
  }
  return { statuses: lineStatuses(lines, reply?.alerts), updatedAt, problem };
}
