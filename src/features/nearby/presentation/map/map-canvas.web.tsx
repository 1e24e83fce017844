import type { Map, StyleSpecification } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  BUNDLED_ARCHIVE,
  loadMapLibre,
  type MapLibre,
} from './load-maplibre-gl';
import { ZOOM_RANGE, type MapCanvasProps } from './map-canvas-props';
import { mapStyle, MARKER_LAYER, MARKERS_SOURCE } from './map-style';

/** The map in a browser. */
export function MapCanvas({
  base,
  markers,
  center,
  zoom,
  isMovable,
  onTap,
  onFail,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const reportTap = useEffectEvent(onTap);

  const create = useEffectEvent((library: MapLibre, element: HTMLElement) => {
    const created = new library.Map({
      container: element,
      center,
      zoom,
      ...ZOOM_RANGE,
      interactive: isMovable,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    // Tiles that fail are expected: the bundled ones show through.
    created.on('error', () => {});
    created.on('click', ({ lngLat: { lat, lng } }) =>
      reportTap({ lat, lng, zoom: created.getZoom() }),
    );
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
      .catch(onFail);
    return () => {
      isMounted = false;
      created?.remove();
    };
  }, [onFail]);

  useEffect(() => {
    const style = mapStyle(base, BUNDLED_ARCHIVE);
    style.sources[MARKERS_SOURCE] = { type: 'geojson', data: markers };
    style.layers.push(MARKER_LAYER);
    map?.setStyle(style as StyleSpecification);
  }, [map, base, markers]);

  useEffect(() => void map?.setCenter(center), [map, center]);

  return (
    <div
      ref={container}
      data-testid="map-canvas"
      style={{
        position: 'absolute',
        inset: 0,
        touchAction: isMovable ? 'none' : undefined,
      }}
    />
  );
}
