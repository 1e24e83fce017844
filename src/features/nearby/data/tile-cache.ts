import { OfflineManager } from '@maplibre/maplibre-react-native';

/** Forgets the tiles that were seen, which show where the user has been. */
export const clearTileCache = async (): Promise<void> =>
  OfflineManager.clearAmbientCache();
