import {
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { openBusRoute } from '@/core/links';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { Message } from '@/core/ui/message';
import { Row } from '@/core/ui/row';
import { pageStyles, ScrollPage } from '@/core/ui/scroll-page';
import { Shimmer } from '@/core/ui/shimmer';
import { useDrawnCount } from '@/core/ui/use-drawn-count';
import type { PullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { destinationCodeOf, type ServiceRow } from '../../domain/service-rows';
import type { StopFinder } from '../../domain/stop-finder';
import { LtaCredit } from '../lta-credit';
import { useRowLayout } from '../service-row/row-layout';
import { ServiceLine } from '../service-row/service-line';
import type { StopRows } from '../use-service-rows';
import { FilterField } from './filter-field';
import { FilterNote } from './filter-note';
import { SideLine } from './side-line';
import { useBoardFilter } from './use-board-filter';

/**
 * What is first in view stays put when a service above it comes or goes. At the
 * top that is the heading, so a new first service is shown. Browsers do the same.
 */
const HOLD_STILL = { minIndexForVisible: 0 };

interface BoardListProps {
  code: string;
  arrivals: StopRows;
  pull: PullToRefresh;
  myBuses: ReactNode;
  stopFinder: StopFinder;
}

/**
 * The board's scrolling part. A stop has at most about 50 light rows, so all
 * are drawn: opening then measures nothing, and scrolling draws nothing.
 */
export function BoardList({
  code,
  arrivals,
  pull,
  myBuses,
  stopFinder,
}: BoardListProps): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const filtered = useBoardFilter(code, arrivals.rows, query, stopFinder);
  const layout = useRowLayout('page');
  const drawnCount = useDeferredValue(useDrawnCount(filtered.rows.length));

  const openRoute = (row: ServiceRow): void =>
    openBusRoute(
      row.serviceNo,
      code,
      (row.hasTwin && destinationCodeOf(row)) || undefined,
    );

  return (
    <ScrollPage
      testID="service-list"
      refreshControl={<RefreshControl {...pull} />}
      maintainVisibleContentPosition={HOLD_STILL}
      keyboardDismissMode="on-drag"

      contentContainerStyle={styles.content}
    >
      <View style={styles.heading}>
        <SideLine code={code} />
        <Row wrap gap={6}>
          <FilterField
            value={typed}
            isNarrow={layout.isTight}
            onFocus={stopFinder.prepare}
            onChange={setTyped}
          />
          {myBuses}
        </Row>
        {arrivals.isOutOfService && (
          <View style={styles.message}>
            <Message title={strings.bus.noService} />
          </View>
        )}
      </View>
      {filtered.rows.slice(0, drawnCount).map(({ row, ride }) => (
        <ServiceLine
          key={row.key}
          row={row}
          stopCode={code}
          layout={layout}
          isStale={arrivals.status !== 'live'}
          isLoading={arrivals.isLoading}
          ride={
            ride && strings.routes.ride(ride.to.description, ride.stopCount)
          }
          onPress={openRoute}
        />
      ))}
      {drawnCount >= filtered.rows.length && (
        <View style={pageStyles.footer}>
          {arrivals.isLoading ? (
            <Shimmer label={strings.bus.loadingTimes} />
          ) : (
            query !== '' && <FilterNote query={query} filtered={filtered} />
          )}
          <LtaCredit />
        </View>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.side },
  heading: { paddingBottom: space.s },
  message: { paddingTop: space.s },
});
