// The app's only network calls. Lint keeps them here, so that the privacy
// promise can be checked by reading one file.
import { failure, success, type Result } from './result';

export const FEED_TIMEOUT_MS = 8000;

/**
 * Gets a JSON document, with no cookies, cache or redirects.
 *
 * Fails with `timeout` (the body counts too), `network`, `rejected`, `server`
 * or `unreadable`. An error's body is never read: LTA's can echo the key.
 */
export async function getJson(
  url: string,
  headers: Record<string, string>,
): Promise<Result<unknown>> {
  const controller = new AbortController();

  async function request(): Promise<Result<unknown>> {
    const response = await fetch(url, {
      // The phones' fetch has no `cache` option; their HTTP stacks read this.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      credentials: 'omit',
      redirect: 'error',
      signal: controller.signal,
    });
    if (response.ok) {
      return response.json().then(success, () => failure('unreadable'));
    }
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
