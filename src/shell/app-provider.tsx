// A hot reload would stop the app and keep it, so this file remounts instead.
// @refresh reset
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { CoreContext } from '@/core/core-context';
import { createServiceContext } from '@/core/service-context';
import { strings } from '@/core/strings';
import { AdsContext } from '@/features/ads/ad-banner';
import { BusContext } from '@/features/bus/presentation/bus-context';
import { NearbyContext } from '@/features/nearby/presentation/nearby-context';
import { RailContext } from '@/features/rail/presentation/rail-context';
import { SavedContext } from '@/features/saved/presentation/saved-context';
import { SearchContext } from '@/features/search/presentation/search-context';
import { askEarly } from './ask-early';
import { createApp, type App } from './create-app';

interface ShellServices extends Pick<App, 'lastTab'> {
  /** Reports the router's first path. Gives false on any later call. */
  launchAt(path: string): boolean;
  eraseAllData(): Promise<void>;
}

const [ShellContext, useShell] = createServiceContext<ShellServices>('Shell');
export { useShell };

/** Builds the app, and hands each feature its services. */
export function AppProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [app, setApp] = useState(createApp);
  const hasLaunched = useRef(false);
  useEffect(() => app.stop, [app]);

  const shell = useMemo(
    (): ShellServices => ({
      lastTab: app.lastTab,
      launchAt(path) {
        if (hasLaunched.current) return false;
        hasLaunched.current = true;
        askEarly(app, path);
        return true;
      },
      async eraseAllData() {
        const isErased = await app.erase();
        // A new app holds nothing of the old one in memory.
        const next = createApp();
        next.core.notices.show({
          topic: 'erase',
          text: isErased ? strings.about.erased : strings.about.eraseFailed,
        });
        setApp(next);
      },
    }),
    [app],
  );

  return (
    <ShellContext value={shell}>
      <CoreContext value={app.core}>
        <BusContext value={app.bus}>
          <NearbyContext value={app.nearby}>
            <RailContext value={app.rail}>
              <SavedContext value={app.saved}>
                <SearchContext value={app.search}>
                  <AdsContext value={app.ads}>{children}</AdsContext>
                </SearchContext>
              </SavedContext>
            </RailContext>
          </NearbyContext>
        </BusContext>
      </CoreContext>
    </ShellContext>
  );
}
