// Every request but the map's tiles goes through here. Lint keeps it so, which
// makes the privacy promise easy to check.
import { failure, success, type Result } from './result';
import { SECOND } from './time';

export const FEED_TIMEOUT_MS = 8000;

/** Parsing more would freeze the screen. LTA's longest page is about 120,000. */
const MAX_BODY_LENGTH = 8_000_000;

export interface JsonReply {
  body: unknown;
  /** The server's clock as it answered, cut to the second, if it told it. */
  serverTime: number | null;
}

/** `Date` is when a reply was made, and `Age` how long a cache has held it. */
function serverTimeOf(headers: Headers): number | null {
  const header = headers.get('date');
  const date = new Date(header ?? NaN);
  // `Date` would also read a year into junk such as "0".
  if (!date.getTime() || date.toUTCString() !== header) return null;
  const age = /^\d{1,9}$/.exec(headers.get('age') ?? '')?.[0] ?? 0;
  return date.getTime() + Number(age) * SECOND;
}

async function readJson(response: Response): Promise<Result<JsonReply>> {
  const text = await response.text();
  if (text.length > MAX_BODY_LENGTH) return failure('too-large');
  const serverTime = serverTimeOf(response.headers);
  try {
    return success({ body: JSON.parse(text), serverTime });
  } catch {
    return failure('unreadable');
  }
}

/**
 * Gets a JSON document, with no cookies, cache or redirects.
 *
 * Fails with `timeout` (the body counts too), `network`, `rejected`, `server`,
 * `too-large` or `unreadable`. An error's body is never read: LTA's can echo
 * the key.
 */
export async function getJson(
  url: string,
  headers: Record<string, string>,
): Promise<Result<JsonReply>> {
  const controller = new AbortController();

  async function request(): Promise<Result<JsonReply>> {
    const response = await fetch(url, {
      // The phones' fetch has no `cache` option; their HTTP stacks read this.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      credentials: 'omit',
      redirect: 'error',
      signal: controller.signal,
    });
    if (response.ok) return readJson(response);
    controller.abort();
    const isRefusal = response.status === 401 || response.status === 403;
    return failure(isRefusal ? 'rejected' : 'server');
  }

  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      resolve(failure('timeout'));
      controller.abort();
    }, FEED_TIMEOUT_MS);
    void request()
      .then(resolve, () => resolve(failure('network')))
      .finally(() => clearTimeout(timer));
  });
}

/** Loads one of the web build's own files. */
export async function getOwnFile(path: string): Promise<Blob> {
  const response = await fetch(path, { mode: 'same-origin' });
  return response.blob();
}
