import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { space, themedStyles } from '@/core/theme/theme';
import { RefreshButton } from '@/core/ui/refresh-button';
import { Row } from '@/core/ui/row';
import { useSheetControl } from '@/core/ui/sheet/control';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import type { PullToRefresh } from '@/core/ui/use-pull-to-refresh';
import type { StopRows } from '../use-service-rows';
import { KeySheet } from './key-sheet';

/** The bar never scrolls away, so it must leave room for the rows. */
const SMALL = { size: 'small', maxFontSizeMultiplier: 1.5 } as const;

interface BoardStatusProps {
  arrivals: StopRows;
  pull: PullToRefresh;
}

/**
 * Says whether the times can be trusted, and how old they are. It sits under
 * the rows, so that a warning moves none of them.
 */
export function BoardStatus({
  arrivals: { status, rows, mayBeDown, updatedAt },
  pull,
}: BoardStatusProps): ReactElement {
  const styles = useStyles();
  const key = useSheetControl();
  const isUnavailable = status === 'unavailable';
  const warning = isUnavailable
    ? strings.bus.unavailable
    : mayBeDown && strings.routes.mayBeDown;
  const updated = isUnavailable ? strings.lastUpdated : strings.updated;
  const hasScheduled = rows.some((row) =>
    row.nextBuses.some((bus) => bus.isScheduled),
  );

  return (
    <Row gap={0} style={[styles.bar, !!warning && styles.warning]}>
      <View style={styles.texts}>
        {warning && (
          <Text {...SMALL} role="alert" bold color="amber">
            {warning}
          </Text>
        )}
        {(status === 'waiting' || updatedAt) && (
          <Text {...SMALL} tabular color={warning ? 'text' : 'secondary'}>
            {status !== 'waiting' && updatedAt
              ? updated(updatedAt)
              : strings.bus.updating}
          </Text>
        )}
      </View>
      {!warning && (
        <Touchable testID="board-key" onPress={key.open} style={styles.key}>
          <Text {...SMALL} color="blue">
            {hasScheduled
              ? strings.bus.key.openWithScheduled
              : strings.bus.key.open}
          </Text>
        </Touchable>
      )}
      <RefreshButton plain pull={pull} />
      {key.phase !== 'closed' && <KeySheet control={key} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingLeft: space.side + 2,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  warning: { backgroundColor: colors.amberTint },
  texts: { flex: 1, paddingVertical: space.xs },
  key: { alignItems: 'flex-end', justifyContent: 'center' },
}));
