import type { Feature, Position } from 'geojson';
import { createOSMStream } from 'osm-pbf-parser-node';
import { isInBounds, type Layers } from './layers';

type Tags = Record<string, string | undefined>;

type Element =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | {
      type: 'relation';
      members: { type: string; ref: number; role: string }[];
      tags?: Tags;
    }
  | { type?: undefined };

const MAJOR_ROAD = /^(motorway|trunk|primary|secondary)/;
const MINOR_ROAD = /^(tertiary|residential|unclassified|living_street)/;
const GREEN = /^(park|garden|nature_reserve|golf_course|forest|wood|grass)$/;

function areaLayerOf(tags: Tags = {}): 'water' | 'park' | null {
  if (tags.natural === 'water' || tags.landuse === 'reservoir') return 'water';
  const uses = [tags.leisure, tags.landuse, tags.natural];
  return uses.some((use) => GREEN.test(use ?? '')) ? 'park' : null;
}

/** Joins ways end to end, and gives the rings that close. */
function ringsOf(ways: Position[][]): Position[][] {
  const loose = [...ways];
  const rings: Position[][] = [];
  for (let ring = loose.pop(); ring;) {
    const end = ring.at(-1);
    const next = loose.findIndex((way) => way[0] === end || way.at(-1) === end);
    if (ring[0] === end || next === -1) {
      if (ring[0] === end && ring.length > 3) rings.push(ring);
      ring = loose.pop();
    } else {
      const [way = []] = loose.splice(next, 1);
      ring = [...ring, ...(way[0] === end ? way : [...way].reverse()).slice(1)];
    }
  }
  return rings;
}

/** Singapore's streets, water and parks from an `.osm.pbf` extract. */
export async function readExtract(path: string): Promise<Layers> {
  const layers = {
    water: [] as Feature[],
    park: [] as Feature[],
    road: [] as Feature[],
  };
  const nodes = new Map<number, Position>();
  const ways = new Map<number, Position[]>();

  function addAreas(tags: Tags | undefined, outlines: Position[][]): void {
    const layer = areaLayerOf(tags);
    if (!layer) return;
    for (const ring of ringsOf(outlines)) {
      const geometry = { type: 'Polygon' as const, coordinates: [ring] };
      layers[layer].push({ type: 'Feature', properties: {}, geometry });
    }
  }

  // An extract lists nodes, then ways, then relations.
  const elements = createOSMStream(path, {
    withTags: { node: false, way: true, relation: true },
  }) as AsyncIterable<Element>;
  for await (const element of elements) {
    if (element.type === 'node') {
      const position = [element.lon, element.lat];
      if (isInBounds(position)) nodes.set(element.id, position);
    } else if (element.type === 'way') {
      const line = element.refs
        .map((id) => nodes.get(id))
        .filter((node) => node !== undefined);
      if (line.length < 2) continue;
      ways.set(element.id, line);
      addAreas(element.tags, [line]);
      const highway = element.tags?.highway ?? '';
      if (MAJOR_ROAD.test(highway) || MINOR_ROAD.test(highway)) {
        layers.road.push({
          type: 'Feature',
          properties: { major: MAJOR_ROAD.test(highway) },
          geometry: { type: 'LineString', coordinates: line },
        });
      }
    } else if (element.type === 'relation') {
      // Inner rings are left out: an islet in a reservoir is no loss here.
      const outlines = element.members
        .filter(({ type, role }) => type === 'way' && role === 'outer')
        .map(({ ref }) => ways.get(ref))
        .filter((way) => way !== undefined);
      addAreas(element.tags, outlines);
    }
  }
  return layers;
}
