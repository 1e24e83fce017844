import sirv from 'sirv';
import type { Settings } from '../../src/shell/settings';
import { feedProxy } from './feed-proxy';
import { listen, type LoopbackServer } from './listen';

/** Serves a web build, with the feed proxy beside it. */
export function serveWebBuild(
  directory: string,
  settings: Pick<Settings, 'feed'>,
  port?: number,
): Promise<LoopbackServer> {
  const proxy = feedProxy(settings);
  const files = sirv(directory, {
    single: true,
    // Any unknown address is the app's to answer, dots and all.
    ignores: false,
    etag: true,
    dev: true,
  });
  return listen(
    (request, response) =>
      proxy(request, response, () => files(request, response)),
    port,
  );
}
