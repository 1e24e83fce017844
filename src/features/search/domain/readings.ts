import type { Vocabulary } from './vocabulary';
import { isLetters, replaced } from './words';

/** Shorter than this, a joined or split word would mostly match by accident. */
const SHORTEST_COMPOUND = 5;
const SHORTEST_PIECE = 2;

/** Cuts a run-together word into known ones: "toapayoh" is toa, payoh. */
function split(word: string, known: Vocabulary): string[] {
  if (word.length < SHORTEST_COMPOUND) return [word];
  // `cuts[n]` is a way to cut the first n letters into whole words.
  const cuts: (string[] | undefined)[] = [[]];
  for (let start = 0; start < word.length; start++) {
    const before = cuts[start];
    if (!before) continue;
    for (let end = start + SHORTEST_PIECE; end <= word.length; end++) {
      const piece = word.slice(start, end);
      // The last piece may be half typed, but is never the word itself.
      const fits =
        end < word.length
          ? known.has(piece)
          : start > 0 && known.hasPrefix(piece);
      if (fits) cuts[end] ??= [...before, piece];
    }
  }
  return cuts[word.length] ?? [word];
}

/** The ways to read a query whose spaces may be in the wrong places. */
export function readingsOf(words: string[], known: Vocabulary): string[][] {
  const readings = [words];

  for (let at = 1; at < words.length; at++) {
    const joined = words.slice(at - 1, at + 1).join('');
    const isKnown =
      joined.length < SHORTEST_COMPOUND
        ? known.has(joined)
        : known.hasPrefix(joined);
    if (isKnown && isLetters(joined)) {
      readings.push(replaced(words, at - 1, 2, [joined]));
    }
  }

  words.forEach((word, at) => {
    const pieces = isLetters(word) ? split(word, known) : [word];
    if (pieces.length > 1) readings.push(replaced(words, at, 1, pieces));
  });
  return readings;
}
