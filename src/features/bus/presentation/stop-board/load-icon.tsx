import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { TextColor } from '@/core/theme/palettes';
import { usePalette } from '@/core/theme/theme';
import { LOADS, type Load } from '../../domain/bus-arrival';

const BARS = ['M0 6h3v5H0z', 'M4 3h3v8H4z', 'M8 0h3v11H8z'];

/** One to three bars, so that the load reads without its colour. */
export function LoadIcon({
  load,
  color,
}: {
  load: Load;
  color: TextColor;
}): ReactElement {
  const ink = usePalette()[color];
  const litCount = LOADS.indexOf(load) + 1;
  return (
    <Svg width={12} height={11}>
      <Path d={BARS.join('')} fill={ink} fillOpacity={0.25} />
      <Path d={BARS.slice(0, litCount).join('')} fill={ink} />
    </Svg>
  );
}
