import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { openSearch } from '@/core/links';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Callout } from '@/core/ui/callout';
import { InfoButton } from '@/core/ui/info-button';
import { Message } from '@/core/ui/message';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { pageStyles, ScrollPage } from '@/core/ui/scroll-page';
import { Text } from '@/core/ui/text';
import { TitleSlab } from '@/core/ui/title-slab';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { useBus } from '@/features/bus/presentation/bus-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import { MAX_SAVED } from '../domain/saved-item';
import { SavedCards } from './list/saved-cards';
import { useSaved } from './saved-context';

/** The user's stops and stations, in their order. */
export function SavedScreen(): ReactElement {
  const list = useSaved();
  const bus = useBus();
  const rail = useRail();
  const { status, items, damagedCount, hasUnstoredChange } = useStore(
    list.store,
  );
  const pull = usePullToRefresh(bus.arrivals.refresh);
  const text = strings.saved;
  const showsSampleCrowds =
    rail.isSample && items.some(({ kind }) => kind === 'station');

  return (
    <Screen isTab>
      <TitleSlab title={strings.tabs.saved}>
        {items.length > 0 && (
          <Text size="caption" color="secondary" maxFontSizeMultiplier={1.4}>
            {text.count(items.length, MAX_SAVED)}
          </Text>
        )}
        <InfoButton />
      </TitleSlab>
      {(bus.isSample || showsSampleCrowds) && (
        <SampleTag detail={strings.sample[bus.isSample ? 'times' : 'status']} />
      )}
      {(hasUnstoredChange || damagedCount > 0) && (
        <View style={pageStyles.content}>
          {hasUnstoredChange && (
            <Callout title={text.writeFailed} detail={text.writeFailedDetail} />
          )}
          {damagedCount > 0 && (
            <Callout title={text.damagedItems(damagedCount)} />
          )}
        </View>
      )}
      {items.length > 0 && <SavedCards items={items} pull={pull} />}
      {items.length === 0 && status !== 'loading' && (
        <ScrollPage>
          {status === 'ready' ? (
            <Message title={text.empty} detail={text.emptyDetail}>
              <Button label={text.findStop} onPress={openSearch} />
            </Message>
          ) : (
            <Message
              title={text.locked[status]}
              detail={text.lockedDetail[status]}
            >
              <Button label={strings.retry} onPress={list.load} />
            </Message>
          )}
        </ScrollPage>
      )}
    </Screen>
  );
}
