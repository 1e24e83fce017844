import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { StopMap, type MapContent } from './stop-map';

/** The map at full height, free to pan and zoom. */
export function MapSheet({
  control,
  ...content
}: MapContent & { control: SheetControl }): ReactElement {
  const { title, subtitle } = strings.nearby.map;
  return (
    <Sheet
      control={control}
      waitsForReturn
      title={title}
      subtitle={subtitle}
      layout="canvas"
    >
      <View style={styles.map}>
        <StopMap
          {...content}
          view="full"
          onTap={(stop) => {
            if (!stop) return;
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
