import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { BOUNDS, type Layers } from './layers';
import type { Tile } from './pmtiles-archive';

const MIN_ZOOM = 8;

const columnAt = (lng: number, z: number): number =>
  Math.floor(((lng + 180) / 360) * 2 ** z);

const rowAt = (lat: number, z: number): number =>
  Math.floor(
    ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z,
  );

/** Cuts the layers into vector tiles that cover Singapore. */
export function cutTiles(layers: Layers, maxZoom: number): Tile[] {
  const indexes = Object.entries(layers).map(
    ([name, features]) =>
      [
        name,
        new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom }),
      ] as const,
  );
  const [west, south, east, north] = BOUNDS;
  const tiles: Tile[] = [];

  for (let z = MIN_ZOOM; z <= maxZoom; z++) {
    for (let x = columnAt(west, z); x <= columnAt(east, z); x++) {
      for (let y = rowAt(north, z); y <= rowAt(south, z); y++) {
        const contents = indexes.flatMap(([name, index]) => {
          const tile = index.getTile(z, x, y);
          return tile?.features.length ? [[name, tile] as const] : [];
        });
        if (contents.length === 0) continue;
        const data = fromGeojsonVt(Object.fromEntries(contents), {
          version: 2,
          extent: 4096,
        });
        tiles.push({ z, x, y, data });
      }
    }
  }
  return tiles;
}
