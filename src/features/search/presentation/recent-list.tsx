import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { SectionTitle } from '@/core/ui/section-title';
import { useSearchServices } from './search-context';
import { SearchRow } from './search-row';

/** What an empty field shows: the last queries, or how to search. */
export function RecentList(): ReactElement {
  const { typed, recentQueries } = useSearchServices();
  const recent = useStore(recentQueries.store, ({ value }) => value);
  const text = strings.search;

  if (!recent?.length) {
    return <Message title={text.intro} detail={text.introDetail} />;
  }
  return (
    <View>
      <SectionTitle>{text.recent}</SectionTitle>
      {recent.map((query) => (
        <SearchRow
          key={query.text}
          testID="recent-query"
          name={query.text}
          onPress={() => typed.setState(query.text)}
        />
      ))}
      <Button
        kind="link"
        label={text.clearRecent}
        onPress={() => void recentQueries.update(() => [])}
      />
    </View>
  );
}
