import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '@/core/core-context';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { Sheet } from '@/core/ui/sheet';
import { StopMap, type MapContent } from './stop-map';

/** The map at full height, free to pan and zoom. */
export function MapSheet(content: MapContent): ReactElement {
  const { sheets } = useCore();
  const { title, subtitle } = strings.nearby.map;
  return (
    <Sheet title={title} subtitle={subtitle} layout="canvas">
      <View style={styles.map}>
        <StopMap
          {...content}
          view="full"
          onTap={(stop) => {
            if (!stop) return;
            sheets.close();
            openStop(stop.code);
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, margin: space.side, marginTop: 0 },
});
