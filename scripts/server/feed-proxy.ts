import type { IncomingMessage, ServerResponse } from 'node:http';
import { FEED_TIMEOUT_MS } from '../../src/core/http';
import type { Settings } from '../../src/shell/settings';
import { FEED_PROXY_PATH } from '../settings';

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

const FEED_PATHS = ['/BusStops', '/BusRoutes', '/v3/BusArrival'];

/** The app learns the feed's time from these. */
const CLOCK_HEADERS = ['date', 'age'];

/** Forwards the feed's paths to LTA with the key, as browsers cannot. */
export function feedProxy({ feed }: Pick<Settings, 'feed'>): Middleware {
  async function forward(pathAndQuery: string): Promise<Reply> {
    if (!feed?.key) return { status: 503 };
    const reply = await fetch(feed.baseUrl + pathAndQuery, {
      headers: { AccountKey: feed.key },
      redirect: 'error',
      // Later than the app gives up, so that it sees a hang as a hang.
      signal: AbortSignal.timeout(FEED_TIMEOUT_MS + 1000),
    });
    const body = await reply.text();
    return {
      status: reply.status,
      headers: Object.fromEntries(
        [...reply.headers].filter(([name]) => CLOCK_HEADERS.includes(name)),
      ),
      // LTA's error bodies can echo the key.
      body: reply.ok ? body : undefined,
    };
  }

  return (request, response, next) => {
    const url = request.url ?? '';
    const [path] = url.split('?');
    if (!FEED_PATHS.some((feedPath) => path === FEED_PROXY_PATH + feedPath)) {
      return next();
    }
    void forward(url.slice(FEED_PROXY_PATH.length))
      .catch((): Reply => ({ status: 502 }))
      .then(({ status, headers, body }) => {
        // This computer's time must not pass for the feed's.
        response.sendDate = false;
        response.writeHead(status, {
          ...headers,
          'content-type': 'application/json',
          'cache-control': 'no-store',
        });
        response.end(body);
      });
  };
}
