import type { Vocabulary } from './vocabulary';
import { isLetters, replaced } from './words';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** On its own, a shorter word is one slip away from too many others. */
const SHORTEST_LONE_WORD = 4;
const SHORTEST_WORD_OF_PHRASE = 3;
const SHORTEST_HALF_TYPED_WORD = 5;

/** Bounds the work for a query in which every word is misspelt. */
const MOST_MENDINGS = 24;

/** The words that are one missing, extra, swapped or wrong letter away. */
function oneSlipFrom(word: string, known: Vocabulary): Set<string> {
  const near = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    // The slip cannot lie past the point at which the word stops making sense.
    if (at > 0 && !known.hasPrefix(before)) break;
    const after = word.slice(at + 1);
    near.add(before + after);
    near.add(before + after.charAt(0) + word.charAt(at) + after.slice(1));
    for (const letter of ALPHABET) {
      if (!known.hasPrefix(before + letter)) continue;
      near.add(before + letter + after);
      near.add(before + letter + word.slice(at));
    }
  }
  near.delete(word);
  return near;
}

/**
 * A short word is mended where its neighbours narrow it down, as in "ang mo
 * koi". Beside a number it may be part of a code, as in "bus nr2".
 */
function shortestAt(words: string[], at: number): number {
  const phrase = words.slice(Math.max(at - 1, 0), at + 2);
  return phrase.length > 1 && phrase.every(isLetters)
    ? SHORTEST_WORD_OF_PHRASE
    : SHORTEST_LONE_WORD;
}

/**
 * The queries that may have been meant, with one slip mended in a word.
 *
 * Every word that starts no known word is mended. If there is none, the slip
 * made another real word, so each is tried in turn. Codes are never mended.
 */
export function mendingsOf(
  words: string[],
  known: Vocabulary,
  isCode: (word: string) => boolean,
): string[][] {
  function mend(query: string[], at: number): string[][] {
    const word = query[at] ?? '';
    const shortest = shortestAt(query, at);
    if (word.length < shortest || !isLetters(word)) return [];
    const near = [...oneSlipFrom(word, known)];
    const whole = near.filter(
      (other) => other.length >= shortest && known.has(other),
    );
    const halfTyped = near.filter(
      (other) =>
        other.length >= SHORTEST_HALF_TYPED_WORD &&
        !known.has(other) &&
        known.hasPrefix(other),
    );
    return [...whole, ...(at === query.length - 1 ? halfTyped : [])]
      .filter((other) => !isCode(other))
      .map((other) => replaced(query, at, 1, [other]));
  }

  const positions = words.map((_, at) => at);
  const unknown = positions.filter((at) => !known.hasPrefix(words[at] ?? ''));
  if (unknown.length === 0) {
    return positions.flatMap((at) => mend(words, at)).slice(0, MOST_MENDINGS);
  }
  return unknown.reduce(
    (queries, at) =>
      queries.flatMap((query) => mend(query, at)).slice(0, MOST_MENDINGS),
    [words],
  );
}
