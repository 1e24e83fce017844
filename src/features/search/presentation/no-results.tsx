import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { useBus, useStops } from '@/features/bus/presentation/bus-context';
import {
  isQueryTooLong,
  isTooShortForNames,
  MAX_QUERY_LENGTH,
} from '../domain/query';
import { includesStops, type SearchFilter } from '../domain/search';

interface NoResultsProps {
  query: string;
  filter: SearchFilter;
  isFilteredOut: boolean;
  /** A list that could hold the answer has not loaded, and the screen says so. */
  isMissingList: boolean;
  onShowAll(): void;
}

/** Why a query found nothing, and what to do about it. */
export function NoResults({
  query,
  filter,
  isFilteredOut,
  isMissingList,
  onShowAll,
}: NoResultsProps): ReactElement | null {
  const { isSample } = useBus();
  const stops = useStops();
  const text = strings.search;

  if (isQueryTooLong(query)) {
    return <Message title={text.tooLong(MAX_QUERY_LENGTH)} />;
  }
  if (isMissingList) return null;
  if (isTooShortForNames(query)) return <Message title={text.tooShort} />;
  if (isFilteredOut) {
    return (
      <Message
        title={text.filteredOut(query, filter)}
        detail={text.filteredOutDetail}
      >
        <Button label={text.showAll} onPress={onShowAll} />
      </Message>
    );
  }
  const advice = /^\S*\d\S*$/.test(query)
    ? text.checkNumber
    : text.checkSpelling;
  const isSampleToBlame = isSample && stops && includesStops(filter);
  return (
    <Message
      title={text.noResults(query)}
      detail={isSampleToBlame ? text.sampleIsSmall(stops.length) : advice}
    />
  );
}
