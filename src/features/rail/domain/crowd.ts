import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/core/clock';
import type { Result } from '@/core/result';
import { ageOf, MINUTE } from '@/core/time';
import type { RailStation } from './network';
import { oncePerMinute } from './once-per-minute';

const READING_LIFETIME_MS = 30 * MINUTE;
const LEVELS = ['unknown', 'low', 'moderate', 'high'] as const;

export type CrowdLevel = (typeof LEVELS)[number];

export interface CrowdReading {
  stationCode: string;
  level: CrowdLevel;
  /** When the crowd was measured, in epoch milliseconds. */
  startTime: number;
}

export interface CrowdSource {
  /** Every station's latest reading. */
  getReadings(): Promise<Result<CrowdReading[]>>;
}

export interface Crowds {
  store: StoreApi<CrowdReading[]>;
  /** Asks at most once a minute. After a failure, old readings age out. */
  refresh(): Promise<void>;
}

export function createCrowds(source: CrowdSource, clock: Clock): Crowds {
  const store = createStore<CrowdReading[]>(() => []);
  return {
    store,
    refresh: oncePerMinute(clock, async () => {
      const result = await source.getReadings();
      if (result.ok) store.setState(result.value, true);
    }),
  };
}

/** A station's crowd: that of its busiest platform with a recent reading. */
export function crowdAt(
  station: RailStation,
  readings: readonly CrowdReading[],
  now: number,
): { level: CrowdLevel; measuredAt: number | null } {
  const levelOf = ({ level, startTime }: CrowdReading): CrowdLevel =>
    ageOf(startTime, now) > READING_LIFETIME_MS ? 'unknown' : level;
  const [busiest] = readings
    .filter(({ stationCode }) => station.codes.includes(stationCode))
    .sort((a, b) => LEVELS.indexOf(levelOf(b)) - LEVELS.indexOf(levelOf(a)));
  return busiest
    ? { level: levelOf(busiest), measuredAt: busiest.startTime }
    : { level: 'unknown', measuredAt: null };
}
