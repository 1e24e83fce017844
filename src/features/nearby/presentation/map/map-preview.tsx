import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsAfterFirstTimes } from '@/core/core-context';
import { strings } from '@/core/strings';
import { radius, useScheme } from '@/core/theme/theme';
import { numberNearest, placePins } from '../../domain/map/pins';
import { fitCamera } from '../../domain/map/viewport';
import { useContentWidth } from '../use-content-width';
import { MapButton } from './map-button';
import { MapFrame } from './map-frame';
import { BUNDLED_COLORS } from './map-style';
import { StillPins } from './still-pins';
import { useMapAttempts } from './use-map-attempts';
import { useMapContent, type Surroundings } from './use-map-content';

const HEIGHT = 180;

/** Keeps the pins clear of the button and the credit. */
const MARGINS = { top: 14, bottom: 24, sides: 56 };

/** As many as there are cards in view. More would crowd so small a map. */
const NUMBERED_PINS = 5;

interface MapPreviewProps {
  around: Surroundings;
  onExpand(): void;
}

/** The small map. A pin opens its board, and the rest opens the full map. */
export function MapPreview({
  around,
  onExpand,
}: MapPreviewProps): ReactElement {
  const backgroundColor = BUNDLED_COLORS[useScheme()].land;
  // A map is slow to start, so it waits for the times.
  const isDue = useIsAfterFirstTimes();
  return (
    <View testID="map-preview" style={[styles.preview, { backgroundColor }]}>
      <Pressable
        testID="map-surface"
        accessible={false}
        tabIndex={-1}
        onPress={onExpand}
        style={StyleSheet.absoluteFill}
      />
      {isDue && <SmallMap around={around} />}
      <MapButton
        glyph={Maximize}
        label={strings.nearby.map.open}
        onPress={onExpand}
      />
    </View>
  );
}

function SmallMap({ around }: { around: Surroundings }): ReactElement {
  const size = { width: useContentWidth(), height: HEIGHT };
  const attempts = useMapAttempts();
  const { pins, roads, places } = useMapContent(around);
  const camera = fitCamera(places, size, MARGINS);
  const placed = placePins(numberNearest(pins, NUMBERED_PINS), around.user, {
    ...camera,
    ...size,
  });
  return (
    <>
      <MapFrame attempts={attempts} roads={roads} camera={camera} />
      <StillPins {...placed} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: HEIGHT, overflow: 'hidden', borderRadius: radius.card },
});
