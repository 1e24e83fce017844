import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { collapseSpaces } from '@/core/text';
import { List } from '@/core/ui/list';
import { Screen } from '@/core/ui/screen';
import { pageStyles } from '@/core/ui/scroll-page';
import { SectionTitle } from '@/core/ui/section-title';
import { Segmented } from '@/core/ui/segmented';
import { TitleSlab } from '@/core/ui/title-slab';
import { useStops } from '@/features/bus/presentation/bus-context';
import { DirectoryStatus } from '@/features/bus/presentation/directory-status';
import { useRail } from '@/features/rail/presentation/rail-context';
import { withQuery } from '../domain/recent-queries';
import { prepareSearch, search, type SearchFilter } from '../domain/search';
import { describeResult, ResultRow, type ResultText } from './result-row';
import { useSearchServices } from './search-context';
import { SearchField } from './search-field';
import { SearchNote } from './search-note';

/** The indexes are built after the screen is drawn, and before the first key. */
const THUMB_TRAVEL_MS = 250;

/** A group's heading, or a result. */
type Line = string | ResultText;

const typeOf = (line: Line): string =>
  typeof line === 'string' ? 'heading' : line.kind;

/** Stops, stations and lines, searched on the device as the user types. */
export function SearchScreen({ banner }: { banner: ReactNode }): ReactElement {
  const { typed, recentQueries } = useSearchServices();
  const query = collapseSpaces(useStore(typed));
  const [filter, setFilter] = useState<SearchFilter>('all');
  const stops = useStops();
  const { lines, stations } = useRail().network();
  const list = useRef<FlashListRef<Line>>(null);

  useEffect(() => {
    const prepare = (): void => prepareSearch({ lines, stations, stops });
    const timer = setTimeout(prepare, THUMB_TRAVEL_MS);
    return () => clearTimeout(timer);
  }, [lines, stations, stops]);

  const rows = useMemo(
    () =>
      search(query, filter, { lines, stations, stops }).flatMap(
        ({ kind, results }): Line[] => [
          strings.search.filters[kind],
          ...results.map(describeResult),
        ],
      ),
    [query, filter, lines, stations, stops],
  );

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query, filter]);

  const remember = useCallback(() => {
    Keyboard.dismiss();
    const text = typed.getState();
    void recentQueries.update((recent) => withQuery(recent, text));
  }, [typed, recentQueries]);

  const renderLine = useCallback(
    ({ item }: { item: Line }) =>
      typeof item === 'string' ? (
        <SectionTitle>{item}</SectionTitle>
      ) : (
        <ResultRow {...item} onOpen={remember} />
      ),
    [remember],
  );

  const isMissingStops = !stops && (filter === 'all' || filter === 'stop');
  return (
    <Screen isTab hasField>
      <TitleSlab title={strings.tabs.search} />
      <View style={pageStyles.content}>
        <SearchField onSubmit={remember} />
        <Segmented
          label={strings.search.filter}
          options={strings.search.filters}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <List
        ref={list}
        testID="search-results"
        data={rows}
        getItemType={typeOf}
        renderItem={renderLine}
        ListFooterComponent={
          <View style={pageStyles.footer}>
            {isMissingStops && <DirectoryStatus />}
            <SearchNote
              query={query}
              resultCount={rows.filter((row) => typeof row !== 'string').length}
              isMissingStops={isMissingStops}
            />
          </View>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {banner}
    </Screen>
  );
}
