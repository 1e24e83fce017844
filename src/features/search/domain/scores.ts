/** What each kind of match is worth. The best one that applies counts. */
export const SCORES = {
  exactCode: 5000,
  codeWithoutZero: 4000,
  wholeName: 3000,
  wholeContext: 2000,
  /** The mean of the words' `WEIGHTS` is added to this. */
  everyWord: 1000,
  codePrefix: 1080,
  insideName: 20,
  insideCode: 10,
};

/** A saved place goes before the others that match in the same way. */
export const LABEL_BONUS = 500;

/** The kind of match that a score stands for. Groups are ordered by it. */
export const strengthOf = (score: number): number =>
  Math.floor(score / LABEL_BONUS);

/** What a whole word is worth, by where it stands. */
export const WEIGHTS = { firstOfName: 105, name: 100, context: 45 };

/**
 * The share of that weight that the start of a word gets. The start of a number
 * is another number, so "6" means Ave 6 sooner than it means Blk 634.
 */
export const PREFIX_SHARES = { letters: 0.6, digits: 0.3 };

/** Added for each word that was not needed, but is there. */
export const OPTIONAL_WORD_BONUS = 2;

/** A point is taken off for each word of a name, so that the closest wins. */
export const MOST_LENGTH_PENALTY = 9;
