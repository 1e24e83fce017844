import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { formatMoment } from '@/core/time';
import { Text } from '@/core/ui/text';
import type { RailAlert } from '../../domain/alerts';
import { useRail } from '../rail-context';

/** All that one alert says. */
export function Disruption({ alert }: { alert: RailAlert }): ReactElement {
  const network = useRail().network();
  const postedAt = useNow((now) => formatMoment(alert.createdAt, now));
  const text = strings.rail.alerts;
  const names = alert.stationCodes.map(
    (code) => network.stationAt(code)?.name ?? code,
  );
  const [first, last] = [names[0], names[names.length - 1]];
  const facts = [
    [
      text.segment,
      first && last && first !== last && text.between(first, last),
    ],
    [text.direction, alert.direction],
    [text.stations, names.join(', ')],
    [text.freeBus, alert.freeBus],
    [text.shuttle, alert.shuttle],
  ] as const;

  return (
    <View style={styles.disruption}>
      <Text>{alert.message}</Text>
      {facts.map(([name, value]) =>
        value ? (
          <Text key={name}>
            <Text bold>{name}</Text>
            {` · ${value}`}
          </Text>
        ) : null,
      )}
      <Text size="caption" color="secondary">
        {text.posted(postedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ disruption: { gap: space.xs } });
