import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  TransformRequestManager,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import bundledTiles from '../../../../../assets/singapore.pmtiles';
import { ZOOM_RANGE, type MapCanvasProps } from './map-canvas-props';
import { mapStyle, MARKER_LAYER, MARKERS_SOURCE } from './map-style';

// OpenStreetMap asks that apps name themselves. MapLibre's own header would
// also give away the phone's system version and processor.
TransformRequestManager.addHeader({
  id: 'user-agent',
  name: 'User-Agent',
  value: `${Constants.expoConfig?.slug}/${Constants.expoConfig?.version}`,
});

/** The map on a phone. */
export function MapCanvas({
  base,
  markers,
  center,
  zoom,
  isMovable,
  onTap,
  onFail,
}: MapCanvasProps): ReactElement | null {
  const map = useRef<MapRef>(null);
  const [archive, setArchive] = useState<string | null>(null);

  // MapLibre needs a real file: `pmtiles://asset://` crashes on Android.
  useEffect(() => {
    Asset.fromModule(bundledTiles)
      .downloadAsync()
      .then(({ localUri }) => setArchive(localUri), onFail);
  }, [onFail]);

  if (!archive) return null;
  return (
    <Map
      ref={map}
      mapStyle={mapStyle(base, archive)}
      // A surface view would ignore rounded corners and the sheet's slide.
      androidView="texture"
      attribution={false}
      logo={false}
      dragPan={isMovable}
      touchZoom={isMovable}
      doubleTapZoom={isMovable}
      doubleTapHoldZoom={isMovable}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) =>
        map.current
          ?.getZoom()
          .then((now) => onTap({ lng: lngLat[0], lat: lngLat[1], zoom: now }))
      }
    >
      <Camera center={[center.lng, center.lat]} zoom={zoom} {...ZOOM_RANGE} />
      <GeoJSONSource id={MARKERS_SOURCE} data={markers}>
        <Layer {...MARKER_LAYER} />
      </GeoJSONSource>
    </Map>
  );
}
