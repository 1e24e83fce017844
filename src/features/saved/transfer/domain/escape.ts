// Mail and chat apps wrap lines, curl quotes, turn punctuation into formatting
// and slip in invisible marks. A value is written so that none of it matters.

/** White space, controls, and the marks that apps add to break or steer lines. */
const LAYOUT = String.raw`\s\0-\x1F\x7F-\x9F\xAD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069`;

/** ASCII punctuation, curly quotes, and the sign of a lost character. */
const PUNCTUATION = String.raw`!-/:-@\[-\x60{-~\u2018-\u201F\uFFFD`;

const FRAGILE = new RegExp(`[${LAYOUT}${PUNCTUATION}]`, 'g');

/** Layout, the `>` of a quoted reply, and any quotes put around the text. */
const ADDED_IN_TRANSIT = new RegExp(`[${LAYOUT}>"'\u2018-\u201F]`, 'g');

/** A pattern for one escaped value. */
export const ESCAPED = `(?:[^${PUNCTUATION}]|[+%])+`;

function escapeCharacter(character: string): string {
  if (character === ' ') return '+';
  const encoded = encodeURIComponent(character);
  // That leaves a few marks, such as ' and *, as they are.
  return encoded === character
    ? `%${character.charCodeAt(0).toString(16).toUpperCase()}`
    : encoded;
}

/** Escapes as in a URL, but leaves every script and emoji readable. */
export const escapeValue = (value: string): string =>
  value.replace(FRAGILE, escapeCharacter);

/** Gives `null` if an escape is broken. */
export function unescapeValue(escaped: string): string | null {
  try {
    return decodeURIComponent(escaped.replace(/\+/g, ' '));
  } catch {
    return null;
  }
}

/** Removes all that sending can add. An escaped value holds none of it. */
export const withoutLayout = (text: string): string =>
  text.replace(ADDED_IN_TRANSIT, '');
