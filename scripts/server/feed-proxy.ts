import type { IncomingMessage, ServerResponse } from 'node:http';
import { FEED_TIMEOUT_MS } from '../../src/core/http';
import type { Settings } from '../../src/shell/settings';
import { FEED_PROXY_PATH } from '../settings';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

const FEED_PATHS = ['/BusStops', '/v3/BusArrival'];

/** Forwards the two feed paths to LTA with the key, as browsers cannot. */
export function feedProxy({ feed }: Pick<Settings, 'feed'>): Middleware {
  async function forward(pathAndQuery: string): Promise<[number, string]> {
    if (!feed?.key) return [503, ''];
    const reply = await fetch(feed.baseUrl + pathAndQuery, {
      headers: { AccountKey: feed.key },
      redirect: 'error',
      // Later than the app gives up, so that it sees a hang as a hang.
      signal: AbortSignal.timeout(FEED_TIMEOUT_MS + 1000),
    });
    const body = await reply.text();
    // LTA's error bodies can echo the key.
    return [reply.status, reply.ok ? body : ''];
  }

  return (request, response, next) => {
    const url = request.url ?? '';
    const [path] = url.split('?');
    if (!FEED_PATHS.some((feedPath) => path === FEED_PROXY_PATH + feedPath)) {
      return next();
    }
    void forward(url.slice(FEED_PROXY_PATH.length))
      .catch((): [number, string] => [502, ''])
      .then(([status, body]) => {
        response.writeHead(status, {
          'content-type': 'application/json',
          'cache-control': 'no-store',
        });
        response.end(body);
      });
  };
}
