import { eachInSteps, type Work } from '@/core/slices';
import { append } from './lists-by-key';
import { spellingsOf } from './terms';

/** The words that find something in a list. */
export interface Vocabulary {
  has(word: string): boolean;
  hasPrefix(prefix: string): boolean;
  /** The terms that a word is a spelling of. */
  termsSpelled(word: string): readonly string[];
  /** The terms with a spelling that starts so. One may be listed twice. */
  termsStarting(prefix: string): readonly string[];
}

export function* buildVocabulary(terms: readonly string[]): Work<Vocabulary> {
  const byWord = new Map<string, string[]>();
  const byPrefix = new Map<string, string[]>();
  yield* eachInSteps(terms, (term) => {
    for (const word of spellingsOf(term)) {
      append(byWord, word, term);
      for (let end = 1; end <= word.length; end++) {
        append(byPrefix, word.slice(0, end), term);
      }
    }
  });
  return {
    has: (word) => byWord.has(word),
    hasPrefix: (prefix) => byPrefix.has(prefix),
    termsSpelled: (word) => byWord.get(word) ?? [],
    termsStarting: (prefix) => byPrefix.get(prefix) ?? [],
  };
}
