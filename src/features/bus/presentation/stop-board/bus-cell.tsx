import { memo } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { themedStyles } from '@/core/theme/theme';
import type { TextColor } from '@/core/theme/palettes';
import { Icon } from '@/core/ui/icon';
import { Row } from '@/core/ui/row';
import { Wheelchair } from '@/core/ui/row-glyphs';
import { Text } from '@/core/ui/text';
import type { Load, NextBus } from '../../domain/bus-arrival';
import { formatMinutes } from '../minutes';
import { LoadIcon } from './load-icon';

const LOAD_COLORS: Record<Load, TextColor> = {
  SEA: 'green',
  SDA: 'amber',
  LSD: 'red',
};

interface BusCellProps {
  bus?: NextBus;
  minutes?: number | null;
  /** Set when this bus ends somewhere other than its row says. */
  ownDestination?: string | null;
  isStale: boolean;
}

/** One of a row's three buses, or a dash. */
export const BusCell = memo(function BusCell({
  bus,
  minutes,
  ownDestination,
  isStale,
}: BusCellProps) {
  const styles = useStyles();
  const colored = (color: TextColor): TextColor =>
    isStale ? 'secondary' : color;

  if (!bus || minutes === null || minutes === undefined) {
    return (
      <Text size="title" color="secondary" style={styles.cell}>
        {strings.bus.noTime}
      </Text>
    );
  }
  return (
    <View style={styles.cell}>
      <Text
        size="title"
        bold
        tabular
        color={colored(minutes === 0 ? 'green' : 'text')}
      >
        {formatMinutes(minutes, bus.isScheduled)}
        {minutes > 0 && (
          <Text size="small" color="secondary">
            {` ${strings.bus.minutesUnit}`}
          </Text>
        )}
      </Text>
      {bus.load && (
        <Row gap={3}>
          <LoadIcon load={bus.load} color={colored(LOAD_COLORS[bus.load])} />
          <Text size="small" color={colored(LOAD_COLORS[bus.load])}>
            {strings.bus.load[bus.load]}
          </Text>
        </Row>
      )}
      <Row gap={3}>
        {bus.wheelchair && (
          <Icon glyph={Wheelchair} size={12} color="secondary" />
        )}
        {bus.type && (
          <Text size="small" color="secondary">
            {strings.bus.type[bus.type]}
          </Text>
        )}
      </Row>
      {[bus.isSecondVisit && strings.bus.secondVisit, ownDestination].map(
        (note) =>
          note && (
            <Text key={note} size="small" bold color={colored('blue')}>
              {note}
            </Text>
          ),
      )}
    </View>
  );
});

const useStyles = themedStyles((_, textScale) => ({
  cell: { flexGrow: 1, flexBasis: 70 * textScale },
}));
