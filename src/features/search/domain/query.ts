import { collapseSpaces } from '@/core/text';
import { toWords } from './words';

const MIN_NAME_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

export interface Query {
  /** As typed, with its spaces tidied. */
  text: string;
  words: string[];
}

export const isQueryTooLong = (text: string): boolean =>
  text.length > MAX_QUERY_LENGTH;

/** One letter or digit only searches codes. One Chinese character is a word. */
export const isTooShortForNames = (text: string): boolean =>
  text.length < MIN_NAME_QUERY_LENGTH && /^[ -~]*$/.test(text);

/** Gives `null` for text that is blank or too long, which finds nothing. */
export function readQuery(typed: string): Query | null {
  const text = collapseSpaces(typed);
  return text && !isQueryTooLong(text) ? { text, words: toWords(text) } : null;
}
