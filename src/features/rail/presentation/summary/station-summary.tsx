import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAfterFirstTimes } from '@/core/core-context';
import { strings } from '@/core/strings';
import { space, useTextScale } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import type { RailStation } from '../../domain/network';
import { useRail } from '../rail-context';
import { StationBadges } from '../station-badges';
import { StatusText } from '../status/status-text';
import { useLineStatuses } from '../status/use-line-statuses';
import { useToday } from '../use-today';
import { LAST_TRAIN_HEIGHT, LastTrains } from './last-trains';

/** The body of a saved station's card: how it is now, and tonight's last trains. */
export function StationSummary({
  station,
}: {
  station: RailStation;
}): ReactElement {
  const statuses = useLineStatuses(useRail().network().linesOf(station));
  const today = useToday();
  // The train table is large, and launch belongs to the bus times.
  const mayLoadTimes = useIsAfterFirstTimes();
  const room = station.lastTrainCount * LAST_TRAIN_HEIGHT * useTextScale();

  return (
    <View style={styles.summary}>
      <StationBadges station={station}>
        {statuses.some(({ status }) => status === 'disrupted') && (
          <StatusText status="disrupted" />
        )}
      </StationBadges>
      <View>
        <Text size="small" color="secondary">
          {strings.rail.times.lastTonight}
        </Text>
        <View testID="last-trains" style={{ minHeight: room }}>
          {mayLoadTimes && <LastTrains station={station} day={today.type} />}
        </View>
        {!today.areHolidaysKnown && (
          <Text size="small" color="secondary">
            {strings.routes.holidaysUnknown}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.s } });
