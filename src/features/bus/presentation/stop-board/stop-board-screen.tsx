import type { ReactElement, ReactNode } from 'react';
import { openSearch } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { OfflineBanner } from '@/core/ui/offline-banner';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { TitleSlab } from '@/core/ui/title-slab';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import type { StopFinder } from '../../domain/stop-finder';
import { useBus, useOpenStopList, useStopsByCode } from '../bus-context';
import { useRoutes } from '../routes-context';
import { useServiceRows } from '../use-service-rows';
import { useWatchBoard } from '../use-watch';
import { BoardList } from './board-list';
import { BoardStatus } from './board-status';

interface StopBoardScreenProps {
  code: string;
  /** Set for a saved stop: its label and its picked services. */
  saved?: { label: string | null; services: readonly string[] };
  saveToggle: ReactNode;
  myBuses: ReactNode;
  stopFinder: StopFinder;
  banner: ReactNode;
}

/** Every service at one stop. */
export function StopBoardScreen({
  code,
  saved,
  saveToggle,
  myBuses,
  stopFinder,
  banner,
}: StopBoardScreenProps): ReactElement {
  const bus = useBus();
  const routes = useRoutes();
  const stops = useStopsByCode();
  const stop = stops?.get(code);
  const arrivals = useServiceRows(code, saved?.services);
  useWatchBoard(code);
  useOpenStopList();
  const pull = usePullToRefresh(() => {
    void bus.directory.sync();
    if (routes.store.getState().status === 'failed') routes.retry();
    return bus.arrivals.refresh();
  });

  // The stop may be newer than the list, so only the feed can call it unknown.
  const isInDoubt = stops && !stop && arrivals.rows.every((row) => row.isIdle);
  const isUnknown = isInDoubt && arrivals.isOutOfService;
  const canSave = saved || !isInDoubt;
  const name = stop?.description ?? strings.bus.stop(code);

  return (
    <Screen placesOfflineBanner>
      <TitleSlab
        title={saved?.label ?? name}
        subtitle={dotted(saved?.label && name, stop && code, stop?.roadName)}
        hasBack
      >
        {canSave && saveToggle}
      </TitleSlab>
      {bus.isSample && <SampleTag detail={strings.sample.times} />}
      {isUnknown ? (
        <ScrollPage>
          <Message
            title={
              bus.isSample
                ? strings.bus.notInSample
                : strings.bus.notListed(code)
            }
            detail={strings.bus.notListedDetail}
          >
            <Button label={strings.tabs.search} onPress={openSearch} />
          </Message>
        </ScrollPage>
      ) : (
        <>
          <BoardList
            code={code}
            arrivals={arrivals}
            pull={pull}
            myBuses={canSave && myBuses}
            stopFinder={stopFinder}
          />
          <OfflineBanner />
          <BoardStatus arrivals={arrivals} pull={pull} />
        </>
      )}
      {banner}
    </Screen>
  );
}
