import { formsAt } from './words';

/** A place's words: its name's, and those around it such as its road's. */
export interface Indexed {
  name: string[];
  context: string[];
}

export interface WordMatches {
  entries: number[];
  /** By entry: how well the word matches it, or 0. */
  weights: Uint8Array;
}

export interface WordIndex {
  has(word: string): boolean;
  hasPrefix(prefix: string): boolean;
  /** The entries that have this word, or one that starts with it. */
  match(word: string): WordMatches;
}

/** What a whole word is worth, by where it stands. A prefix is worth less. */
const WEIGHTS = { firstOfName: 105, name: 100, context: 45 };
const PREFIX_SHARE = 0.6;

/** A posting packs an entry and a weight into one number, to save memory. */
const WEIGHT_BITS = 7;
const WEIGHT_MASK = 2 ** WEIGHT_BITS - 1;

export function createWordIndex(places: readonly Indexed[]): WordIndex {
  const postings = new Map<string, number[]>();

  function post(words: string[], entry: number, first: number, rest: number) {
    for (let at = 0; at < words.length; at++) {
      const posting = (entry << WEIGHT_BITS) | (at === 0 ? first : rest);
      for (const form of formsAt(words, at)) {
        const list = postings.get(form);
        if (list) list.push(posting);
        else postings.set(form, [posting]);
      }
    }
  }
  places.forEach(({ name, context }, entry) => {
    post(name, entry, WEIGHTS.firstOfName, WEIGHTS.name);
    post(context, entry, WEIGHTS.context, WEIGHTS.context);
  });

  // Grouped by first letter, a prefix is tried against few words.
  const byInitial = new Map<string, string[]>();
  for (const form of postings.keys()) {
    const group = byInitial.get(form.charAt(0));
    if (group) group.push(form);
    else byInitial.set(form.charAt(0), [form]);
  }
  const formsStarting = (prefix: string): string[] =>
    (byInitial.get(prefix.charAt(0)) ?? []).filter((form) =>
      form.startsWith(prefix),
    );

  return {
    has: (word) => postings.has(word),
    hasPrefix: (prefix) => formsStarting(prefix).length > 0,
    match(word) {
      const entries: number[] = [];
      const weights = new Uint8Array(places.length);
      for (const form of formsStarting(word)) {
        const share = form === word ? 1 : PREFIX_SHARE;
        for (const posting of postings.get(form) ?? []) {
          const entry = posting >> WEIGHT_BITS;
          const weight = (posting & WEIGHT_MASK) * share;
          const best = weights[entry] ?? 0;
          if (best === 0) entries.push(entry);
          if (weight > best) weights[entry] = weight;
        }
      }
      return { entries, weights };
    },
  };
}
