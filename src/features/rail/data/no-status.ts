import { failure } from '@/core/result';
import type { AlertSource } from '../domain/alerts';
import type { CrowdSource } from '../domain/crowd';

/** The default beside live bus times, where made-up status could pass for real. */
export const noRailStatus: CrowdSource & AlertSource = {
  getReadings: async () => failure('not-connected'),
  getAlerts: async () => failure('not-connected'),
};
