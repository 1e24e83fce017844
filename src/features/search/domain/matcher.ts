import { bestOf } from './best-of';
import { readingsOf } from './readings';
import { createSubstringScan } from './substring-scan';
import { createWordIndex, type WordMatches } from './word-index';
import { toWords } from './words';

export const MIN_NAME_QUERY_LENGTH = 2;

/** A whole word in a name scores about 100; see `word-index.ts`. */
const SCORES = {
  exactCode: 1000,
  codeWithoutZero: 900,
  codePrefix: 80,
  insideCode: 10,
  insideName: 20,
  optionalWord: 2,
  /** Taken off for each word of a name, so that the closest name wins. */
  nameWord: 1,
};

export interface Searchable {
  codes: string[];
  name: string;
  /** Words that also find it, but count for less, such as its road. */
  context: string;
}

export interface Match<T> {
  item: T;
  score: number;
}

/** Gives up to `limit` matches for a query with its spaces tidied, best first. */
export type Matcher<T> = (query: string, limit: number) => Match<T>[];

/** `optionalWords` are ones that people add and names leave out, such as "bus". */
export function createMatcher<T>(
  items: readonly T[],
  describe: (item: T) => Searchable,
  optionalWords: readonly string[],
): Matcher<T> {
  const described = items.map(describe);
  const contextWords = new Map<string, string[]>();
  const places = described.map(({ name, context }) => {
    const words = contextWords.get(context) ?? toWords(context);
    contextWords.set(context, words);
    return { name: toWords(name), context: words };
  });
  const index = createWordIndex(places);
  const codes = described.map(({ codes }) =>
    ` ${codes.join(' ')} `.toLowerCase(),
  );
  const scanCodes = createSubstringScan(codes);
  const scanNames = createSubstringScan(
    places.map(({ name }) => name.join(' ')),
  );
  const scanAsWritten = createSubstringScan(described.map(({ name }) => name));
  const namePenalties = places.map(
    ({ name }) => Math.min(name.length, 9) * SCORES.nameWord,
  );

  function requiredOf(words: string[]): string[] {
    const required = words.filter((word) => !optionalWords.includes(word));
    return required.length > 0 ? required : words;
  }

  function scoreCode(entry: number, code: string): number {
    const own = codes[entry] ?? '';
    if (own.includes(` ${code} `)) return SCORES.exactCode;
    if (own.includes(` 0${code} `)) return SCORES.codeWithoutZero;
    return own.includes(` ${code}`) ? SCORES.codePrefix : SCORES.insideCode;
  }

  return (query, limit) => {
    const words = toWords(query);
    const scores = new Float32Array(items.length);
    const found: number[] = [];
    function offer(entry: number, score: number): void {
      const best = scores[entry] ?? 0;
      if (best === 0) found.push(entry);
      if (score > best) scores[entry] = score;
    }
    const offerName = (entry: number, score: number): void =>
      offer(entry, score - (namePenalties[entry] ?? 0));

    // The plain rule: the query is part of a code or of a name.
    const wholeCodes = words.filter((word) => /^\d{5}$/.test(word));
    for (const code of new Set([requiredOf(words).join(''), ...wholeCodes])) {
      for (const entry of scanCodes(code)) offer(entry, scoreCode(entry, code));
    }
    const searchesNames = query.length >= MIN_NAME_QUERY_LENGTH;
    if (searchesNames) {
      const inside = words.length
        ? scanNames(words.join(' '))
        : scanAsWritten(query);
      for (const entry of inside) offerName(entry, SCORES.insideName);
    }
    const plainCount = found.length;

    // The kinder rule: each word starts a word of the name or its context.
    const matchesByWord = new Map<string, WordMatches>();
    const matchesOf = (word: string): WordMatches => {
      const matches = matchesByWord.get(word) ?? index.match(word);
      matchesByWord.set(word, matches);
      return matches;
    };
    for (const reading of searchesNames ? readingsOf(words, index) : []) {
      const required = [...new Set(requiredOf(reading))]
        .map(matchesOf)
        .sort((a, b) => a.entries.length - b.entries.length);
      const optional = reading
        .filter((word) => optionalWords.includes(word))
        .map(matchesOf);
      for (const entry of required[0]?.entries ?? []) {
        const score = scoreWords(entry, required, optional);
        if (score > 0) offerName(entry, score);
      }
    }

    // The plain rule's matches are never displaced while they all fit.
    const kept =
      plainCount > limit
        ? found
        : found
            .slice(0, plainCount)
            .concat(
              bestOf(found.slice(plainCount), scores, limit - plainCount),
            );
    return bestOf(kept, scores, limit).map((entry) => ({
      item: items[entry] as T,
      score: scores[entry] ?? 0,
    }));
  };
}

/** The mean weight of the required words, or 0 if one of them is missing. */
function scoreWords(
  entry: number,
  required: WordMatches[],
  optional: WordMatches[],
): number {
  let total = 0;
  for (const { weights } of required) {
    if (!weights[entry]) return 0;
    total += weights[entry];
  }
  let score = total / required.length;
  for (const { weights } of optional) {
    if (weights[entry]) score += SCORES.optionalWord;
  }
  return score;
}
