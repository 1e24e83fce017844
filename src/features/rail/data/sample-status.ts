import { createStore, type StoreApi } from 'zustand/vanilla';
import { failure, success, type Result } from '@/core/result';
import { MINUTE } from '@/core/time';
import type { AlertSource, RailAlert } from '../domain/alerts';
import type { CrowdLevel, CrowdReading, CrowdSource } from '../domain/crowd';
import { railNetwork } from './reference';

export interface SampleRailStatus extends CrowdSource, AlertSource {
  /** Set it to make both sources fail. */
  isFailing: StoreApi<boolean>;
}

const LEVEL_BY_LINE_COUNT: CrowdLevel[] = ['unknown', 'low', 'moderate'];

const DISRUPTION = {
  lineCode: 'NEL',
  status: 'disrupted',
  direction: 'Towards HarbourFront',
  stationCodes: ['NE12', 'NE11', 'NE10', 'NE9'],
  freeBus: 'Free regular buses between Serangoon and Boon Keng',
  shuttle: 'Shuttle buses between Serangoon and Boon Keng',
  message:
    'Sample alert: no train service from Serangoon to Boon Keng because of a signal fault.',
} satisfies Partial<RailAlert>;

const readings = (now: number): CrowdReading[] =>
  railNetwork.stations.flatMap(({ codes }) =>
    codes.map((stationCode) => ({
      stationCode,
      level: LEVEL_BY_LINE_COUNT[codes.length] ?? 'high',
      startTime: now - 4 * MINUTE,
    })),
  );

const alerts = (now: number): RailAlert[] =>
  railNetwork.lines.map(({ code }) => ({
    id: `sample-${code}`,
    lineCode: code,
    status: 'normal',
    direction: null,
    stationCodes: [],
    freeBus: null,
    shuttle: null,
    message: '',
    createdAt: now - 12 * MINUTE,
    ...(code === DISRUPTION.lineCode && DISRUPTION),
  }));

/** Made-up crowds and one made-up disruption. Screens label them as samples. */
export function createSampleRailStatus(now: () => number): SampleRailStatus {
  const isFailing = createStore(() => false);
  const answer = async <T>(make: (now: number) => T): Promise<Result<T>> =>
    isFailing.getState() ? failure('server') : success(make(now()));
  return {
    isFailing,
    getReadings: () => answer(readings),
    getAlerts: () => answer(alerts),
  };
}
