import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCore } from '@/core/core-context';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { space, themedStyles, TOUCH_TARGET } from '@/core/theme/theme';
import { IconButton } from '@/core/ui/icon-button';
import { MapSheet } from './map-sheet';
import { StopMap, type MapContent } from './stop-map';

/** The small map. A pin opens its board, and the rest opens the full map. */
export function MapPreview(content: MapContent): ReactElement {
  const styles = useStyles();
  const { sheets } = useCore();
  const expand = (): void => sheets.open(<MapSheet {...content} />);

  return (
    <View style={styles.preview}>
      <StopMap
        {...content}
        view="preview"
        onTap={(stop) => (stop ? openStop(stop.code) : expand())}
      />
      <View style={styles.expand}>
        <IconButton
          plain
          glyph={Maximize}
          size={18}
          label={strings.nearby.map.open}
          onPress={expand}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { height: 180 },
  expand: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.frost,
  },
}));
