import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/core/strings/format';
import { PlaceHeading } from '@/core/ui/place-heading';
import { Text } from '@/core/ui/text';
import { ArrivalChips } from '@/features/bus/presentation/arrival-chips';
import { useStopsByCode } from '@/features/bus/presentation/bus-context';
import { useRail } from '@/features/rail/presentation/rail-context';
import { StationBadges } from '@/features/rail/presentation/station-badges';
import { stationKind } from '@/features/rail/presentation/station-kind';
import type { SavedItem } from '../domain/saved-item';
import { useItemNames } from './use-place-name';

interface ContentsProps {
  item: SavedItem;
  /** Shown in place of live data when the place is not listed. */
  absence: string | null;
}

/** Keeps the heading clear of the menu button that floats over the card. */
const menuRoom: ReactNode = <View style={{ width: 24 }} />;

function Absence({ children }: { children: string }): ReactElement {
  return (
    <Text color="amber" bold style={styles.absence}>
      {children}
    </Text>
  );
}

export function StopContents({ item, absence }: ContentsProps): ReactElement {
  const { name, title } = useItemNames(item);
  const road = useStopsByCode()?.get(item.refId)?.roadName;
  return (
    <>
      <PlaceHeading
        mode="bus"
        name={title}
        detail={
          item.label ? dotted(name, item.refId) : dotted(item.refId, road)
        }
      >
        {menuRoom}
      </PlaceHeading>
      {absence ? (
        <Absence>{absence}</Absence>
      ) : (
        <ArrivalChips code={item.refId} picked={item.services} />
      )}
    </>
  );
}

export function StationContents({
  item,
  absence,
}: ContentsProps): ReactElement {
  const { name, title } = useItemNames(item);
  const network = useRail().network();
  const station = network.station(item.refId);
  return (
    <>
      <PlaceHeading
        mode="rail"
        name={title}
        detail={dotted(
          item.label && name,
          station && stationKind(network, station),
        )}
      >
        {menuRoom}
      </PlaceHeading>
      {absence && <Absence>{absence}</Absence>}
      {station && <StationBadges station={station} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the Delete button that floats over the card.
  absence: { paddingVertical: 6, marginRight: '35%' },
});
