// The ways in which a query can match. Each offers scores to a scoreboard.
import type { PlaceIndex, WordMatches } from './place-index';
import type { Scoreboard } from './scoreboard';
import { OPTIONAL_WORD_BONUS, SCORES } from './scores';
import { keyOf, termOf } from './terms';

/** One way to read a query. */
export interface Reading {
  required: string[];
  /** Words that people add and names may leave out, such as "bus". */
  optional: string[];
}

/** The text is a code, or a part of one. No more than `most` are looked for. */
export function scoreCode(
  board: Scoreboard,
  { scanCodes }: PlaceIndex,
  code: string,
  most: number,
): void {
  const inside = scanCodes(code, most);
  if (inside.length === 0) return;
  board.reserve(scanCodes(` ${code} `, most), SCORES.exactCode);
  board.reserve(scanCodes(` 0${code} `, most), SCORES.codeWithoutZero);
  board.reserve(scanCodes(` ${code}`, most), SCORES.codePrefix);
  board.reserve(inside, SCORES.insideCode);
}

/** The words are the whole of a name, or the whole of a road's name. */
export function scoreWholeNames(
  board: Scoreboard,
  { byName, byContext }: PlaceIndex,
  words: string[],
): void {
  const key = keyOf(words.map(termOf));
  board.reserve(byName.get(key) ?? [], SCORES.wholeName);
  board.reserve(byContext.get(key) ?? [], SCORES.wholeContext);
}

/** In some reading, each word starts a word of the name or of its context. */
export function scoreWords(
  board: Scoreboard,
  index: PlaceIndex,
  readings: Reading[],
): void {
  const matchesByWord = new Map<string, WordMatches>();
  function matchesOf(word: string): WordMatches {
    const matches = matchesByWord.get(word) ?? index.match(word);
    matchesByWord.set(word, matches);
    return matches;
  }

  for (const reading of readings) {
    if (!reading.required.every(index.vocabulary.hasPrefix)) continue;
    const required = [...new Set(reading.required)]
      .map(matchesOf)
      .sort((a, b) => a.entries.length - b.entries.length);
    const optional = reading.optional.map(matchesOf);
    for (const entry of required[0]?.entries ?? []) {
      const weight = meanWeight(entry, required);
      if (weight === 0) continue;
      let score =
        SCORES.everyWord + weight - (index.lengthPenalties[entry] ?? 0);
      for (const { weights } of optional) {
        if (weights[entry]) score += OPTIONAL_WORD_BONUS;
      }
      board.offer(entry, score);
    }
  }
}

/** The mean weight of some words in an entry, or 0 if one of them is missing. */
function meanWeight(entry: number, words: WordMatches[]): number {
  let total = 0;
  for (const { weights } of words) {
    if (!weights[entry]) return 0;
    total += weights[entry];
  }
  return total / words.length;
}
