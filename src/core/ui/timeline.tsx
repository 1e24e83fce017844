import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { space, usePalette } from '../theme/theme';
import { Touchable, type TouchableProps } from './touchable';

const TRACK_WIDTH = 20;
const MIDDLE = TRACK_WIDTH / 2;

/** Where a row's content starts, for lining up text that is not a row. */
export const TIMELINE_INDENT = TRACK_WIDTH + space.s;

interface TrackProps {
  colour: string;
  /** Fills the ring, for a place that stands out. */
  isMarked?: boolean;
  isFirst?: boolean;
  isLast?: boolean;
}

interface TimelineRowProps
  extends TrackProps, Omit<TouchableProps, 'children' | 'style'> {
  /** Laid out side by side, beside the track. */
  children: ReactNode;
}

/**
 * One place on a dotted timeline. Each row draws its own piece of the track,
 * so rows may differ in height and a list may recycle them.
 */
export function TimelineRow({
  colour,
  isMarked,
  isFirst,
  isLast,
  children,
  ...props
}: TimelineRowProps): ReactElement {
  return (
    <Touchable {...props} style={styles.row}>
      <Track {...{ colour, isMarked, isFirst, isLast }} />
      {children}
    </Touchable>
  );
}

function Track({
  colour,
  isMarked,
  isFirst,
  isLast,
}: TrackProps): ReactElement {
  const { page } = usePalette();
  return (
    <View aria-hidden style={styles.track}>
      <Svg width={TRACK_WIDTH} height="100%">
        <G stroke={colour} strokeWidth={2.5}>
          <Line
            x1={MIDDLE}
            x2={MIDDLE}
            y1={isFirst ? '50%' : 2}
            y2={isLast ? '50%' : '100%'}
            strokeDasharray={[0.1, 5.1]}
            strokeLinecap="round"
          />
          <Circle
            cx={MIDDLE}
            cy="50%"
            r={5.5}
            fill={isMarked ? colour : page}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 52,
    paddingVertical: space.xs,
    paddingLeft: TIMELINE_INDENT,
  },
  track: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
