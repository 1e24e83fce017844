import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openSearch } from '@/core/links';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Callout } from '@/core/ui/callout';
import { InfoButton } from '@/core/ui/info-button';
import { List } from '@/core/ui/list';
import { Message } from '@/core/ui/message';
import { RefreshButton } from '@/core/ui/refresh-button';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { useSheetControl } from '@/core/ui/sheet/control';
import { TitleSlab } from '@/core/ui/title-slab';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { useBus, useStops } from '@/features/bus/presentation/bus-context';
import { DirectoryStatus } from '@/features/bus/presentation/directory-status';
import { useWatchCards } from '@/features/bus/presentation/use-watch';
import { sortedBy } from '../domain/location-state';
import { nearestStops, type NearbyStop } from '../domain/nearest-stops';
import { FixWarning } from './fix-warning';
import { LocationCard } from './location-card';
import { MapPreview } from './map/map-preview';
import { MapSheet } from './map/map-sheet';
import { useNearby } from './nearby-context';
import type { SavedStops } from './saved-stop';
import { CARD_GAP, StopCard } from './stop-card';

/** Bugis, where the sample's stops are. */
const AT_SAMPLE = sortedBy({ lat: 1.29821, lng: 103.85549, accuracy: 0 });

const keyOf = ({ stop }: NearbyStop): string => stop.code;

interface NearbyScreenProps {
  saved: SavedStops;
  banner: ReactNode;
}

/** The nearest stops and their next buses, under a small map. */
export function NearbyScreen({
  saved,
  banner,
}: NearbyScreenProps): ReactElement {
  const { locator } = useNearby();
  const { arrivals, directory, isSample } = useBus();
  const ownLocation = useStore(locator.store);
  const stops = useStops();
  const mapSheet = useSheetControl();
  const [isAtSample, setAtSample] = useState(false);
  useFocusEffect(locator.start);

  const location = isAtSample ? AT_SAMPLE : ownLocation;
  const located = location.status === 'located' ? location : null;
  const origin = located?.fix;
  const nearest = stops && origin && nearestStops(stops, origin);
  const list = nearest?.list ?? [];
  const isEmpty = nearest?.list.length === 0;
  const viewability = useWatchCards(list.map(keyOf));

  const pull = usePullToRefresh(() => {
    locator.refresh();
    void directory.sync();
    return arrivals.refresh();
  });

  const around =
    located && nearest
      ? {
          origin: located.fix,
          user: located.latestFix,
          stops: nearest.pins,
          saved,
        }
      : null;

  const text = strings.nearby;
  const otherWays = (
    <>
      {isSample && (
        <Button
          kind="secondary"
          label={text.useSample}
          onPress={() => setAtSample(true)}
        />
      )}
      <Button kind="link" label={text.searchInstead} onPress={openSearch} />
    </>
  );

  const header = (
    <View style={styles.header}>
      <DirectoryStatus />
      {isAtSample && (
        <Callout title={text.atSample}>
          <Button
            kind="link"
            label={text.useMine}
            onPress={() => setAtSample(false)}
          />
        </Callout>
      )}
      {location.status === 'located' ? (
        <FixWarning fix={location.fix} isOutdated={location.isOutdated} />
      ) : (
        <LocationCard status={location.status}>{otherWays}</LocationCard>
      )}
      {around && <MapPreview around={around} onExpand={mapSheet.open} />}
      {isEmpty && <Message title={text.noStops}>{otherWays}</Message>}
    </View>
  );

  return (
    <Screen isTab>
      <TitleSlab title={strings.tabs.nearby}>
        <RefreshButton pull={pull} />
        <InfoButton />
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.times} />}
      <List
        testID="nearby-list"
        data={list}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <StopCard nearby={item} saved={saved.get(item.stop.code)} />
        )}
        ListHeaderComponent={header}
        {...viewability}
        {...pull}
      />
      {banner}
      <MapSheet
        control={mapSheet}
        around={around}
        isOutdated={located?.isOutdated ?? false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
