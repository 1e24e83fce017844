import { Asset } from 'expo-asset';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { getOwnFile } from '@/core/http';
import bundledTiles from '../../../../../assets/singapore.pmtiles';

export type MapLibre = typeof import('maplibre-gl');

export const BUNDLED_ARCHIVE = 'singapore';

/** metro.config.js puts it here, so that it stays out of the app's bundle. */
const LIBRARY_URL = '/maplibre/maplibre-gl.mjs';

let loading: Promise<MapLibre> | undefined;

async function load(): Promise<MapLibre> {
  const [library, archive] = await Promise.all([
    import(/* @metro-ignore */ LIBRARY_URL) as Promise<MapLibre>,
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

/** Loads the browser's map library and the bundled tiles, once. */
export const loadMapLibre = (): Promise<MapLibre> => (loading ??= load());
