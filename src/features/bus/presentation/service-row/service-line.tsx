import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { spoken } from '@/core/strings/format';
import { fontSize } from '@/core/theme/fonts';
import { MAX_TEXT_SCALE, space, themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import { hasTime, outlookOf } from '../../domain/countdown';
import type { ServiceRow } from '../../domain/service-rows';
import { useStopsByCode } from '../bus-context';
import { destinationOf, ownDestinationOf } from '../destination';
import { BusColumns } from './bus-columns';
import { NumberPlate } from './number-plate';
import { ROW_HEIGHT, total, type RowLayout } from './row-layout';
import { remarkOn, speakService, speakTime, speakVehicle } from './wording';

interface ServiceLineProps {
  row: ServiceRow;
  stopCode: string;
  layout: RowLayout;
  isStale: boolean;
  isLoading?: boolean;
  /** Leaves out the operator, and the destination unless it tells twins apart. */
  isBrief?: boolean;
  /** Printed in place of the destination, such as "6 stops to VivoCity". */
  ride?: string;
  onPress?(row: ServiceRow): void;
}

/** One service at a stop, with its next three buses. */
export function ServiceLine({
  row,
  stopCode,
  layout,
  isStale,
  isLoading = false,
  isBrief,
  ride,
  onPress,
}: ServiceLineProps): ReactElement {
  const styles = useStyles();
  const stops = useStopsByCode();
  const outlook = useNow((now) => outlookOf(row, now));
  const destination = destinationOf(row, stopCode, stops);
  const remark = remarkOn(outlook, isLoading);
  const buses = outlook.buses.map((coming) => ({
    ...coming,
    ownDestination: ownDestinationOf(coming.bus, row, stops),
  }));

  const words = strings.bus.spoken;
  const label = spoken(
    speakService(row.serviceNo, destination?.phrase),
    ride,
    row.isPicked && words.picked,
    isStale && buses.length > 0 && words.stale,
    buses
      .map((bus) =>
        spoken(speakTime(bus), bus.ownDestination, speakVehicle(bus)),
      )
      .join(words.then),
    remark?.text,
    strings.bus.operator(row.operator),
  );

  const drawRemark = (style: TextStyle): ReactElement | null =>
    remark && (
      <Text
        size="caption"
        color={remark.isWarning ? 'amber' : 'secondary'}
        style={style}
      >
        {remark.text}
      </Text>
    );
  const { isStacked, isTight } = layout;
  const remarkFitsBeside =
    buses.length === 0 || (buses.length === 1 && !isStacked);
  const isRemarkBelow = remark !== null && !remarkFitsBeside;
  // The destination's lines are limited so that the row keeps its height when routes load.
  const lines = isStacked || ride ? undefined : isRemarkBelow ? 1 : 2;

  const content = (
    <>
      <View style={[styles.name, !isStacked && styles.beside]}>
        <NumberPlate
          row={row}
          isQuiet={isStale || !buses.some(hasTime)}
          place="row"
          style={styles.plate}
        />
        {!isBrief && (
          <Text size="small" color="secondary">
            {row.operator}
          </Text>
        )}
        {(!isBrief || row.hasTwin) && (
          <Text
            size={isTight && !isStacked ? 'small' : 'caption'}
            color={ride ? 'green' : 'secondary'}
            numberOfLines={lines}
            style={styles.line}
          >
            {ride ?? destination?.name}
          </Text>
        )}
        {isRemarkBelow && drawRemark(styles.line)}
      </View>
      {buses.length === 0 ? (
        drawRemark({ width: total(layout.columns) })
      ) : (
        <BusColumns buses={buses} layout={layout} isStale={isStale}>
          {remarkFitsBeside && drawRemark(styles.inFreeColumns)}
        </BusColumns>
      )}
    </>
  );

  const shared = {
    testID: row.isIdle ? 'idle-row' : 'service-row',
    'aria-label': label,
    style: [styles.row, isStacked ? styles.stacked : styles.inline],
  };
  return onPress ? (
    <Touchable {...shared} onPress={() => onPress(row)}>
      {content}
    </Touchable>
  ) : (
    <View {...shared} accessible role="group">
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors, textScale) => ({
  row: {
    minHeight: ROW_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  inline: { flexDirection: 'row', alignItems: 'center', paddingVertical: 1 },
  stacked: { gap: space.xs, paddingVertical: space.s },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  beside: { flex: 1, paddingRight: 6 },
  plate: {
    minWidth: 44 * textScale,
    lineHeight: fontSize(20, MAX_TEXT_SCALE),
    paddingHorizontal: 6,
    borderRadius: 6,
    marginBottom: 1,
  },
  line: {
    width: '100%',
    minHeight: 15 * textScale,
    lineHeight: fontSize(15, MAX_TEXT_SCALE),
  },
  // Nudged down to the middle of the times and their glyphs.
  inFreeColumns: { flex: 1, top: 11 * textScale },
}));
