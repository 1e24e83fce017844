import { useEffect, useState } from 'react';
import { useBus } from '@/features/bus/presentation/bus-context';

const AFTER_TIMES_MS = 150;
const AT_LATEST_MS = 800;

/** Holds the map back until the first times are drawn, as it is slow to start. */
export function useIsMapDue(): boolean {
  const { store } = useBus().arrivals;
  const [isDue, setDue] = useState(false);

  useEffect(() => {
    if (isDue) return;
    const start = (): void => setDue(true);
    const hasTimes = store.getState().size > 0;
    let timer = setTimeout(start, hasTimes ? AFTER_TIMES_MS : AT_LATEST_MS);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(start, AFTER_TIMES_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isDue, store]);

  return isDue;
}
