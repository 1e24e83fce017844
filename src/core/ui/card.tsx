import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.s,
    padding: space.side,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
