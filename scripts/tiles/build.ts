// Builds the bundled map: `npm run tiles [-- extract.osm.pbf]`.
import { existsSync, writeFileSync } from 'node:fs';
import { readLand } from './coast';
import { cutTiles } from './cut-tiles';
import { readExtract } from './extract';
import { BOUNDS } from './layers';
import { pmtilesArchive } from './pmtiles-archive';

const OUTPUT = 'assets/singapore.pmtiles';

async function build(extract: string | undefined): Promise<void> {
  if (extract && !existsSync(extract)) {
    throw new Error(`There is no file at ${extract}.`);
  }
  const streets = extract ? await readExtract(extract) : {};
  if (extract && !streets.road?.length) {
    throw new Error(`${extract} has no streets in Singapore.`);
  }
  const layers = { land: readLand(), ...streets };
  const tiles = cutTiles(layers, extract ? 14 : 12);
  const archive = pmtilesArchive(tiles, BOUNDS, {
    name: 'Singapore',
    attribution: '© OpenStreetMap contributors, ODbL',
    vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })),
  });
  writeFileSync(OUTPUT, archive);
  console.log(
    `${OUTPUT}: ${tiles.length} tiles, ${Math.round(archive.length / 1024)} KB`,
  );
}

build(process.argv[2]).catch((error: Error) => {
  console.error(`The tiles were not built. ${error.message}`);
  process.exitCode = 1;
});
