import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import {
  isCurrent,
  lineStatuses,
  type LineStatus,
} from '../../domain/line-status';
import type { RailLine } from '../../domain/network';
import { useRail } from '../rail-context';
import { useRefreshInView } from '../use-refresh-in-view';

/** The status of some lines, kept fresh while the screen is in view. */
export function useLineStatuses(lines: readonly RailLine[]): LineStatus[] {
  const { clock } = useCore();
  const { alerts } = useRail();
  const reply = useStore(alerts.store, (state) => state.reply);
  const areCurrent = useStore(clock, ({ steady }) => isCurrent(reply, steady));
  useRefreshInView(alerts.refresh);
  return lineStatuses(lines, reply?.alerts ?? [], areCurrent);
}
