import type { Clock } from '@/core/clock';
import { FEED_TIMEOUT_MS, getJson } from '@/core/http';
import { success, type Result } from '@/core/result';
import { SECOND } from '@/core/time';

export interface FeedSettings {
  baseUrl: string;
  /** Missing in a browser, where the local proxy adds it. */
  key?: string;
}

/** Gets one of LTA's JSON documents by its path and query. Fails as `getJson` does. */
export type LtaClient = (path: string) => Promise<Result<unknown>>;

/** Every good reply also tells the clock the feed's time. */
export function createLtaClient(
  { baseUrl, key }: FeedSettings,
  clock: Pick<Clock, 'steady' | 'learn'>,
): LtaClient {
  return async (path) => {
    const sentAt = clock.steady();
    const reply = await getJson(baseUrl + path, key ? { AccountKey: key } : {});
    if (!reply.ok) return reply;

    const { body, serverTime } = reply.value;
    const took = clock.steady() - sentAt;
    // A reply that waited out the phone's sleep tells an old time.
    if (serverTime !== null && took <= FEED_TIMEOUT_MS) {
      clock.learn(serverTime, serverTime + SECOND + took);
    }
    return success(body);
  };
}
