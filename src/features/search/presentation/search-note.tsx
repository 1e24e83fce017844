import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Message } from '@/core/ui/message';
import { SectionTitle } from '@/core/ui/section-title';
import { MIN_NAME_QUERY_LENGTH } from '../domain/matcher';
import {
  isQueryTooLong,
  MAX_QUERY_LENGTH,
  MAX_RESULTS,
} from '../domain/search';
import { RecentList } from './recent-list';

interface SearchNoteProps {
  query: string;
  resultCount: number;
  /** Stops were wanted but have not loaded, so "no results" would mislead. */
  isMissingStops: boolean;
}

/** What follows the results, or stands in for them. */
export function SearchNote({
  query,
  resultCount,
  isMissingStops,
}: SearchNoteProps): ReactElement | null {
  const text = strings.search;
  if (!query) return <RecentList />;
  if (isQueryTooLong(query))
    return <Message title={text.tooLong(MAX_QUERY_LENGTH)} />;
  if (resultCount === MAX_RESULTS) {
    return <SectionTitle>{text.capped(MAX_RESULTS)}</SectionTitle>;
  }
  if (resultCount > 0 || isMissingStops) return null;
  if (query.length < MIN_NAME_QUERY_LENGTH)
    return <Message title={text.tooShort} />;
  return (
    <Message title={text.noResults(query)} detail={text.noResultsDetail} />
  );
}
