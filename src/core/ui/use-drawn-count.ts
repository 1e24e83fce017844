import { useEffect, useState } from 'react';
import { afterPaint } from '../after-paint';

const FIRST_ROWS = 5;

/**
 * How many of a list's rows to draw. The first few come at once, and the rest
 * in growing batches, with a paint between them.
 */
export function useDrawnCount(rowCount: number): number {
  const [count, setCount] = useState(FIRST_ROWS);
  useEffect(() => {
    if (count >= rowCount) return;
    // The second batch, 12 rows, fills a tall phone.
    return afterPaint(() => setCount(2 * count + 2));
  }, [count, rowCount]);
  return count;
}
