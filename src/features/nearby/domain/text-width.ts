/** Widths of Inter's letters, as shares of the font size. */
const NARROW = { letters: " .,'·/()-fijlrtI1", width: 0.32 };
const WIDE = { letters: 'mwMW@', width: 0.9 };
const CAPITAL_WIDTH = 0.68;
const LETTER_WIDTH = 0.6;
/** Chinese characters and emoji, which a user's label may hold. */
const SQUARE = { from: '\u2E80', width: 1.1 };

function widthOf(letter: string): number {
  if (NARROW.letters.includes(letter)) return NARROW.width;
  if (WIDE.letters.includes(letter)) return WIDE.width;
  if (letter >= SQUARE.from) return SQUARE.width;
  return letter >= 'A' && letter <= 'Z' ? CAPITAL_WIDTH : LETTER_WIDTH;
}

/** Roughly how wide a line of text will be, known before it is drawn. */
export const textWidth = (text: string, fontSize: number): number =>
  [...text].reduce((sum, letter) => sum + widthOf(letter), 0) * fontSize;
