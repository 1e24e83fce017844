import { INITIALS, SYNONYMS } from './abbreviations';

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

const synonymsByWord = new Map(
  SYNONYMS.flatMap((group) => group.map((word) => [word, group] as const)),
);

const synonymsOf = (word: string): readonly string[] =>
  synonymsByWord.get(word) ?? [word];

const shortFormOf = (word: string): string => synonymsOf(word)[0] ?? word;

const phrases = INITIALS.map(([initials, phrase]) => ({
  initials,
  words: phrase.split(' ').map(shortFormOf),
}));
const phraseStarts = new Set(
  phrases.flatMap(({ initials, words }) => [initials, words[0]]),
);

/** Every word that should find the word at `index`: "Stn" gives "station" too. */
export function formsAt(words: string[], index: number): readonly string[] {
  const word = words[index] ?? '';
  const forms = synonymsOf(word);
  if (!phraseStarts.has(forms[0])) return forms;

  const isAhead = (part: string, offset: number): boolean =>
    part === shortFormOf(words[index + offset] ?? '');
  return forms.concat(
    phrases.flatMap((phrase) => {
      if (phrase.initials === word) return phrase.words.flatMap(synonymsOf);
      return phrase.words.every(isAhead) ? [phrase.initials] : [];
    }),
  );
}
