import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { TextColor } from '@/core/theme/palettes';
import { usePalette } from '@/core/theme/theme';
import { LOADS, type Load } from '../../domain/bus-arrival';

const BAR_HEIGHTS = [5, 8, 11];

/** One to three bars, so that the load reads without its colour. */
export function LoadIcon({
  load,
  color,
}: {
  load: Load;
  color: TextColor;
}): ReactElement {
  const ink = usePalette()[color];
  return (
    <Svg width={12} height={11}>
      {BAR_HEIGHTS.map((height, bar) => (
        <Rect
          key={bar}
          x={bar * 4}
          y={11 - height}
          width={3}
          height={height}
          rx={1}
          fill={ink}
          opacity={bar <= LOADS.indexOf(load) ? 1 : 0.25}
        />
      ))}
    </Svg>
  );
}
