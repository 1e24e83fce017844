import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { collapseSpaces } from '@/core/text';
import { List } from '@/core/ui/list';
import { pageStyles } from '@/core/ui/scroll-page';
import { SectionTitle } from '@/core/ui/section-title';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { DirectoryStatus } from '@/features/bus/presentation/directory-status';
import { asksForBus } from '../domain/bus-numbers';
import { labelOf, type SavedPlace } from '../domain/labels';
import type { SearchResult } from '../domain/results';
import {
  includesStops,
  MAX_RESULTS,
  search,
  type SearchFilter,
} from '../domain/search';
import { NoResults } from './no-results';
import { RecentList } from './recent-list';
import { ResultRow } from './result-row';
import { RoutesNote } from './routes-note';
import { useSearchServices } from './search-context';
import { useSources } from './use-sources';

/** A group's heading, or a result. */
type Line = string | SearchResult;

/** Results of every kind are one type, so that their rows are recycled. */
const typeOf = (line: Line): string => typeof line;

interface ResultListProps {
  filter: SearchFilter;
  saved: readonly SavedPlace[];
  onOpen(): void;
  onShowAll(): void;
}

/** What the typed text finds, or the recent searches when there is none. */
export function ResultList({
  filter,
  saved,
  onOpen,
  onShowAll,
}: ResultListProps): ReactElement {
  const query = collapseSpaces(useStore(useSearchServices().typed));
  const { sources, labelled, isIndexing } = useSources(saved);
  const list = useRef<FlashListRef<Line>>(null);
  const text = strings.search;

  const { groups, outcome } = search(query, filter, sources);
  const lines = groups.flatMap(({ kind, results }): Line[] => [
    text.groups[kind],
    ...results,
  ]);
  const isCapped = lines.length - groups.length === MAX_RESULTS;
  const isMissingStops = includesStops(filter) && !sources.stops;
  const isMissingBuses =
    filter === 'all' && !sources.buses && asksForBus(query);

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query, filter]);

  return (
    <List
      ref={list}
      testID="search-results"
      data={lines}
      getItemType={typeOf}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle>{item}</SectionTitle>
        ) : (
          <ResultRow
            result={item}
            label={labelOf(item, labelled)}
            onOpen={onOpen}
          />
        )
      }
      ListHeaderComponent={
        <>
          {isMissingBuses && <RoutesNote />}
          {outcome === 'guess' && <Text color="amber">{text.guess}</Text>}
        </>
      }
      ListFooterComponent={
        <View style={pageStyles.footer}>
          {isMissingStops && <DirectoryStatus />}
          {isCapped && <SectionTitle>{text.capped(MAX_RESULTS)}</SectionTitle>}
          {!query ? (
            <RecentList />
          ) : isIndexing ? (
            <Shimmer label={text.searching} />
          ) : (
            groups.length === 0 && (
              <NoResults
                query={query}
                filter={filter}
                isFilteredOut={outcome === 'filtered-out'}
                isMissingList={isMissingStops || isMissingBuses}
                onShowAll={onShowAll}
              />
            )
          )}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
