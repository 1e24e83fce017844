const APOSTROPHES = /['`´‘’ʼ′＇]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^ -~]/;

/**
 * Lower-case runs of letters or of digits, so that case, accents, spacing and
 * punctuation make no difference: "St. Joseph’s Blk2" is st, josephs, blk, 2.
 */
export function toWords(text: string): string[] {
  const joined = text.replace(APOSTROPHES, '');
  // Android's `normalize` calls into Java, which is slow over every stop.
  const plain = NOT_ASCII.test(joined)
    ? joined.normalize('NFKD').replace(COMBINING_MARKS, '')
    : joined;
  return plain.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}

export const isLetters = (word: string): boolean => /^[a-z]+$/.test(word);

/** The words, with `count` of them from `at` on replaced by others. */
export const replaced = (
  words: readonly string[],
  at: number,
  count: number,
  others: readonly string[],
): string[] => [...words.slice(0, at), ...others, ...words.slice(at + count)];
