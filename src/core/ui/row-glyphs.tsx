// Icons that every row of a list repeats. Each is one path, where Lucide's
// would be up to nine native views.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Glyph, GlyphProps } from './icon';

const outlined = (path: string): Glyph =>
  function Outline({ size, color, style }: GlyphProps): ReactElement {
    return (
      <Svg
        aria-hidden
        viewBox="0 0 24 24"
        width={size}
        height={size}
        style={style}
      >
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

const ring = (x: number, y: number): string =>
  `M${x - 1} ${y}a1 1 0 0 0 2 0a1 1 0 0 0-2 0`;

export const Bus = outlined(
  'M7 3h10a3 3 0 0 1 3 3v11a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V6a3 3 0 0 1 3-3z' +
    'M4 11h16M10 6.5h4M7.5 14.5h1M15.5 14.5h1M7 18v3M17 18v3',
);

export const More = outlined(ring(5, 12) + ring(12, 12) + ring(19, 12));
