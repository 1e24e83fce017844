import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/core/clock';
import type { FailureCause, Result } from '@/core/result';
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
  reply: {
    alerts: RailAlert[];
    fetchedAt: number;
    /** The same moment in steady time, which no change of clock moves. */
    steadyAt: number;
  } | null;
  failure: FailureCause | null;
}

export interface Alerts {
  store: StoreApi<AlertsState>;
  /** Asks at most once in 60 s, whether or not the last try worked. */
  refresh(): Promise<void>;
}

export function createAlerts(source: AlertSource, clock: Clock): Alerts {
  const store = createStore<AlertsState>(() => ({
    reply: null,
    failure: null,
  }));

  return {
    store,
    refresh: oncePerMinute(clock, async () => {
      const result = await source.getAlerts();
      store.setState(
        result.ok
          ? {
              reply: {
                alerts: result.value,
                fetchedAt: clock.now(),
                steadyAt: clock.steady(),
              },
              failure: null,
            }
          : { failure: result.cause },
      );
    }),
  };
}
