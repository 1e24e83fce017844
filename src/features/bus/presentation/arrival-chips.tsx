import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { Row } from '@/core/ui/row';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { soonestServices } from '../domain/preview';
import { ArrivalsNote } from './arrivals-note';
import { ChipLine } from './service-row/chip-line';
import { CHIP_HEIGHT } from './service-row/service-chip';
import { useServiceRows } from './use-service-rows';

interface ArrivalChipsProps {
  code: string;
  picked?: readonly string[];
  /** Ends the last line, in place of the count of further services. */
  trailing?: ReactNode;
}

/** A card's picked buses and its three soonest others, or why there are none. */
export function ArrivalChips({
  code,
  picked,
  trailing,
}: ArrivalChipsProps): ReactElement {
  const arrivals = useServiceRows(code, picked);
  const { rows, status, isLoading, isOutOfService } = arrivals;
  const picks = rows.filter((row) => row.isPicked);
  const others = rows.filter((row) => !row.isPicked);
  const soonest = useNow((now) => soonestServices(others, now));
  const hasNoEstimate =
    status === 'live' && !isOutOfService && picks.length === 0;

  return (
    <View style={styles.lines}>
      {picks.length > 0 && (
        <ChipLine rows={picks} stopCode={code} arrivals={arrivals} />
      )}
      <Row gap={4} style={styles.lastLine}>
        <View style={styles.soonest}>
          {soonest.rows.length > 0 ? (
            <ChipLine rows={soonest.rows} stopCode={code} arrivals={arrivals} />
          ) : (
            hasNoEstimate && (
              <Text size="caption" color="secondary">
                {strings.bus.noEstimate}
              </Text>
            )
          )}
          {isLoading && <Shimmer label={strings.bus.loadingTimes} />}
          <ArrivalsNote arrivals={arrivals} />
        </View>
        {trailing ??
          (soonest.moreCount > 0 && (
            <Text
              role="img"
              aria-label={strings.bus.spoken.more(soonest.moreCount)}
              size="caption"
              color="secondary"
            >
              {strings.bus.more(soonest.moreCount)}
            </Text>
          ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  // As tall waiting as filled, so that a reply does not move the list.
  lastLine: { minHeight: CHIP_HEIGHT },
  soonest: { flex: 1, gap: 2 },
});
