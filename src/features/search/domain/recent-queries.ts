import { collapseSpaces } from '@/core/text';
import { isQueryTooLong } from './query';

const MAX_RECENT = 10;

export interface RecentQuery {
  text: string;
  at: string;
}

/** The last 10 queries, newest first, with no repeats in any letter case. */
export function withQuery(recent: RecentQuery[], typed: string): RecentQuery[] {
  const text = collapseSpaces(typed);
  if (!text || isQueryTooLong(text)) return recent;
  const others = recent.filter(
    (query) => query.text.toLowerCase() !== text.toLowerCase(),
  );
  return [{ text, at: new Date().toISOString() }, ...others].slice(
    0,
    MAX_RECENT,
  );
}
