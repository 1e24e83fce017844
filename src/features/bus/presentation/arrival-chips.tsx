import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { dotted, spoken } from '@/core/strings/format';
import { Chip, CHIP_HEIGHT } from '@/core/ui/chip';
import { Row } from '@/core/ui/row';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { previewServices } from '../domain/preview';
import { useStopsByCode } from './bus-context';
import { describeDestination } from './destination';
import { formatMinutes } from './minutes';
import { useArrivals } from './use-arrivals';

interface ArrivalChipsProps {
  code: string;
  picked?: readonly string[];
}

/** A card's next buses, with their stale, empty and unavailable states. */
export function ArrivalChips({
  code,
  picked,
}: ArrivalChipsProps): ReactElement {
  const { status, rows, isOutOfService, updatedAt } = useArrivals(code, picked);
  const stops = useStopsByCode();
  const chips = useNow((now) =>
    previewServices(rows, now).map(({ row, next }) => ({
      key: row.key,
      serviceNo: row.serviceNo,
      // Without it, the other direction's bus would pass for the user's.
      destination: row.hasTwin ? describeDestination(row.leadBus, stops) : null,
      minutes: next?.minutes ?? null,
      isScheduled: next?.bus.isScheduled ?? false,
      isSecondVisit: next?.bus.isSecondVisit ?? false,
    })),
  );

  return (
    <View style={styles.arrivals}>
      {chips.length > 0 && (
        <Row wrap gap={6}>
          {chips.map(({ key, ...chip }) => (
            <ArrivalChip key={key} {...chip} isStale={status !== 'live'} />
          ))}
        </Row>
      )}
      {status === 'unavailable' && (
        <Text size="caption" color="amber">
          {dotted(
            strings.bus.unavailable,
            updatedAt && strings.lastUpdated(updatedAt),
          )}
        </Text>
      )}
      {status === 'waiting' && chips.length === 0 && (
        <Shimmer label={strings.bus.loadingTimes} />
      )}
      {status === 'live' && chips.length === 0 && (
        <Text size="caption" color="secondary">
          {isOutOfService ? strings.bus.noService : strings.bus.noEstimate}
        </Text>
      )}
    </View>
  );
}

interface ArrivalChipProps {
  serviceNo: string;
  destination: string | null;
  minutes: number | null;
  isScheduled: boolean;
  isSecondVisit: boolean;
  isStale: boolean;
}

const ArrivalChip = memo(function ArrivalChip({
  serviceNo,
  destination,
  minutes,
  isScheduled,
  isSecondVisit,
  isStale,
}: ArrivalChipProps) {
  const words = strings.bus.spoken;
  const color = isStale ? 'secondary' : 'text';
  const isArriving = minutes === 0;
  const time =
    minutes === null
      ? strings.bus.noEstimate
      : formatMinutes(minutes, isScheduled) +
        (isArriving ? '' : ` ${strings.bus.minutesUnit}`);
  const label = spoken(
    words.service(serviceNo),
    destination,
    minutes === null ? time : words.minutes(minutes),
    isScheduled && words.scheduled,
    isSecondVisit && words.secondVisit,
    isStale && words.stale,
  );

  return (
    <Chip testID="arrival-chip" role="img" aria-label={label}>
      <Text color={color} tabular>
        <Text bold color={color}>
          {serviceNo}
        </Text>
        {destination ? ` ${destination} · ` : ' · '}
        {isArriving && !isStale ? (
          <Text bold color="green">
            {time}
          </Text>
        ) : (
          time
        )}
        {isSecondVisit ? ` · ${strings.bus.secondVisit}` : ''}
      </Text>
    </Chip>
  );
});

const styles = StyleSheet.create({
  // As tall waiting as filled, so that a reply does not move the list.
  arrivals: { minHeight: CHIP_HEIGHT, justifyContent: 'center', gap: 6 },
});
