import { createFakeFeed } from '../../scripts/fake-feed/fake-feed';

/** What answers the app's `fetch`, and every call that it got. */
export let feed = createFakeFeed();
export let calls: { url: string; init: RequestInit }[] = [];

beforeEach(() => {
  feed = createFakeFeed();
  calls = [];
  globalThis.fetch = async (url, init) => {
    calls.push({ url, init });
    const answer = feed.answer(new URL(url), init.headers.AccountKey);
    if (feed.delayMs) await new Promise((go) => setTimeout(go, feed.delayMs));
    if (typeof answer === 'string') return new Promise(() => {});
    const [status, body] = answer;
    const headers = feed.headers();
    return {
      status,
      ok: status === 200,
      headers: { get: (name) => headers[name] ?? null },
      text: async () => body,
    };
  };
});
