import { MINUTE } from '@/core/time';
import type { AlertsState, RailAlert } from './alerts';
import type { RailLine } from './network';

const STATUS_LIFETIME_MS = 30 * MINUTE;

export interface LineStatus {
  line: RailLine;
  /** A line is `normal` or `disrupted` only when a source has lately said so. */
  status: RailAlert['status'] | 'was-disrupted' | 'unknown';
  disruptions: RailAlert[];
}

/** Whether a reply is recent enough to say how the lines are running now. */
export const isCurrent = (
  reply: AlertsState['reply'],
  steady: number,
): boolean => reply !== null && steady - reply.steadyAt <= STATUS_LIFETIME_MS;

/**
 * Each line's status, those with disruptions first. Once the alerts are no
 * longer current, normal service is forgotten and a disruption is in the past.
 */
export function lineStatuses(
  lines: readonly RailLine[],
  alerts: readonly RailAlert[],
  areCurrent: boolean,
): LineStatus[] {
  const statuses = lines.map((line): LineStatus => {
    const own = alerts.filter(({ lineCode }) => lineCode === line.code);
    const disruptions = own.filter(({ status }) => status === 'disrupted');
    if (disruptions.length > 0) {
      const status = areCurrent ? 'disrupted' : 'was-disrupted';
      return { line, status, disruptions };
    }
    const status = areCurrent && own.length > 0 ? 'normal' : 'unknown';
    return { line, status, disruptions };
  });
  return [
    ...statuses.filter(({ disruptions }) => disruptions.length > 0),
    ...statuses.filter(({ disruptions }) => disruptions.length === 0),
  ];
}

/** The codes of the stations that a line's present disruptions affect. */
export const affectedCodes = ({ status, disruptions }: LineStatus): string[] =>
  status === 'disrupted'
    ? disruptions.flatMap(({ stationCodes }) => stationCodes)
    : [];

/** Whether it is known how any of these lines is running now. */
export const isAnyKnown = (statuses: readonly LineStatus[]): boolean =>
  statuses.some(({ status }) => status === 'normal' || status === 'disrupted');
