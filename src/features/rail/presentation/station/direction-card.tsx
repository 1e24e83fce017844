import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { dotted, spoken } from '@/core/strings/format';
import { space, themedStyles } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import {
  DAY_TYPES,
  isAfterMidnight,
  type Direction,
  type TrainService,
  type TrainTime,
} from '../../domain/timetable';
import { useRail } from '../rail-context';

const text = strings.rail.times;

function formatTrainTime(time: TrainTime | undefined): string {
  if (!time) return text.missing;
  return isAfterMidnight(time) ? `${time} ${text.nextDayMark}` : time;
}

/** An extra train's one time: once if it runs daily, or else day by day. */
function extraTimes({ times }: TrainService): string {
  const byDay = DAY_TYPES.flatMap((day) => {
    const [first, last] = times[day] ?? [];
    return times[day] ? [{ day, time: formatTrainTime(last ?? first) }] : [];
  });
  const isDaily =
    byDay.length === DAY_TYPES.length &&
    byDay.every(({ time }) => time === byDay[0]?.time);
  return isDaily
    ? `${text.daily} ${byDay[0]?.time}`
    : dotted(...byDay.map(({ day, time }) => `${text.days[day]} ${time}`));
}

function extraTitle({ kind, towards, times }: TrainService): string {
  if (kind !== 'main' && kind !== 'short') return text.kind[kind](towards);
  return times.weekday?.[0]
    ? text.earlierShort(towards)
    : text.kind.short(towards);
}

/** First and last trains in one direction, with its extra trains beneath. */
export function DirectionCard({ main, extras }: Direction): ReactElement {
  const styles = useStyles();
  const { stations } = useRail().network();
  const isStation = stations.some(({ name }) => name === main.direction);
  const notes = [
    main.towards !== main.direction && text.listedTo(main.towards),
    main.lastEndsAt && text.lastEndsAt(main.lastEndsAt),
  ].filter(Boolean);

  return (
    <Card testID="train-direction">
      <Text size="headline" bold>
        {isStation ? text.to(main.direction) : main.direction}
      </Text>
      <Row aria-hidden style={styles.line}>
        {[text.first, text.last].map((heading) => (
          <Text
            key={heading}
            size="caption"
            color="secondary"
            style={styles.time}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {DAY_TYPES.map((day) => {
        const [first, last] = [0, 1].map((end) =>
          formatTrainTime(main.times[day]?.[end]),
        );
        return (
          <Row
            key={day}
            wrap
            accessible
            role="group"
            aria-label={spoken(
              text.days[day],
              `${text.first} ${first}`,
              `${text.last} ${last}`,
            ).replace(text.nextDayMark, text.spokenNextDay)}
            style={styles.line}
          >
            <Text color="secondary" style={styles.day}>
              {text.days[day]}
            </Text>
            <Row>
              {[first, last].map((time, end) => (
                <Text
                  key={end}
                  bold={time !== text.missing}
                  tabular
                  style={styles.time}
                >
                  {time}
                </Text>
              ))}
            </Row>
          </Row>
        );
      })}
      {notes.length > 0 && (
        <Text size="caption" color="secondary">
          {notes.join(' ')}
        </Text>
      )}
      {extras.map((extra) => (
        <View key={extra.towards} style={styles.extra}>
          <Text size="caption" color="secondary">
            {extraTitle(extra)}
          </Text>
          <Text tabular>{extraTimes(extra)}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors, textScale) => ({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  day: { flexGrow: 1, flexBasis: 100 * textScale },
  time: { width: Math.min(72 * textScale, 128) },
  extra: {
    paddingTop: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
