import { SECOND } from '@/core/time';

const FIRST_RETRY_MS = SECOND;
const SLOWEST_RETRY_MS = 30 * SECOND;

/**
 * Makes a function that writes now, and again until a write works.
 *
 * `write` must store the latest state, so that a retry never stores an old one.
 */
export function persistentWriter(
  write: () => Promise<boolean>,
  onResult: (isStored: boolean) => void,
  signal: AbortSignal,
): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  async function attempt(): Promise<void> {
    const isStored = await write();
    clearTimeout(retry);
    if (signal.aborted) return;
    onResult(isStored);
    if (!isStored) retry = setTimeout(attempt, retryMs);
    retryMs = isStored
      ? FIRST_RETRY_MS
      : Math.min(retryMs * 2, SLOWEST_RETRY_MS);
  }

  signal.addEventListener('abort', () => clearTimeout(retry));
  return () => void attempt();
}
