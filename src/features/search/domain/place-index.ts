import { eachInSteps, type Work } from '@/core/slices';
import { append } from './lists-by-key';
import { MOST_LENGTH_PENALTY, PREFIX_SHARES, WEIGHTS } from './scores';
import { createSubstringScan, type SubstringScan } from './substring-scan';
import { impliedBy, keyOf, termOf } from './terms';
import { buildVocabulary, type Vocabulary } from './vocabulary';
import { isLetters, toWords } from './words';

export interface Searchable {
  codes: string[];
  name: string;
  /** Words that also find it, but count for less, such as its road. */
  context: string;
}

export interface WordMatches {
  entries: number[];
  /** By entry: how well the word matches it, or 0. */
  weights: Uint8Array;
}

/** Look-ups over a list. An entry is an item's position in that list. */
export interface PlaceIndex {
  vocabulary: Vocabulary;
  /** Each code is in lower case, with a space on both sides. */
  scanCodes: SubstringScan;
  /** Each name is its words, with a space between them. */
  scanNames: SubstringScan;
  /** Entries by the `keyOf` their whole name, and of their whole context. */
  byName: ReadonlyMap<string, number[]>;
  byContext: ReadonlyMap<string, number[]>;
  lengthPenalties: Uint8Array;
  /** The entries that have this word, or one that starts with it. */
  match(word: string): WordMatches;
}

/** A posting packs an entry and a weight into one number, to save memory. */
const WEIGHT_BITS = 7;
const WEIGHT_MASK = 2 ** WEIGHT_BITS - 1;

function analyse(text: string) {
  const words = toWords(text);
  const terms = words.map(termOf);
  return { words, terms: terms.concat(impliedBy(terms)), key: keyOf(terms) };
}

/** `extraWords` join the vocabulary, though no item need have them. */
export function* buildPlaceIndex<T>(
  items: readonly T[],
  describe: (item: T) => Searchable,
  extraWords: readonly string[],
): Work<PlaceIndex> {
  const postings = new Map<string, number[]>();
  const byName = new Map<string, number[]>();
  const byContext = new Map<string, number[]>();
  const codes: string[] = [];
  const names: string[] = [];
  const lengthPenalties = new Uint8Array(items.length);
  // Many stops share a road, so each road is analysed once.
  const contexts = new Map<string, ReturnType<typeof analyse>>();

  yield* eachInSteps(items, (item, entry) => {
    const described = describe(item);
    const name = analyse(described.name);
    const context =
      contexts.get(described.context) ?? analyse(described.context);
    contexts.set(described.context, context);

    const post = (term: string, weight: number): void =>
      append(postings, term, (entry << WEIGHT_BITS) | weight);
    name.terms.forEach((term, at) =>
      post(term, at === 0 ? WEIGHTS.firstOfName : WEIGHTS.name),
    );
    context.terms.forEach((term) => post(term, WEIGHTS.context));
    append(byName, name.key, entry);
    append(byContext, context.key, entry);
    codes.push(` ${described.codes.join(' ')} `.toLowerCase());
    names.push(name.words.join(' '));
    lengthPenalties[entry] = Math.min(name.words.length, MOST_LENGTH_PENALTY);
  });
  const scanCodes = createSubstringScan(codes);
  yield;
  const scanNames = createSubstringScan(names);
  yield;
  const vocabulary = yield* buildVocabulary([
    ...postings.keys(),
    ...extraWords.map(termOf),
  ]);

  function match(word: string): WordMatches {
    const entries: number[] = [];
    const weights = new Uint8Array(items.length);
    const whole = vocabulary.termsSpelled(word);
    const prefixShare = PREFIX_SHARES[isLetters(word) ? 'letters' : 'digits'];
    for (const term of new Set(vocabulary.termsStarting(word))) {
      const share = whole.includes(term) ? 1 : prefixShare;
      for (const posting of postings.get(term) ?? []) {
        const entry = posting >> WEIGHT_BITS;
        const weight = (posting & WEIGHT_MASK) * share;
        const best = weights[entry] ?? 0;
        if (best === 0) entries.push(entry);
        if (weight > best) weights[entry] = weight;
      }
    }
    return { entries, weights };
  }

  return {
    vocabulary,
    scanCodes,
    scanNames,
    byName,
    byContext,
    lengthPenalties,
    match,
  };
}
