import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles, TOUCH_TARGET } from '@/core/theme/theme';
import type { Glyph } from '@/core/ui/icon';
import { IconButton } from '@/core/ui/icon-button';

interface MapButtonProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
}

/** A frosted button in a map's top right corner. */
export function MapButton(props: MapButtonProps): ReactElement {
  return (
    <View style={useStyles().corner}>
      <IconButton plain size={18} {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.frost,
  },
}));
