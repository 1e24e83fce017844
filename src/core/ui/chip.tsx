import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../theme/theme';
import { Row } from './row';

export const CHIP_HEIGHT = 30;

/** A small tinted pill around a value. */
export function Chip({ style, ...props }: ViewProps): ReactElement {
  return <Row gap={space.xs} {...props} style={[useStyles().chip, style]} />;
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 9,
    borderRadius: radius.chip,
    backgroundColor: colors.tint,
  },
}));
