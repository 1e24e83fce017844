// A term is what a word means, however it is spelt. It is written as the
// word's short form, so "Road" and "Rd" are both the term `rd`.
import { ALSO_FOUND_BY, INITIALS, SYNONYMS } from './abbreviations';

const synonymsByWord = new Map(
  SYNONYMS.flatMap((group) => group.map((word) => [word, group] as const)),
);

export const termOf = (word: string): string =>
  synonymsByWord.get(word)?.[0] ?? word;

/** Every word that should find a term. */
export const spellingsOf = (term: string): string[] => [
  ...(synonymsByWord.get(term) ?? [term]),
  ...(ALSO_FOUND_BY.get(term) ?? []),
];

const phrases = INITIALS.map(([initials, phrase]) => ({
  initials,
  terms: phrase.split(' ').map(termOf),
}));
const phraseStarts = new Set(phrases.map(({ terms }) => terms[0]));
const allInitials = new Set(phrases.map(({ initials }) => initials));

/** The phrase that starts at a position, such as "ang mo kio". */
function phraseAt(terms: readonly string[], at: number) {
  if (!phraseStarts.has(terms[at])) return undefined;
  return phrases.find((phrase) =>
    phrase.terms.every((term, offset) => term === terms[at + offset]),
  );
}

/** What some terms also say: a phrase's initials, and the initials' phrase. */
export function impliedBy(terms: readonly string[]): string[] {
  const implied: string[] = [];
  terms.forEach((term, at) => {
    const phrase = phraseAt(terms, at);
    if (phrase) implied.push(phrase.initials);
    if (!allInitials.has(term)) return;
    for (const { initials, terms: spelledOut } of phrases) {
      if (initials === term) implied.push(...spelledOut);
    }
  });
  return implied;
}

/**
 * One text for every way to write a whole name: "Lor 1 Toa Payoh" and
 * "tpy lorong 1" have the same key.
 */
export function keyOf(terms: readonly string[]): string {
  const shortest: string[] = [];
  for (let at = 0; at < terms.length;) {
    const phrase = phraseAt(terms, at);
    shortest.push(phrase?.initials ?? terms[at] ?? '');
    at += phrase?.terms.length ?? 1;
  }
  return shortest.sort().join(' ');
}
