import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { dotted, spoken } from '@/core/strings/format';
import { space, themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { comingBuses } from '../../domain/countdown';
import type { ServiceRow } from '../../domain/service-rows';
import { useStopsByCode } from '../bus-context';
import { describeDestination } from '../destination';
import { BusCell } from './bus-cell';
import { speakBus } from './spoken-bus';

const SLOTS = [0, 1, 2];

interface ServiceLineProps {
  row: ServiceRow;
  isStale: boolean;
  /** Set when the user can pick this service. */
  onToggle?(serviceNo: string): void;
}

/** One service on the board, with its next three buses. */
export const ServiceLine = memo(function ServiceLine({
  row,
  isStale,
  onToggle,
}: ServiceLineProps) {
  const styles = useStyles();
  const stops = useStopsByCode();
  const destination = describeDestination(row.leadBus, stops);
  const operator = strings.bus.operator(row.operator);
  const buses = useNow((now) => comingBuses(row.nextBuses, now)).map(
    (coming) => {
      const own = describeDestination(coming.bus, stops);
      return { ...coming, ownDestination: own === destination ? null : own };
    },
  );

  const words = strings.bus.spoken;
  const label = spoken(
    [words.service(row.serviceNo), destination].join(' ').trim(),
    isStale && words.stale,
    buses.map((bus) => speakBus(bus, bus.ownDestination)).join(words.then) ||
      strings.bus.noEstimate,
    operator,
  );

  const content = (
    <>
      <Text size="caption" color="secondary">
        {dotted(destination, operator) || strings.saved.notRunning}
      </Text>
      <View style={styles.service}>
        <View style={[styles.badge, row.isPicked && styles.picked]}>
          <Text size="title" bold color={isStale ? 'secondary' : 'text'}>
            {row.serviceNo}
          </Text>
        </View>
        <View style={styles.buses}>
          {row.nextBuses.length === 0 && row.isPicked ? (
            <Text size="headline" color="secondary">
              {strings.bus.noEstimate}
            </Text>
          ) : (
            SLOTS.map((slot) => (
              <BusCell key={slot} {...buses[slot]} isStale={isStale} />
            ))
          )}
        </View>
      </View>
    </>
  );

  const shared = {
    testID: 'service-row',
    'aria-label': label,
    style: styles.row,
  };
  return onToggle ? (
    <Touchable
      {...shared}
      role="checkbox"
      aria-checked={row.isPicked}
      onPress={() => onToggle(row.serviceNo)}
    >
      {content}
    </Touchable>
  ) : (
    <View {...shared} accessible role="group">
      {content}
    </View>
  );
});

const useStyles = themedStyles((colors, textScale) => ({
  row: {
    gap: space.xs,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  service: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  badge: {
    minWidth: 68,
    minHeight: 46,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 23,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.tint,
  },
  picked: { borderColor: colors.green, backgroundColor: colors.greenTint },
  // At large text sizes this drops below the badge, and its cells wrap.
  buses: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190 * textScale,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.s,
  },
}));
