import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useReportFirstTimes } from '@/core/core-context';
import { openBusRoute, openLine, openStation, openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { Screen } from '@/core/ui/screen';
import { pageStyles } from '@/core/ui/scroll-page';
import { Segmented } from '@/core/ui/segmented';
import { TitleSlab } from '@/core/ui/title-slab';
import type { SavedPlace } from '../domain/labels';
import { withQuery } from '../domain/recent-queries';
import type { SearchFilter } from '../domain/search';
import type { RowItem } from './describe-row';
import { ResultList } from './result-list';
import { useSearchServices } from './search-context';
import { SearchField } from './search-field';

const OPEN = {
  bus: openBusRoute,
  line: openLine,
  station: openStation,
  stop: openStop,
};

interface SearchScreenProps {
  /** Their labels can be searched too. */
  saved: readonly SavedPlace[];
  banner: ReactNode;
}

/** Stops, buses, stations and lines, searched on the device as the user types. */
export function SearchScreen({
  saved,
  banner,
}: SearchScreenProps): ReactElement {
  const { typed, recentQueries } = useSearchServices();
  const [filter, setFilter] = useState<SearchFilter>('all');
  // This screen has no times to wait for, so the indexes may be built at once.
  useReportFirstTimes(true);

  function remember(): void {
    Keyboard.dismiss();
    const text = typed.getState();
    void recentQueries.update((recent) => withQuery(recent, text));
  }

  function choose(item: RowItem): void {
    if ('query' in item) return typed.setState(item.query);
    remember();
    OPEN[item.kind](item.id);
  }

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
      <ResultList
        filter={filter}
        saved={saved}
        onChoose={choose}
        onShowAll={() => setFilter('all')}
      />
      {banner}
    </Screen>
  );
}
