import { ageOf, MINUTE } from '@/core/time';

/** Drops the calls made within 60 s of the last one that ran. */
export function oncePerMinute(task: () => Promise<void>): () => Promise<void> {
  let ranAt = -Infinity;
  return async () => {
    if (ageOf(ranAt, Date.now()) < MINUTE) return;
    ranAt = Date.now();
    await task();
  };
}
