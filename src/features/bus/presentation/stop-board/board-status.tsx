import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { space, TOUCH_TARGET } from '@/core/theme/theme';
import { Callout } from '@/core/ui/callout';
import { RefreshButton } from '@/core/ui/refresh-button';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import type { PullToRefresh } from '@/core/ui/use-pull-to-refresh';
import type { ShownArrivals } from '../use-arrivals';

interface BoardStatusProps {
  arrivals: ShownArrivals;
  pull: PullToRefresh;
}

/** Says whether the board's times can be trusted, and how old they are. */
export function BoardStatus({
  arrivals: { status, rows, updatedAt },
  pull,
}: BoardStatusProps): ReactElement {
  const refresh = <RefreshButton plain pull={pull} />;

  if (status === 'unavailable') {
    return (
      <View style={styles.status}>
        <Callout
          title={strings.bus.unavailable}
          detail={updatedAt ? strings.lastUpdated(updatedAt) : undefined}
        >
          {refresh}
        </Callout>
      </View>
    );
  }

  const hasScheduled = rows.some((row) =>
    row.nextBuses.some((bus) => bus.isScheduled),
  );
  return (
    <Row style={styles.status} gap={0}>
      <Row wrap gap={0} style={styles.texts}>
        <Text size="caption" color="secondary" tabular>
          {status === 'live' && updatedAt
            ? strings.updated(updatedAt)
            : strings.bus.updating}
        </Text>
        {hasScheduled && (
          <Text size="caption" color="secondary">
            {strings.bus.scheduledLegend}
          </Text>
        )}
      </Row>
      {refresh}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET, marginHorizontal: space.side },
  texts: { flex: 1, justifyContent: 'space-between', columnGap: space.s },
});
