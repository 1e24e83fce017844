import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { Callout } from '@/core/ui/callout';
import { ListRow } from '@/core/ui/list-row';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { compareServiceNos } from '@/features/bus/domain/service-rows';
import {
  useBus,
  useStopsByCode,
} from '@/features/bus/presentation/bus-context';
import { describeDestination } from '@/features/bus/presentation/destination';
import { useArrivals } from '@/features/bus/presentation/use-arrivals';
import type { SavedItem } from '../domain/saved-item';
import { useItemNames } from './use-place-name';
import { useServicePicks } from './use-service-picks';

/** Picks a stop's services: those running, and those picked when it opened. */
export function MyBusesSheet({
  item,
  control,
}: {
  item: SavedItem;
  control: SheetControl;
}): ReactElement {
  const { arrivals } = useBus();
  const stops = useStopsByCode();
  const picks = useServicePicks(item.refId);
  const { status, rows, isOutOfService } = useArrivals(item.refId);
  useEffect(() => arrivals.watch([item.refId], 'card'), [arrivals, item.refId]);

  const serviceNos = [
    ...new Set([...rows.map((row) => row.serviceNo), ...item.services]),
  ].sort(compareServiceNos);
  const destinationsOf = (serviceNo: string): string =>
    rows
      .filter((row) => row.serviceNo === serviceNo)
      .flatMap((row) => describeDestination(row.leadBus, stops) ?? [])
      .join(', ');

  return (
    <Sheet
      control={control}
      title={strings.saved.myBuses}
      subtitle={useItemNames(item).title}
    >
      <Text color="secondary">{strings.saved.pickHint}</Text>
      {status === 'unavailable' && <Callout title={strings.bus.unavailable} />}
      {status === 'waiting' && <Shimmer label={strings.bus.loadingTimes} />}
      {isOutOfService && <Text>{strings.bus.noService}</Text>}
      <View>
        {serviceNos.map((serviceNo) => {
          const isPicked = picks?.picked.includes(serviceNo) ?? false;
          return (
            <ListRow
              key={serviceNo}
              testID={`pick-${serviceNo}`}
              role="checkbox"
              aria-checked={isPicked}
              glyph={isPicked ? CircleCheck : Circle}
              iconColor={isPicked ? 'green' : 'secondary'}
              name={serviceNo}
              detail={destinationsOf(serviceNo)}
              onPress={() => picks?.toggle(serviceNo)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
