import type { LoopbackServer } from '../server/listen';
import { serveWebBuild } from '../server/web-server';
import { FAKE_KEY, serveFakeFeed, type FakeFeed } from './fake-feed';

/** Serves a web build whose proxy leads to this feed. Closing it closes both. */
export async function serveBuildOnFeed(
  directory: string,
  feed: FakeFeed,
): Promise<LoopbackServer> {
  const lta = await serveFakeFeed(feed);
  const app = await serveWebBuild(directory, {
    feed: { baseUrl: lta.url, key: FAKE_KEY },
  });
  return {
    url: app.url,
    close() {
      app.close();
      lta.close();
    },
  };
}
