import { useFocusEffect } from 'expo-router';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Coordinates } from '@/core/geo';
import { openSearch } from '@/core/links';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { Button } from '@/core/ui/button';
import { Callout } from '@/core/ui/callout';
import { InfoButton } from '@/core/ui/info-button';
import { List } from '@/core/ui/list';
import { Message } from '@/core/ui/message';
import { RefreshButton } from '@/core/ui/refresh-button';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { TitleSlab } from '@/core/ui/title-slab';
import { usePullToRefresh } from '@/core/ui/use-pull-to-refresh';
import { useBus, useStops } from '@/features/bus/presentation/bus-context';
import { DirectoryStatus } from '@/features/bus/presentation/directory-status';
import { useWatchCards } from '@/features/bus/presentation/use-watch';
import { nearestStops, type NearbyStop } from '../domain/nearest-stops';
import { FixWarning } from './fix-warning';
import { LocationCard } from './location-card';
import { MapPreview } from './map/map-preview';
import { useNearby } from './nearby-context';
import { StopCard } from './stop-card';

/** Bugis, where the sample's stops are. */
const SAMPLE_LOCATION: Coordinates = { lat: 1.29821, lng: 103.85549 };

const keyOf = ({ stop }: NearbyStop): string => stop.code;
const renderCard = ({ item }: { item: NearbyStop }) => <StopCard {...item} />;

/** The nearest stops and their next buses, under a small map. */
export function NearbyScreen({ banner }: { banner: ReactNode }): ReactElement {
  const { locator } = useNearby();
  const { arrivals, directory, isSample } = useBus();
  const location = useStore(locator.store);
  const stops = useStops();
  const [isAtSample, setAtSample] = useState(false);
  useFocusEffect(useCallback(() => locator.start(), [locator]));

  const fix = location.status === 'located' ? location.fix : null;
  const position = isAtSample ? SAMPLE_LOCATION : fix;
  const nearest = useMemo(
    () => stops && position && nearestStops(stops, position),
    [stops, position],
  );
  const list = nearest?.list ?? [];
  const viewability = useWatchCards(list.map(keyOf));
  const pull = usePullToRefresh(() => {
    locator.refresh();
    void directory.sync();
    return arrivals.refresh();
  });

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
      {isAtSample ? (
        <Callout title={text.atSample}>
          <Button
            kind="link"
            label={text.useMine}
            onPress={() => setAtSample(false)}
          />
        </Callout>
      ) : location.status === 'located' ? (
        <FixWarning fix={location.fix} isOutdated={location.isOutdated} />
      ) : (
        <LocationCard status={location.status}>{otherWays}</LocationCard>
      )}
      {position && nearest && (
        <MapPreview position={position} pins={nearest.pins} />
      )}
      {nearest?.list.length === 0 && (
        <Message title={text.noStops}>{otherWays}</Message>
      )}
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
        renderItem={renderCard}
        ListHeaderComponent={header}
        {...viewability}
        {...pull}
      />
      {banner}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s, paddingBottom: space.s },
});
