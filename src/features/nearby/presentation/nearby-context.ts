import type { Preference } from '@/core/preference';
import { createServiceContext } from '@/core/service-context';
import type { Locator } from '../domain/locator';

export interface NearbyServices {
  locator: Locator;
  onlineMap: Preference<boolean>;
  /** Missing in a build with no online map. */
  mapTilesUrl: string | undefined;
}

export const [NearbyContext, useNearby] =
  createServiceContext<NearbyServices>('Nearby');
