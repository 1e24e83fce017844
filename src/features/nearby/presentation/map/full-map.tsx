import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Coordinates } from '@/core/geo';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { TOUCH_TARGET, useScheme, useTextScale } from '@/core/theme/theme';
import { pinAt, placeNames, type PlacedName } from '../../domain/map/names';
import { placePins, type Disc, type PlacedPin } from '../../domain/map/pins';
import {
  fitCamera,
  project,
  unproject,
  type Camera,
  type Point,
  type Size,
  type Viewport,
} from '../../domain/map/viewport';
import { MapButton } from './map-button';
import type { MapMark } from './map-canvas-props';
import { MapFrame } from './map-frame';
import { BUNDLED_COLORS } from './map-style';
import { MAX_NAME_SCALE, NameMark, PinMark, UserMark } from './marks';
import { StillPins } from './still-pins';
import { useMapAttempts } from './use-map-attempts';
import { useMapContent, type Surroundings } from './use-map-content';

const MARGINS = { top: 44, bottom: 44, sides: 28 };

interface Layout {
  dot: Disc;
  pins: PlacedPin[];
  names: PlacedName[];
}

/** A name is tied to its pin's place, so that the two zoom together. */
function marksOf({ dot, pins, names }: Layout, viewport: Viewport): MapMark[] {
  const tie = (anchor: Point, middle = anchor) => ({
    at: unproject(anchor, viewport),
    offset: { x: middle.x - anchor.x, y: middle.y - anchor.y },
  });
  return [
    { key: 'user', ...tie(dot), view: <UserMark /> },
    ...pins.map((pin) => ({
      key: pin.stop.code,
      ...tie(pin),
      view: <PinMark pin={pin} />,
    })),
    ...names.map((name) => ({
      key: `name of ${name.pin.stop.code}`,
      ...tie(name.pin, name),
      view: <NameMark name={name} />,
    })),
  ];
}

/**
 * The map that pans and zooms, with its stops named. It keeps every pin in
 * view as the user walks, until the user moves it.
 */
export function FullMap({ around }: { around: Surroundings }): ReactElement {
  const backgroundColor = BUNDLED_COLORS[useScheme()].land;
  const textScale = Math.min(useTextScale(), MAX_NAME_SCALE);
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(window);
  const [usersCamera, setUsersCamera] = useState<Camera | null>(null);
  const attempts = useMapAttempts();
  const { pins, roads, places } = useMapContent(around);

  const fitted = fitCamera(places, size, MARGINS);
  const viewport = {
    ...(usersCamera ?? fitted),
    width: size.width,
    height: size.height,
  };
  const placed = placePins(pins, around.user, viewport);
  const layout = { ...placed, names: placeNames(placed, viewport, textScale) };

  function onTap(place: Coordinates): void {
    const pin = pinAt(project(place, viewport), layout, TOUCH_TARGET / 2);
    if (pin) openStop(pin.stop.code);
  }

  return (
    <View
      testID="map-full"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor }]}
    >
      <MapFrame
        attempts={attempts}
        roads={roads}
        camera={usersCamera ? undefined : fitted}
        marks={attempts.hasFailed ? undefined : marksOf(layout, viewport)}
        gestures={{ onTap, onMoved: setUsersCamera }}
      />
      {attempts.hasFailed && <StillPins {...placed} />}
      {usersCamera && (
        <MapButton
          glyph={LocateFixed}
          label={strings.nearby.map.showAll}
          onPress={() => setUsersCamera(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
