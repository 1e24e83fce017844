import type { StoreApi } from 'zustand/vanilla';
import { createLtaSource } from '@/features/bus/data/lta-source';
import {
  createSampleBusSource,
  type SampleFault,
} from '@/features/bus/data/sample-source';
import { createStopListStorage } from '@/features/bus/data/stop-list-storage';
import { createArrivals } from '@/features/bus/domain/arrivals';
import { createStopDirectory } from '@/features/bus/domain/stop-directory';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import type { Foundation } from './foundation';

export function createBusServices(
  { settings: { feed }, storage, device, signal }: Foundation,
  sampleFault: StoreApi<SampleFault>,
): BusServices {
  const source = feed
    ? createLtaSource(feed)
    : createSampleBusSource(sampleFault.getState);
  const stopList = createStopListStorage(storage, feed ? 'lta' : 'sample');
  return {
    arrivals: createArrivals(source, device, signal),
    directory: createStopDirectory(source, stopList, device),
    isSample: !feed,
  };
}
