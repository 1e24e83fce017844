import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FailureCause, Result } from '@/core/result';
import type { RailLine } from './network';
import { oncePerMinute } from './once-per-minute';

export interface RailAlert {
  id: string;
  lineCode: string;
  status: 'normal' | 'disrupted';
  direction: string | null;
  /** The affected stations, in order along the line. */
  stationCodes: string[];
  freeBus: string | null;
  shuttle: string | null;
  message: string;
  /** Epoch milliseconds. */
  createdAt: number;
}

export interface AlertSource {
  /** At least one alert for each line whose status is known, normal or not. */
  getAlerts(): Promise<Result<RailAlert[]>>;
}

export interface AlertsState {
  /** The last good reply, which outlives a failure. */
  reply: { alerts: RailAlert[]; fetchedAt: number } | null;
  failure: FailureCause | null;
}

export interface Alerts {
  store: StoreApi<AlertsState>;
  /** Asks at most once in 60 s, whether or not the last try worked. */
  refresh(): Promise<void>;
}

export function createAlerts(source: AlertSource): Alerts {
  const store = createStore<AlertsState>(() => ({
    reply: null,
    failure: null,
  }));

  return {
    store,
    refresh: oncePerMinute(async () => {
      const result = await source.getAlerts();
      store.setState(
        result.ok
          ? {
              reply: { alerts: result.value, fetchedAt: Date.now() },
              failure: null,
            }
          : { failure: result.cause },
      );
    }),
  };
}

export interface LineStatus {
  line: RailLine;
  /** A line is `normal` only when a source said so. */
  status: RailAlert['status'] | 'unknown';
  disruptions: RailAlert[];
}

/** Each line's status, disrupted lines first. */
export function lineStatuses(
  lines: readonly RailLine[],
  alerts: readonly RailAlert[] = [],
): LineStatus[] {
  const statuses = lines.map((line): LineStatus => {
    const own = alerts.filter(({ lineCode }) => lineCode === line.code);
    const disruptions = own.filter(({ status }) => status === 'disrupted');
    const status = (disruptions[0] ?? own[0])?.status ?? 'unknown';
    return { line, status, disruptions };
  });
  return [
    ...statuses.filter(({ status }) => status === 'disrupted'),
    ...statuses.filter(({ status }) => status !== 'disrupted'),
  ];
}
