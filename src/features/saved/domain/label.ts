import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { collapseSpaces } from '@/core/text';

export const MAX_LABEL_LENGTH = 30;

/** Room for 30 of the longest emoji, and a stop to endless combining marks. */
const MAX_LABEL_CODE_UNITS = 600;

/** White space, controls and zero-width characters, which show as nothing. */
const INVISIBLE = /^[\s\p{Cc}\p{Cf}]*$/u;

export type ParsedLabel =
  | { isTooLong: true }
  /** `label` is `null` when blank, which restores the place's name. */
  | { isTooLong: false; label: string | null; length: number };

/** Reads a typed label. Length is in characters as a reader counts them. */
export function parseLabel(typed: string): ParsedLabel {
  const label = collapseSpaces(typed);
  if (label.length > MAX_LABEL_CODE_UNITS) return { isTooLong: true };
  if (INVISIBLE.test(label))
    return { isTooLong: false, label: null, length: 0 };
  const { length } = [...splitGraphemes(label)];
  return length > MAX_LABEL_LENGTH
    ? { isTooLong: true }
    : { isTooLong: false, label, length };
}
