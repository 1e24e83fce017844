import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { useSearchServices } from './search-context';

/** A query that a tap puts in the field. */
export type Suggestion =
  | { kind: 'recent'; query: string }
  | { kind: 'example'; query: string; detail: string };

/**
 * What an empty field lists under a heading: the last queries, or examples.
 *
 * They are rows of the result list, so the first key only changes their text.
 */
export function useSuggestions(): (string | Suggestion)[] {
  const { recentQueries } = useSearchServices();
  const recent = useStore(recentQueries.store, ({ value }) => value);
  const text = strings.search;

  if (!recent) return [];
  if (recent.length > 0) {
    return [
      text.recent,
      ...recent.map(({ text: query }) => ({ kind: 'recent', query }) as const),
    ];
  }
  return [
    text.examplesTitle,
    ...text.examples.map(
      (example) => ({ kind: 'example', ...example }) as const,
    ),
  ];
}
