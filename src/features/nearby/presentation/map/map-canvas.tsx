import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  TransformRequestManager,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { Coordinates } from '@/core/geo';
import bundledTiles from '../../../../../assets/singapore.pmtiles';
import { ZOOM_RANGE, type MapCanvasProps } from './map-canvas-props';
import {
  mapStyle,
  ONLINE_TILES,
  roadLines,
  TRACED_ROADS,
  tracedRoadsLayer,
} from './map-style';

// OpenStreetMap asks that apps name themselves. MapLibre's own header would
// also give away the phone's system version and processor.
TransformRequestManager.addHeader({
  id: 'user-agent',
  name: 'User-Agent',
  value: `${Constants.expoConfig?.slug}/${Constants.expoConfig?.version}`,
});

const toLngLat = ({ lng, lat }: Coordinates): LngLat => [lng, lat];
const fromLngLat = ([lng, lat]: LngLat): Coordinates => ({ lng, lat });

/** The map on a phone. */
export function MapCanvas({
  base,
  roads,
  camera,
  marks,
  gestures,
  onLoad,
  onFail,
}: MapCanvasProps): ReactElement | null {
  const [archive, setArchive] = useState<string | null>(null);
  const reportFailure = useEffectEvent(onFail);
  const isMovable = gestures !== undefined;

  // MapLibre needs a real file: `pmtiles://asset://` crashes on Android.
  useEffect(() => {
    Asset.fromModule(bundledTiles)
      .downloadAsync()
      .then(
        ({ localUri }) => setArchive(localUri),
        () => reportFailure(),
      );
  }, []);

  if (!archive) return null;
  return (
    <Map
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
      onDidFinishLoadingStyle={onLoad}
      onDidFailLoadingMap={onFail}
      // A marker's press bubbles up to here too.
      onPress={({ nativeEvent }) =>
        gestures?.onTap(fromLngLat(nativeEvent.lngLat))
      }
      onRegionDidChange={({
        nativeEvent: { center, zoom, userInteraction },
      }) => {
        if (userInteraction)
          gestures?.onMoved({ center: fromLngLat(center), zoom });
      }}
    >
      <Camera
        {...(camera && { center: toLngLat(camera.center), zoom: camera.zoom })}
        {...ZOOM_RANGE}
      />
      <GeoJSONSource id={TRACED_ROADS} data={roadLines(roads)}>
        <Layer
          {...tracedRoadsLayer(base)}
          beforeId={base.tilesUrl && ONLINE_TILES}
        />
      </GeoJSONSource>
      {marks?.map(({ key, at, offset, view }) => (
        <Marker key={key} lngLat={toLngLat(at)} offset={[offset.x, offset.y]}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}
