import { Asset } from 'expo-asset';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { getOwnFile } from '@/core/http';
import bundledTiles from '../../../../../assets/singapore.pmtiles';

export type MapLibre = typeof import('maplibre-gl');

export const BUNDLED_ARCHIVE = 'singapore';

/** metro.config.js puts it here, so that it stays out of the app's bundle. */
const LIBRARY_URL = '/maplibre/maplibre-gl.mjs';

let loading: Promise<MapLibre> | undefined;
let attempt = 0;

async function load(): Promise<MapLibre> {
  // A browser remembers a failed import, so each attempt has its own address.
  const url = `${LIBRARY_URL}?v=${attempt++}`;
  const [library, archive] = await Promise.all([
    import(/* @metro-ignore */ url) as Promise<MapLibre>,
    getOwnFile(Asset.fromModule(bundledTiles).uri),
  ]);
  const protocol = new Protocol();
  protocol.add(
    new PMTiles(new FileSource(new File([archive], BUNDLED_ARCHIVE))),
  );
  library.addProtocol('pmtiles', protocol.tile);
  // Keeps the worker alive, so that a later map also opens offline.
  library.prewarm();
  return library;
}

/** Loads the browser's map library and the bundled tiles, until that succeeds. */
export const loadMapLibre = (): Promise<MapLibre> =>
  (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
