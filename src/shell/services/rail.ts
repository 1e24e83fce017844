import type { StoreApi } from 'zustand/vanilla';
import { noRailStatus } from '@/features/rail/data/no-status';
import { railNetwork } from '@/features/rail/data/reference';
import { createSampleRailStatus } from '@/features/rail/data/sample-status';
import { trainServices } from '@/features/rail/data/train-services';
import { createAlerts } from '@/features/rail/domain/alerts';
import { createCrowds } from '@/features/rail/domain/crowd';
import type { RailServices } from '@/features/rail/presentation/rail-context';
import type { Foundation } from './foundation';

/** `isSampleFailing` is the sample source's switch, if that is the source. */
export function createRailServices({
  settings,
  clock,
}: Foundation): RailServices & {
  isSampleFailing?: StoreApi<boolean>;
} {
  const sample = settings.railSample
    ? createSampleRailStatus(clock.now)
    : undefined;
  const source = sample ?? noRailStatus;
  return {
    // As functions, so that the tables load only when a screen asks.
    network: () => railNetwork,
    trainServices: () => trainServices,
    crowds: createCrowds(source, clock),
    alerts: createAlerts(source, clock),
    isSample: settings.railSample,
    isSampleFailing: sample?.isFailing,
  };
}
