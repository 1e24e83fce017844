/** A whole number with thousands separators. */
export const grouped = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, noun: string): string =>
  `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the parts that are present into a spoken phrase. */
export const spoken = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(', ');

/** Joins the parts that are present into a "name · value" line. */
export const dotted = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
