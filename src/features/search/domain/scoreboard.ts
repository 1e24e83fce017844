import { append } from './lists-by-key';

/** The best score that each entry of a list has earned for one query. */
export interface Scoreboard {
  offer(entry: number, score: number): void;
  /** Offers a score to entries that the limit must keep, if they all fit. */
  reserve(entries: readonly number[], score: number): void;
  scoreOf(entry: number): number;
  /** Up to `limit` entries, best first. Ties stay in the order found. */
  best(limit: number): number[];
}

export function createScoreboard(size: number): Scoreboard {
  const scores = new Uint16Array(size);
  const found: number[] = [];
  const reserved = new Set<number>();

  function offer(entry: number, score: number): void {
    const best = scores[entry] ?? 0;
    if (best === 0) found.push(entry);
    if (score > best) scores[entry] = score;
  }

  /** Thousands of entries share a few scores, so only the scores are sorted. */
  function ranked(): number[] {
    const byScore = new Map<number, number[]>();
    for (const entry of found) append(byScore, scores[entry] ?? 0, entry);
    const ties = [...byScore].sort(([a], [b]) => b - a).map(([, tie]) => tie);
    return ([] as number[]).concat(...ties);
  }

  return {
    offer,
    reserve(entries, score) {
      for (const entry of entries) {
        offer(entry, score);
        reserved.add(entry);
      }
    },
    scoreOf: (entry) => scores[entry] ?? 0,
    best(limit) {
      if (found.length <= limit || reserved.size > limit) {
        return ranked().slice(0, limit);
      }
      let spare = limit - reserved.size;
      return ranked().filter((entry) => reserved.has(entry) || spare-- > 0);
    },
  };
}
