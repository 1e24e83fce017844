/** The `count` highest-scoring entries, best first, with ties in entry order. */
export function bestOf(
  entries: readonly number[],
  scores: Float32Array,
  count: number,
): number[] {
  const beats = (a: number, b: number): boolean =>
    scores[a] === scores[b] ? a < b : (scores[a] ?? 0) > (scores[b] ?? 0);

  // Thousands can match and 50 are shown, so the rest are never sorted.
  const best: number[] = [];
  for (const entry of entries) {
    let at = best.length;
    while (at > 0 && beats(entry, best[at - 1] ?? 0)) at--;
    if (at === count) continue;
    best.splice(at, 0, entry);
    if (best.length > count) best.pop();
  }
  return best;
}
