import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '@/core/theme/theme';

/** The width of a card or of the map preview, known before either is measured. */
export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.side;
