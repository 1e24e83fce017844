import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { collapseSpaces } from '@/core/text';
import { Button } from '@/core/ui/button';
import { List } from '@/core/ui/list';
import { pageStyles } from '@/core/ui/scroll-page';
import { SectionTitle } from '@/core/ui/section-title';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { DirectoryStatus } from '@/features/bus/presentation/directory-status';
import { asksForBus } from '../domain/bus-numbers';
import { labelOf, type SavedPlace } from '../domain/labels';
import {
  includesStops,
  MAX_RESULTS,
  search,
  type SearchFilter,
} from '../domain/search';
import type { RowItem } from './describe-row';
import { NoResults } from './no-results';
import { RoutesNote } from './routes-note';
import { useSearchServices } from './search-context';
import { SearchRow } from './search-row';
import { useSources } from './use-sources';
import { useSuggestions } from './use-suggestions';

/** A group's heading, or a row. */
type Line = string | RowItem;

/** Rows of every kind are one type, so that they are all recycled. */
const typeOf = (line: Line): string => typeof line;

/** Every key redraws every row, so only about one is drawn out of view. */
const MARGIN = 30;

interface ResultListProps {
  filter: SearchFilter;
  saved: readonly SavedPlace[];
  onChoose(item: RowItem): void;
  onShowAll(): void;
}

/** What the typed text finds, or suggestions when there is none. */
export function ResultList({
  filter,
  saved,
  onChoose,
  onShowAll,
}: ResultListProps): ReactElement {
  const { typed, recentQueries } = useSearchServices();
  const query = collapseSpaces(useStore(typed));
  const suggestions = useSuggestions();
  const { sources, labelled, isIndexing } = useSources(saved);
  const list = useRef<FlashListRef<Line>>(null);
  const text = strings.search;

  const { groups, outcome } = search(query, filter, sources);
  const found = groups.flatMap(({ kind, results }): Line[] => [
    text.groups[kind],
    ...results,
  ]);
  const isCapped = found.length - groups.length === MAX_RESULTS;
  const showsRecent = !query && suggestions[0] === text.recent;
  const hasNoResults = query !== '' && !isIndexing && groups.length === 0;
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
      data={query ? found : suggestions}
      getItemType={typeOf}
      drawDistance={MARGIN}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle>{item}</SectionTitle>
        ) : (
          <SearchRow
            item={item}
            label={'id' in item ? labelOf(item, labelled) : undefined}
            onChoose={onChoose}
          />
        )
      }
      ListHeaderComponent={
        <>
          {isMissingStops && <DirectoryStatus />}
          {isMissingBuses && <RoutesNote />}
          {outcome === 'guess' && <Text color="amber">{text.guess}</Text>}
        </>
      }
      ListFooterComponent={
        <View style={pageStyles.footer}>
          {isCapped && <SectionTitle>{text.capped(MAX_RESULTS)}</SectionTitle>}
          {showsRecent && (
            <Button
              kind="link"
              label={text.clearRecent}
              onPress={() => void recentQueries.update(() => [])}
            />
          )}
          {query !== '' && isIndexing && <Shimmer label={text.searching} />}
          {hasNoResults && (
            <NoResults
              query={query}
              filter={filter}
              isFilteredOut={outcome === 'filtered-out'}
              isMissingList={isMissingStops || isMissingBuses}
              onShowAll={onShowAll}
            />
          )}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
