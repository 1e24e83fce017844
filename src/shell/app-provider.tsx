import type { ReactElement, ReactNode } from 'react';
import { CoreContext } from '@/core/core-context';
import { AdsContext } from '@/features/ads/ad-banner';
import { BusContext } from '@/features/bus/presentation/bus-context';
import { RoutesContext } from '@/features/bus/presentation/routes-context';
import { NearbyContext } from '@/features/nearby/presentation/nearby-context';
import { RailContext } from '@/features/rail/presentation/rail-context';
import { SavedContext } from '@/features/saved/presentation/saved-context';
import { SearchContext } from '@/features/search/presentation/search-context';
import { useApp } from './running-app';

/** Hands each feature its services. */
export function AppProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const app = useApp();
  return (
    <CoreContext value={app.core}>
      <BusContext value={app.bus}>
        <RoutesContext value={app.routes}>
          <NearbyContext value={app.nearby}>
            <RailContext value={app.rail}>
              <SavedContext value={app.saved}>
                <SearchContext value={app.search}>
                  <AdsContext value={app.ads}>{children}</AdsContext>
                </SearchContext>
              </SavedContext>
            </RailContext>
          </NearbyContext>
        </RoutesContext>
      </BusContext>
    </CoreContext>
  );
}
