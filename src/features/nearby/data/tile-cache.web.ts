/** In a browser, tiles are in the browser's own cache, out of a page's reach. */
export const clearTileCache = async (): Promise<void> => {};
