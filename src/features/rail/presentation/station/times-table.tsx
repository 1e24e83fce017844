import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_TYPES, type DayType } from '@/core/service-day';
import { strings } from '@/core/strings';
import { spoken } from '@/core/strings/format';
import { space, themedStyles } from '@/core/theme/theme';
import { Text, type TextProps } from '@/core/ui/text';
import type { Direction } from '../../domain/timetable';
import type { TrainRow } from '../../domain/train-rows';
import { useToday } from '../use-today';
import { spokenTimes, todayMark, trainName } from './train-words';

const text = strings.rail.times;

/** Three columns must fit a small phone, so their text grows less than the rest. */
const MAX_CELL_SCALE = 1.5;
const CELL_WIDTH = 48;
const TODAY_WIDTH = 56;

/** A row for each first and last train, and a column for each kind of day. */
export function TimesTable({
  direction,
}: {
  direction: Direction;
}): ReactElement {
  const styles = useStyles();
  const today = useToday();

  const cells = (draw: (day: DayType) => ReactNode): ReactElement => (
    <View style={styles.cells}>
      {DAY_TYPES.map((day) => (
        <View
          key={day}
          testID={day === today.type ? 'train-today' : undefined}
          style={[styles.cell, day === today.type && styles.today]}
        >
          {draw(day)}
        </View>
      ))}
    </View>
  );

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {cells((day) => (
          <>
            {day === today.type && (
              <CellText size="small" bold>
                {todayMark(today)}
              </CellText>
            )}
            <CellText size="small" color="secondary" style={styles.day}>
              {text.days[day]}
            </CellText>
          </>
        ))}
      </View>
      {direction.rows.map((row) => {
        const name = trainName(row, direction);
        return (
          <View
            key={name}
            testID="train-row"
            accessible
            role="group"
            aria-label={spoken(name, spokenTimes(row, today))}
            style={[styles.row, styles.ruled]}
          >
            <Text size="caption" style={styles.name}>
              {name}
            </Text>
            {cells((day) => (
              <Time row={row} day={day} isToday={day === today.type} />
            ))}
          </View>
        );
      })}
    </View>
  );
}

interface TimeProps {
  row: TrainRow;
  day: DayType;
  isToday: boolean;
}

function Time({ row, day, isToday }: TimeProps): ReactElement {
  const time = row.times[day];
  if (!time) {
    return (
      <CellText size="small" color="secondary">
        {time === null ? text.missing : text.noTrainMark}
      </CellText>
    );
  }
  return (
    <CellText
      tabular
      size={isToday ? 'body' : 'caption'}
      bold={isToday}
      color={isToday ? 'text' : 'secondary'}
    >
      {time}
    </CellText>
  );
}

function CellText({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_CELL_SCALE}
      {...props}
      style={[useStyles().centred, style]}
    />
  );
}

const useStyles = themedStyles((colors, textScale) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  // With large text the name takes a line of its own.
  name: {
    flexGrow: 1,
    flexBasis: 84 * textScale,
    alignSelf: 'center',
    paddingVertical: 2,
    paddingRight: 2,
  },
  cells: { flexDirection: 'row' },
  cell: {
    width: CELL_WIDTH * Math.min(textScale, MAX_CELL_SCALE),
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  today: {
    width: TODAY_WIDTH * Math.min(textScale, MAX_CELL_SCALE),
    backgroundColor: colors.slab,
  },
  day: { marginTop: 'auto' },
  centred: { textAlign: 'center' },
}));
