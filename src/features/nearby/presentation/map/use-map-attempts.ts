import { useEffect, useState } from 'react';
import { backOff, MINUTE, SECOND } from '@/core/time';

const FIRST_RETRY_MS = 2 * SECOND;

export interface MapAttempts {
  /** Rises with each retry, for use as the map's key. */
  count: number;
  /** Stays set through the retries, until one of them loads. */
  hasFailed: boolean;
  onLoad(): void;
  onFail(): void;
}

/** Tries a map that failed again, soon at first and then once a minute. */
export function useMapAttempts(): MapAttempts {
  const [count, setCount] = useState(0);
  const [lastFailed, setLastFailed] = useState<number | null>(null);

  useEffect(() => {
    if (lastFailed === null) return;
    const delay = backOff(lastFailed + 1, FIRST_RETRY_MS, MINUTE);
    const timer = setTimeout(() => setCount(lastFailed + 1), delay);
    return () => clearTimeout(timer);
  }, [lastFailed]);

  return {
    count,
    hasFailed: lastFailed !== null,
    onLoad: () => setLastFailed(null),
    onFail: () => setLastFailed(count),
  };
}
