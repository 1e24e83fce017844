// The one style that the phones and the web both draw. It has no text layers:
// OpenStreetMap's tiles carry their own labels, and glyphs would need a host.
import type {
  CircleLayerSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { Coordinates } from '@/core/geo';
import type { Scheme } from '@/core/theme/palettes';

export const MARKERS_SOURCE = 'markers';

const BUNDLED_COLORS = {
  light: {
    water: '#AAD3DF',
    land: '#F2EFE9',
    park: '#CDEBB0',
    road: '#FFFFFF',
  },
  dark: { water: '#12262E', land: '#232624', park: '#22331F', road: '#454A47' },
};

/** Turns OpenStreetMap's light tiles dark, and keeps their hues. */
const DARK_RASTER = {
  'raster-brightness-min': 0.92,
  'raster-brightness-max': 0.06,
  'raster-hue-rotate': 180,
  'raster-saturation': -0.5,
};

export interface BaseMap {
  scheme: Scheme;
  /** Missing when the online map is off: then no tile is requested. */
  tilesUrl: string | undefined;
}

/** The bundled tiles, with OpenStreetMap's drawn over them when they load. */
export function mapStyle(
  { scheme, tilesUrl }: BaseMap,
  bundledArchive: string,
): StyleSpecification {
  const colors = BUNDLED_COLORS[scheme];
  const fill = (layer: 'land' | 'park' | 'water'): LayerSpecification => ({
    id: layer,
    type: 'fill',
    source: 'bundled',
    'source-layer': layer,
    paint: { 'fill-color': colors[layer] },
  });

  const style: StyleSpecification = {
    version: 8,
    sources: {
      bundled: { type: 'vector', url: `pmtiles://${bundledArchive}` },
    },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': colors.water },
      },
      fill('land'),
      fill('park'),
      fill('water'),
      {
        id: 'road',
        type: 'line',
        source: 'bundled',
        'source-layer': 'road',
        paint: {
          'line-color': colors.road,
          'line-width': ['case', ['get', 'major'], 3.5, 1.5],
        },
      },
    ],
  };
  if (tilesUrl) {
    style.sources.online = {
      type: 'raster',
      tiles: [tilesUrl],
      tileSize: 256,
      maxzoom: 19,
    };
    style.layers.push({
      id: 'online',
      type: 'raster',
      source: 'online',
      paint: scheme === 'dark' ? DARK_RASTER : {},
    });
  }
  return style;
}

/** The pins and the user's dot. */
export const MARKER_LAYER: CircleLayerSpecification = {
  id: 'markers',
  type: 'circle',
  source: MARKERS_SOURCE,
  paint: {
    'circle-color': ['case', ['get', 'isUser'], '#0772FF', '#C0281C'],
    'circle-radius': [
      'interpolate',
      ['linear'],
      ['zoom'],
      14,
      ['case', ['get', 'isUser'], 7, 4.5],
      16,
      8,
    ],
    'circle-stroke-color': '#FFFFFF',
    'circle-stroke-width': ['case', ['get', 'isUser'], 3, 1.5],
  },
};

export function markers(
  user: Coordinates,
  pins: readonly Coordinates[],
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [...pins, user].map((place) => ({
      type: 'Feature',
      properties: { isUser: place === user },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  };
}
