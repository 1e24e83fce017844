const LONG_WORD = /[a-z]{6,}/gi;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/**
 * A name with one letter missing, doubled, swapped or wrong, in a word of six
 * letters or more. A name with no such word comes back as it is.
 */
export function withSlip(name: string, random: () => number): string {
  const below = (count: number): number => Math.floor(random() * count);
  const words = name.match(LONG_WORD);
  const word = words?.[below(words.length)];
  if (!word) return name;

  const at = below(word.length);
  const [letter = '', next = ''] = word.slice(at);
  const slips = [
    next,
    letter + letter + next,
    next + letter,
    ALPHABET.charAt(below(ALPHABET.length)) + next,
  ];
  const slipped =
    word.slice(0, at) + slips[below(slips.length)] + word.slice(at + 2);
  return slipped.toLowerCase() === word.toLowerCase()
    ? withSlip(name, random)
    : name.replace(word, slipped);
}
