import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { dotted, spoken } from '@/core/strings/format';
import { radius, themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { hasTime, outlookOf } from '../../domain/countdown';
import type { ServiceRow } from '../../domain/service-rows';
import { useStopsByCode } from '../bus-context';
import { destinationOf } from '../destination';
import { Minutes } from './minutes';
import { NumberPlate } from './number-plate';
import { remarkOn, speakService, speakTime } from './wording';

export const CHIP_HEIGHT = 28;

interface ServiceChipProps {
  row: ServiceRow;
  stopCode: string;
  /** Saves width, and leaves out "min" unless `keepsUnit`. */
  isTight: boolean;
  keepsUnit: boolean;
  isStale: boolean;
  isLoading: boolean;
}

/** A service's number and the wait for its next bus, or why there is none. */
export function ServiceChip({
  row,
  stopCode,
  isTight,
  keepsUnit,
  isStale,
  isLoading,
}: ServiceChipProps): ReactElement {
  const styles = useStyles();
  const stops = useStopsByCode();
  const outlook = useNow((now) => outlookOf(row, now));
  const next = outlook.buses.find(hasTime);
  const remark = next ? null : remarkOn(outlook, isLoading);
  // Without it, the other direction's bus would pass for the user's.
  const destination = row.hasTwin ? destinationOf(row, stopCode, stops) : null;
  const note = dotted(
    destination?.name,
    next?.bus.isSecondVisit && strings.bus.secondVisit,
    remark?.text,
  );
  const label = spoken(
    speakService(row.serviceNo, destination?.phrase),
    row.isPicked && strings.bus.spoken.picked,
    next ? speakTime(next) : remark?.text,
    next && isStale && strings.bus.spoken.stale,
  );

  return (
    <View
      testID="arrival-chip"
      role="img"
      aria-label={label}
      style={[styles.chip, isTight && styles.tightChip]}
    >
      <NumberPlate
        row={row}
        place="chip"
        isQuiet={isStale || !next}
        style={isTight ? styles.tightPlate : styles.plate}
      />
      {next && (
        <Minutes
          size="headline"
          bold
          coming={next}
          hasUnit={!isTight || keepsUnit}
          isStale={isStale}
          style={styles.minutes}
        />
      )}
      {note ? (
        <Text size="small" color={remark?.isWarning ? 'amber' : 'secondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const plate = { alignSelf: 'stretch', paddingVertical: 4 } as const;
  return {
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: CHIP_HEIGHT,
      maxWidth: '100%',
      paddingRight: 7,
      borderRadius: radius.chip,
      overflow: 'hidden',
      backgroundColor: colors.tint,
    },
    tightChip: { gap: 4, paddingRight: 5 },
    plate: { ...plate, paddingHorizontal: 7 },
    tightPlate: { ...plate, paddingHorizontal: 5 },
    minutes: { flexShrink: 0 },
  };
});
