import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useReportFirstTimes } from '@/core/core-context';
import { openTransfer } from '@/core/links';
import { strings } from '@/core/strings';
import { Callout } from '@/core/ui/callout';
import { IconButton } from '@/core/ui/icon-button';
import { InfoButton } from '@/core/ui/info-button';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { pageStyles } from '@/core/ui/scroll-page';
import { Text } from '@/core/ui/text';
import { TitleSlab } from '@/core/ui/title-slab';
import { useBus } from '@/features/bus/presentation/bus-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import { MAX_SAVED } from '../domain/saved-item';
import { SavedCards } from './list/saved-cards';
import { NoCards } from './no-cards';
import { useSaved } from './saved-context';
import { useCardSheets } from './sheets/use-card-sheets';

/** From here on the count is shown, so that a full list is no surprise. */
const NEARLY_FULL = MAX_SAVED - 5;

/** So many cards are in view on any phone. */
const FIRST_CARDS = 2;

/** The user's stops and stations, in their order. */
export function SavedScreen(): ReactElement {
  const bus = useBus();
  const rail = useRail();
  const { status, items, damagedCount, unstoredCount } = useStore(
    useSaved().store,
  );
  const { sheets, openSheet } = useCardSheets();
  const text = strings.saved;
  const showsSampleCrowds =
    rail.isSample && items.some(({ kind }) => kind === 'station');

  // A stop's card ends the launch with its times. Without one, nothing else will.
  useReportFirstTimes(
    status !== 'loading' &&
      items.slice(0, FIRST_CARDS).every(({ kind }) => kind === 'station'),
  );

  return (
    <Screen isTab>
      <TitleSlab title={strings.tabs.saved}>
        {items.length >= NEARLY_FULL && (
          <Text size="caption" color="secondary" maxFontSizeMultiplier={1.4}>
            {text.count(items.length, MAX_SAVED)}
          </Text>
        )}
        <IconButton
          testID="open-transfer"
          glyph={Share}
          label={text.transfer}
          onPress={openTransfer}
        />
        <InfoButton />
      </TitleSlab>
      {(bus.isSample || showsSampleCrowds) && (
        <SampleTag detail={strings.sample[bus.isSample ? 'times' : 'status']} />
      )}
      {(unstoredCount > 0 || damagedCount > 0) && (
        <View style={pageStyles.content}>
          {unstoredCount > 0 && (
            <Callout title={text.writeFailed} detail={text.writeFailedDetail} />
          )}
          {damagedCount > 0 && (
            <Callout
              title={text.damagedItems(damagedCount)}
              detail={text.damagedDetail}
            />
          )}
        </View>
      )}
      {items.length > 0 && <SavedCards items={items} openSheet={openSheet} />}
      {items.length === 0 && status !== 'loading' && (
        <NoCards status={status} />
      )}
      {sheets}
    </Screen>
  );
}
