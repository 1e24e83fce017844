import type { Map, StyleSpecification } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useIsOnline } from '@/core/core-context';
import { BrowserMarks } from './browser-marks';
import {
  BUNDLED_ARCHIVE,
  loadMapLibre,
  type MapLibre,
} from './load-maplibre-gl';
import { ZOOM_RANGE, type MapCanvasProps } from './map-canvas-props';
import {
  mapStyle,
  ONLINE_TILES,
  roadLines,
  TRACED_ROADS,
  tracedRoadsLayer,
} from './map-style';

/** The map in a browser. */
export function MapCanvas({
  base,
  roads,
  camera,
  marks,
  gestures,
  onLoad,
  onFail,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const isOnline = useIsOnline();
  const currentGestures = useEffectEvent(() => gestures);
  const reportFailure = useEffectEvent(onFail);

  const create = useEffectEvent((library: MapLibre, element: HTMLElement) => {
    const created = new library.Map({
      container: element,
      ...camera,
      ...ZOOM_RANGE,
      interactive: gestures !== undefined,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // Tiles that fail are expected: the bundled ones show through.
    created.on('error', () => {});
    created.on('click', ({ lngLat }) => currentGestures()?.onTap(lngLat));
    created.on('moveend', ({ originalEvent }) => {
      if (!originalEvent) return;
      const [center, zoom] = [created.getCenter(), created.getZoom()];
      currentGestures()?.onMoved({ center, zoom });
    });
    onLoad();
    return created;
  });

  useEffect(() => {
    const element = container.current;
    let created: Map | undefined;
    let isMounted = true;
    loadMapLibre()
      .then((library) => {
        if (isMounted && element) setMap((created = create(library, element)));
      })
      .catch(() => reportFailure());
    return () => {
      isMounted = false;
      created?.remove();
    };
  }, []);

  useEffect(() => {
    const style = mapStyle(base, BUNDLED_ARCHIVE);
    const online = style.layers.findIndex(({ id }) => id === ONLINE_TILES);
    style.sources[TRACED_ROADS] = { type: 'geojson', data: roadLines(roads) };
    style.layers.splice(
      online < 0 ? style.layers.length : online,
      0,
      tracedRoadsLayer(base),
    );
    map?.setStyle(style as StyleSpecification);
  }, [map, base, roads]);

  // Unlike a phone's map, this one does not ask again for tiles that failed.
  useEffect(() => {
    if (isOnline && map?.getSource(ONLINE_TILES))
      map.refreshTiles(ONLINE_TILES);
  }, [map, isOnline]);

  useEffect(() => {
    if (camera) map?.jumpTo(camera);
  }, [map, camera]);

  return (
    <div
      ref={container}
      data-testid="map-canvas"
      style={{ position: 'absolute', inset: 0, touchAction: 'none' }}
    >
      {map && marks && <BrowserMarks map={map} marks={marks} />}
    </div>
  );
}
