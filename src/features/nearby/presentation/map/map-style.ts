// The one style that the phones and the web both draw. It has no text layers:
// glyphs would need a host, so the pins' numbers and names are views.
import type {
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { Scheme } from '@/core/theme/palettes';
import type { RoadSegment } from '@/features/bus/domain/route-guide';

/** Each names a source and its layer. */
export const ONLINE_TILES = 'online';
export const TRACED_ROADS = 'traced-roads';

export const BUNDLED_COLORS = {
  light: {
    water: '#AAD3DF',
    land: '#E3EADB',
    park: '#CDEBB0',
    road: '#FFFFFF',
  },
  dark: { water: '#12262E', land: '#1F2621', park: '#22331F', road: '#3A423C' },
};

/** Calms OpenStreetMap's colours, so that the pins stand out. */
const LIGHT_RASTER = { 'raster-saturation': -0.4 };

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
    style.sources[ONLINE_TILES] = {
      type: 'raster',
      tiles: [tilesUrl],
      tileSize: 256,
      maxzoom: 19,
    };
    style.layers.push({
      id: ONLINE_TILES,
      type: 'raster',
      source: ONLINE_TILES,
      paint: scheme === 'dark' ? DARK_RASTER : LIGHT_RASTER,
    });
  }
  return style;
}

/** Roads traced from stop to stop. They belong under the online tiles. */
export const tracedRoadsLayer = ({
  scheme,
}: BaseMap): LineLayerSpecification => ({
  id: TRACED_ROADS,
  type: 'line',
  source: TRACED_ROADS,
  layout: { 'line-cap': 'round' },
  paint: {
    'line-color': BUNDLED_COLORS[scheme].road,
    // Wide enough for a road's two sides to merge into one.
    'line-width': ['interpolate', ['exponential', 2], ['zoom'], 13, 4, 18, 64],
  },
});

export const roadLines = (
  roads: readonly RoadSegment[],
): FeatureCollection => ({
  type: 'FeatureCollection',
  features: roads.map((ends) => ({
    type: 'Feature',
    properties: {},
    geometry: {
      type: 'LineString',
      coordinates: ends.map(({ lng, lat }) => [lng, lat]),
    },
  })),
});
