import type { StoreApi } from 'zustand/vanilla';
import { createPacer } from '@/core/pacer';
import { createLtaClient } from '@/features/bus/data/lta-client';
import { createLtaSource } from '@/features/bus/data/lta-source';
import {
  createSampleBusSource,
  type SampleFault,
} from '@/features/bus/data/sample-source';
import { stopListFormat } from '@/features/bus/data/stop-list-format';
import { createArrivals } from '@/features/bus/domain/arrivals';
import { createStopDirectory } from '@/features/bus/domain/stop-directory';
import type { BusServices } from '@/features/bus/presentation/bus-context';
import type { Foundation } from './foundation';

export function createBusServices(
  {
    settings: { feed },
    clock,
    device,
    firstTimes,
    storage,
    signal,
  }: Foundation,
  sampleFault: StoreApi<SampleFault>,
): BusServices {
  const lta = feed ? createLtaClient(feed, clock) : null;
  const source = lta
    ? createLtaSource(lta)
    : createSampleBusSource(sampleFault.getState);
  const tools = { clock, device, storage, signal, pacer: createPacer(clock) };
  const format = stopListFormat(lta ? 'lta' : 'sample');
  return {
    arrivals: createArrivals(source, tools),
    directory: createStopDirectory(source, format, tools, firstTimes.drawn),
    lta,
    listTools: tools,
    isSample: !lta,
  };
}
