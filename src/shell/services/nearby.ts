import { createDeviceLocation } from '@/features/nearby/data/device-location';
import { createOnlineMapPreference } from '@/features/nearby/data/online-map-preference';
import { createLocator } from '@/features/nearby/domain/locator';
import type { NearbyServices } from '@/features/nearby/presentation/nearby-context';
import type { Foundation } from './foundation';

export const createNearbyServices = ({
  settings,
  storage,
  device,
  clock,
}: Foundation): NearbyServices => ({
  locator: createLocator(createDeviceLocation(), device, clock),
  onlineMap: createOnlineMapPreference(storage),
  mapTilesUrl: settings.mapTilesUrl,
});
