import type { Clock } from '@/core/clock';
import { MINUTE } from '@/core/time';

/** Drops the calls made within 60 s of the last one that ran. */
export function oncePerMinute(
  clock: Clock,
  task: () => Promise<void>,
): () => Promise<void> {
  let ranAt = -Infinity;
  return async () => {
    if (clock.steady() - ranAt < MINUTE) return;
    ranAt = clock.steady();
    await task();
  };
}
