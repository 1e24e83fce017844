import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { space, themedStyles, TOUCH_TARGET } from '@/core/theme/theme';
import { IconButton } from '@/core/ui/icon-button';
import { useSheetControl } from '@/core/ui/sheet/control';
import { MapSheet } from './map-sheet';
import { StopMap, type MapContent } from './stop-map';

/** The small map. A pin opens its board, and the rest opens the full map. */
export function MapPreview(content: MapContent): ReactElement {
  const styles = useStyles();
  const sheet = useSheetControl();
  const expand = sheet.open;

  return (
    <View style={styles.preview}>
      <StopMap
        {...content}
        view="preview"
        onTap={(stop) => (stop ? openStop(stop.code) : expand())}
      />
      <MapSheet control={sheet} {...content} />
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
