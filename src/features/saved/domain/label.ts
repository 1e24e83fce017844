import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { collapseSpaces } from '@/core/text';

export const MAX_LABEL_LENGTH = 30;

/** Room for 30 of the longest emoji, and a stop to endless combining marks. */
const MAX_LABEL_CODE_UNITS = 600;

/**
 * Text that draws nothing: white space, controls, lone marks, fillers such as
 * the Hangul one, and the blank Braille and music symbols.
 */
const BLANK =
  /^[\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]*$/u;

/** Controls, among them those that would reverse the words around a label. */
const CONTROLS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

export const isBlank = (label: string): boolean => BLANK.test(label);

export type ParsedLabel =
  | { isTooLong: true }
  /** `label` is `null` when blank, which restores the place's name. */
  | { isTooLong: false; label: string | null; length: number };

/** Reads a typed label. Length is in characters as a reader counts them. */
export function parseLabel(typed: string): ParsedLabel {
  const label = collapseSpaces(collapseSpaces(typed).replace(CONTROLS, ''));
  if (label.length > MAX_LABEL_CODE_UNITS) return { isTooLong: true };
  if (isBlank(label)) return { isTooLong: false, label: null, length: 0 };
  const { length } = [...splitGraphemes(label)];
  return length > MAX_LABEL_LENGTH
    ? { isTooLong: true }
    : { isTooLong: false, label, length };
}
