import { strings } from '@/core/strings';
import type { NextBus } from '../domain/bus-arrival';
import type { BusStop } from '../domain/bus-stop';

/** Where a bus goes, such as "to Bedok Int". */
export function describeDestination(
  bus: NextBus | undefined,
  stops: ReadonlyMap<string, BusStop> | null,
): string | null {
  if (!bus?.destinationCode) return null;
  const place =
    stops?.get(bus.destinationCode)?.description ??
    strings.bus.stop(bus.destinationCode);
  return bus.isLoop ? strings.bus.loopTo(place) : strings.bus.to(place);
}
