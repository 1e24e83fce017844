/** Orders text by code unit. `localeCompare` is very slow on Hermes. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

/** Trims text and turns each run of white space into one space. */
export const collapseSpaces = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();
