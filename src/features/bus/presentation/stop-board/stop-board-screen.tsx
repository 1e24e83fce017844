import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { goBack, openSearch } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Button } from '@/core/ui/button';
import { List } from '@/core/ui/list';
import { Message } from '@/core/ui/message';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { pageStyles, ScrollPage } from '@/core/ui/scroll-page';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { TitleSlab } from '@/core/ui/title-slab';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import type { ServiceRow } from '../../domain/service-rows';
import { useBus, useStopsByCode } from '../bus-context';
import { DirectoryStatus } from '../directory-status';
import { LtaCredit } from '../lta-credit';
import { useArrivals } from '../use-arrivals';
import { useWatchBoard } from '../use-watch';
import { BoardStatus } from './board-status';
import { ServiceLine } from './service-line';

/** The services that the user picked at a stop, and how to change them. */
export interface ServicePicks {
  picked: readonly string[];
  toggle(serviceNo: string): void;
}

interface StopBoardScreenProps {
  code: string;
  saveToggle: ReactNode;
  /** Set for a saved stop. */
  picks?: ServicePicks;
  banner: ReactNode;
}

/** The rows in view stay put when a service above them comes or goes. */
const HOLD_STILL = { disabled: false };

/** A board opens on so many rows, and draws the rest as it slides in. */
const FIRST_ROWS = 5;

const keyOf = (row: ServiceRow): string => row.key;

/** Every service at one stop. */
export function StopBoardScreen({
  code,
  saveToggle,
  picks,
  banner,
}: StopBoardScreenProps): ReactElement {
  const bus = useBus();
  const stops = useStopsByCode();
  const stop = stops?.get(code);
  const arrivals = useArrivals(code, picks?.picked);
  const pull = usePullToRefresh(bus.arrivals.refresh);
  const list = useRef<FlashListRef<ServiceRow>>(null);
  useWatchBoard(code);

  const { status, rows, isOutOfService } = arrivals;
  const isOpening = useDeferredValue(false, rows.length > FIRST_ROWS);
  const isStale = status !== 'live';
  // A stop newer than the list still has buses, and those are shown.
  const isUnknown = stops && !stop && !rows.some((row) => row.nextBuses.length);

  const toggle = picks?.toggle;
  const onToggle = useCallback(
    (serviceNo: string) => {
      // Or else the list would scroll to follow its top row to its new place.
      list.current?.prepareForLayoutAnimationRender();
      toggle?.(serviceNo);
    },
    [toggle],
  );
  const renderRow = useCallback(
    ({ item }: { item: ServiceRow }) => (
      <ServiceLine row={item} isStale={isStale} onToggle={toggle && onToggle} />
    ),
    [isStale, toggle, onToggle],
  );

  return (
    <Screen>
      <TitleSlab
        title={stop?.description ?? strings.bus.stop(code)}
        subtitle={stop && dotted(code, stop.roadName)}
        onBack={goBack}
      >
        {(!isUnknown || picks) && saveToggle}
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
          <BoardStatus arrivals={arrivals} pull={pull} />
          <List
            ref={list}
            testID="service-list"
            data={isOpening ? rows.slice(0, FIRST_ROWS) : rows}
            keyExtractor={keyOf}
            renderItem={renderRow}
            maintainVisibleContentPosition={HOLD_STILL}
            {...pull}
            ListFooterComponent={
              <View style={pageStyles.footer}>
                {/* LTA answers the same for a stop that does not exist. */}
                {isOutOfService &&
                  (stop ? (
                    <Message title={strings.bus.noService} />
                  ) : (
                    <DirectoryStatus />
                  ))}
                {status === 'waiting' && rows.length === 0 && (
                  <Shimmer label={strings.bus.loadingTimes} />
                )}
                {picks && rows.length > 0 && !isOpening && (
                  <Text size="caption" color="secondary">
                    {strings.bus.pickHint}
                  </Text>
                )}
                {!isOpening && <LtaCredit />}
              </View>
            }
          />
        </>
      )}
      {banner}
    </Screen>
  );
}
