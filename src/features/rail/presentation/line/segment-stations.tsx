import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStation } from '@/core/links';
import { strings } from '@/core/strings';
import { space, usePalette } from '@/core/theme/theme';
import { Row } from '@/core/ui/row';
import { SectionTitle } from '@/core/ui/section-title';
import { Text } from '@/core/ui/text';
import { TIMELINE_INDENT, TimelineRow } from '@/core/ui/timeline';
import type { LineSegment, RailLine } from '../../domain/network';
import { CodeBadge } from '../code-badge';
import { useRail } from '../rail-context';

interface SegmentStationsProps {
  line: RailLine;
  segment: LineSegment;
  /** The codes of the stations that a disruption affects. */
  affected: string[];
}

/** One stretch of a line: its stations in order, on a dotted track. */
export function SegmentStations({
  line,
  segment,
  affected,
}: SegmentStationsProps): ReactElement {
  const network = useRail().network();
  const { red } = usePalette();
  const stops = segment.stationCodes.flatMap((code) => {
    const station = network.stationAt(code);
    return station
      ? [{ code, station, isAffected: affected.includes(code) }]
      : [];
  });
  const loopStart = segment.shape === 'loop' ? stops[0] : undefined;

  return (
    <View>
      {line.segments.length > 1 && <SectionTitle>{segment.name}</SectionTitle>}
      {stops.map(({ code, station, isAffected }, index) => (
        <TimelineRow
          key={code}
          testID={`line-station-${code}`}
          colour={isAffected ? red : line.colour}
          isMarked={isAffected}
          isFirst={index === 0}
          isLast={index === stops.length - 1 && !loopStart}
          onPress={() => openStation(station.id)}
        >
          <Row wrap gap={6} style={styles.names}>
            <Text bold>
              {station.name}
              <Text size="caption" color="secondary">{` · ${code}`}</Text>
            </Text>
            {station.codes
              .filter((other) => other !== code)
              .map((other) => (
                <CodeBadge key={other} code={other} />
              ))}
            {isAffected && (
              <Text size="caption" bold color="red" style={styles.affected}>
                {strings.rail.alerts.affected}
              </Text>
            )}
          </Row>
        </TimelineRow>
      ))}
      {loopStart && (
        <Text size="caption" color="secondary" style={styles.loopEnd}>
          {strings.rail.loopsBack(loopStart.station.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  affected: { marginLeft: 'auto', paddingRight: space.xs },
  loopEnd: { paddingLeft: TIMELINE_INDENT },
});
