import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space, useTextScale } from '@/core/theme/theme';

export const ROW_HEIGHT = 54;

/** The three buses' widths at normal text size, and the name's beside them. */
const ROOMY = { columns: [74, 74, 68], name: 112 };
const TIGHT = { columns: [70, 58, 48], name: 84 };

/** How rows fit a width and a text size. Every row of a list shares one. */
export interface RowLayout {
  columns: number[];
  /** The size of the times and glyphs, which is as much as three can have. */
  scale: number;
  /** Only the first time is followed by "min". */
  isTight: boolean;
  /** The buses are under the service's name, not beside it. */
  isStacked: boolean;
}

export const total = (widths: number[]): number =>
  widths.reduce((sum, width) => sum + width, 0);

function layOut(width: number, textScale: number): RowLayout {
  const narrowest = total(TIGHT.columns);
  const scale = Math.max(Math.min(textScale, width / narrowest), 1);
  const isStacked = width < (narrowest + TIGHT.name) * textScale;
  const isTight =
    width < (total(ROOMY.columns) + (isStacked ? 0 : ROOMY.name)) * scale;
  const columns = (isTight ? TIGHT : ROOMY).columns.map((column) =>
    Math.floor(column * scale),
  );
  return { columns, scale, isTight, isStacked };
}

/** The layout for rows on a page or in a card. Nothing has to be measured. */
export function useRowLayout(place: 'page' | 'card'): RowLayout {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const margins = (place === 'page' ? 2 : 4) * space.side;
  return layOut(Math.min(width, COLUMN_WIDTH) - margins, textScale);
}
