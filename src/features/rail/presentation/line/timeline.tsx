import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { openStation } from '@/core/links';
import { strings } from '@/core/strings';
import { space, usePalette } from '@/core/theme/theme';
import { Row } from '@/core/ui/row';
import { SectionTitle } from '@/core/ui/section-title';
import { Text } from '@/core/ui/text';
import { Touchable } from '@/core/ui/touchable';
import type { LineSegment, RailLine } from '../../domain/network';
import { CodeBadge } from '../code-badge';
import { useRail } from '../rail-context';

const TRACK_WIDTH = 28;
const ROW_HEIGHT = 52;

interface TimelineProps {
  line: RailLine;
  segment: LineSegment;
}

/** One stretch of a line: its stations in order, on a dotted track. */
export const Timeline = memo(function Timeline({
  line,
  segment,
}: TimelineProps) {
  const network = useRail().network();
  const stops = segment.stationCodes.flatMap((code) => {
    const station = network.stationAt(code);
    return station ? [{ code, station }] : [];
  });
  const loopStart = segment.shape === 'loop' ? stops[0] : undefined;

  return (
    <View>
      {line.segments.length > 1 && <SectionTitle>{segment.name}</SectionTitle>}
      <View>
        <Track colour={line.colour} />
        {stops.map(({ code, station }) => (
          <Touchable
            key={code}
            testID={`line-station-${code}`}
            onPress={() => openStation(station.id)}
            style={styles.stop}
          >
            <StopMark colour={line.colour} />
            <Row wrap gap={6} style={styles.names}>
              <Text size="headline" bold>
                {station.name}
                <Text color="secondary">{` · ${code}`}</Text>
              </Text>
              {station.codes
                .filter((other) => other !== code)
                .map((other) => (
                  <CodeBadge key={other} code={other} />
                ))}
            </Row>
          </Touchable>
        ))}
        {loopStart && (
          <View style={[styles.stop, styles.loopEnd]}>
            <Text color="secondary">
              {strings.rail.loopsBack(loopStart.station.name)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});

function Track({ colour }: { colour: string }): ReactElement {
  return (
    <View style={styles.track}>
      <Svg width={TRACK_WIDTH} height="100%">
        <Line
          x1="50%"
          x2="50%"
          y2="100%"
          stroke={colour}
          strokeWidth={3}
          strokeDasharray={[1, 7]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function StopMark({ colour }: { colour: string }): ReactElement {
  const { page } = usePalette();
  return (
    <Svg width={TRACK_WIDTH} height={TRACK_WIDTH}>
      <Circle
        cx="50%"
        cy="50%"
        r={11}
        fill={colour}
        stroke={page}
        strokeWidth={6}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: ROW_HEIGHT / 2, bottom: ROW_HEIGHT / 2 },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: ROW_HEIGHT,
    paddingVertical: space.xs,
  },
  names: { flex: 1 },
  loopEnd: { paddingLeft: TRACK_WIDTH + space.s },
});
