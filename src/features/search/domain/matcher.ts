import type { Work } from '@/core/slices';
import { buildPlaceIndex, type Searchable } from './place-index';
import { isTooShortForNames, type Query } from './query';
import { readingsOf } from './readings';
import { scoreCode, scoreWholeNames, scoreWords, type Reading } from './rules';
import { createScoreboard, type Scoreboard } from './scoreboard';
import { SCORES } from './scores';
import { mendingsOf } from './typos';

export interface Match<T> {
  item: T;
  score: number;
}

/** Both methods give up to `limit` matches, best first. */
export interface Matcher<T> {
  find(query: Query, limit: number): Match<T>[];
  /** The matches for the query with a typo mended. */
  guess(query: Query, limit: number): Match<T>[];
}

export interface MatcherOptions<T> {
  describe(item: T): Searchable;
  /** Words that people add and names leave out, such as "bus". */
  optionalWords: readonly string[];
  /** The code that some text spells, if it has the shape of a whole one. */
  readCode?(text: string): string | null;
}

/** Indexes a list, so that it can be searched. */
export function* buildMatcher<T>(
  items: readonly T[],
  { describe, optionalWords, readCode }: MatcherOptions<T>,
): Work<Matcher<T>> {
  const index = yield* buildPlaceIndex(items, describe, optionalWords);
  const withCode = (code: string, limit: number): number[] =>
    index.scanCodes(` ${code.toLowerCase()} `, limit);

  function toReading(words: string[]): Reading {
    const required = words.filter((word) => !optionalWords.includes(word));
    const optional = words.filter((word) => optionalWords.includes(word));
    return required.length > 0
      ? { required, optional }
      : { required: optional, optional: [] };
  }

  function scoreReadings(board: Scoreboard, wordLists: string[][]): void {
    const readings = wordLists.map(toReading);
    for (const words of [...wordLists, ...readings.map((r) => r.required)]) {
      scoreWholeNames(board, index, words);
    }
    scoreWords(board, index, readings);
  }

  /** Text with no letters or digits, such as "/" or Chinese, is not indexed. */
  function containing(text: string): number[] {
    const needle = text.toLowerCase();
    return items.flatMap((item, entry) =>
      describe(item).name.toLowerCase().includes(needle) ? [entry] : [],
    );
  }

  const matchesOn = (board: Scoreboard, limit: number): Match<T>[] =>
    board.best(limit).map((entry) => ({
      item: items[entry] as T,
      score: board.scoreOf(entry),
    }));

  return {
    find({ text, words }, limit) {
      const board = createScoreboard(items.length);
      // One more than the limit is enough to know that they do not all fit.
      const most = limit + 1;
      const joined = toReading(words).required.join('');
      for (const part of [joined, ...text.split(/[ /,()]/)]) {
        const code = readCode?.(part);
        if (code) board.reserve(withCode(code, most), SCORES.exactCode);
      }
      scoreCode(board, index, joined, most);
      if (isTooShortForNames(text)) return matchesOn(board, limit);

      if (words.length === 0) {
        board.reserve(containing(text), SCORES.insideName);
      } else {
        scoreReadings(board, readingsOf(words, index.vocabulary));
        const inside = index.scanNames(words.join(' '), most);
        board.reserve(inside, SCORES.insideName);
      }
      return matchesOn(board, limit);
    },
    guess({ words }, limit) {
      const board = createScoreboard(items.length);
      const isCode = (word: string): boolean => withCode(word, 1).length > 0;
      if (words.length > 0) {
        scoreReadings(board, mendingsOf(words, index.vocabulary, isCode));
      }
      return matchesOn(board, limit);
    },
  };
}
