import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/core/theme/theme';
import { GLYPH_HEIGHT, type Ink, type Stroke } from './glyph-paths';

interface GlyphStripProps {
  strokes: Stroke[];
  width: number;
  scale: number;
  isStale?: boolean;
}

/** A line of glyphs as one picture, with one path for each colour. */
export function GlyphStrip({
  strokes,
  width,
  scale,
  isStale,
}: GlyphStripProps): ReactElement {
  const colors = usePalette();
  const paths = new Map<Ink, string>();
  for (const [ownInk, path] of strokes) {
    const ink = isStale ? 'secondary' : ownInk;
    paths.set(ink, (paths.get(ink) ?? '') + path);
  }
  return (
    <Svg
      aria-hidden
      width={width}
      height={GLYPH_HEIGHT * scale}
      viewBox={`0 0 ${width / scale} ${GLYPH_HEIGHT}`}
    >
      {[...paths].map(([ink, path]) => (
        <Path
          key={ink}
          d={path}
          fill="none"
          stroke={colors[ink]}
          strokeWidth={1.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
