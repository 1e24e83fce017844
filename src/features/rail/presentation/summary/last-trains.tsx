import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayType } from '@/core/service-day';
import { strings } from '@/core/strings';
import { themedStyles } from '@/core/theme/theme';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import type { RailStation } from '../../domain/network';
import { timetablesFor, type Direction } from '../../domain/timetable';
import { lastTrainsOn, type TrainRow } from '../../domain/train-rows';
import { DirectionName } from '../direction-name';
import { useRail } from '../rail-context';

/** The height of one row whose name does not wrap, at the usual text size. */
export const LAST_TRAIN_HEIGHT = 22;

interface LastTrainsProps {
  station: RailStation;
  day: DayType;
}

/** A day's last trains in each of a station's directions, as clock times. */
export function LastTrains({ station, day }: LastTrainsProps): ReactElement[] {
  const { network, trainServices } = useRail();
  return timetablesFor(station, network(), trainServices()).flatMap(
    ({ line, directions }) =>
      directions.flatMap((direction) =>
        lastTrainsOn(day, direction.rows).map((train) => (
          <LastTrain
            key={`${line.code} ${direction.name} ${train.kind}`}
            {...{ train, direction, day }}
            colour={line.colour}
          />
        )),
      ),
  );
}

interface LastTrainProps {
  train: TrainRow;
  direction: Direction;
  day: DayType;
  colour: string;
}

function LastTrain({
  train: { kind, to, times },
  direction,
  day,
  colour,
}: LastTrainProps): ReactElement {
  const styles = useStyles();
  const text = strings.rail.times;
  const time = times[day];
  const stopsShort = kind === 'short' && to;

  return (
    <Row wrap gap={6} testID="last-train" style={styles.row}>
      <View style={[styles.dot, !stopsShort && { backgroundColor: colour }]} />
      {stopsShort ? (
        <Text size="caption" color="secondary" style={styles.name}>
          {text.onlyTo(to)}
        </Text>
      ) : (
        <DirectionName
          size="caption"
          direction={direction}
          to={to}
          style={styles.name}
        />
      )}
      {time ? (
        <Text bold tabular>
          {direction.isApproximate ? text.about(time) : time}
        </Text>
      ) : (
        <Text size="caption" color="secondary">
          {text.missing}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((_, textScale) => ({
  row: {
    justifyContent: 'flex-end',
    minHeight: LAST_TRAIN_HEIGHT * textScale,
    alignContent: 'center',
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  // With large text the time drops below the name.
  name: { flexGrow: 1, flexBasis: 110 * textScale },
}));
