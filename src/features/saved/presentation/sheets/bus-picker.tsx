import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { Callout } from '@/core/ui/callout';
import { ListRow } from '@/core/ui/list-row';
import { Shimmer } from '@/core/ui/shimmer';
import { Text } from '@/core/ui/text';
import { compareServiceNos } from '@/features/bus/domain/service-rows';
import {
  useBus,
  useStopsByCode,
} from '@/features/bus/presentation/bus-context';
import { destinationOf } from '@/features/bus/presentation/destination';
import { useRoutesState } from '@/features/bus/presentation/routes-context';
import { useServiceRows } from '@/features/bus/presentation/use-service-rows';

interface BusPickerProps {
  code: string;
  picked: readonly string[];
  onPick(serviceNo: string, isPicked: boolean): void;
}

/** Every service of a stop at any hour: from the routes, the feed and the picks. */
export function BusPicker({
  code,
  picked,
  onPick,
}: BusPickerProps): ReactElement {
  const { arrivals } = useBus();
  const stops = useStopsByCode();
  const routes = useRoutesState();
  // A service that only a pick has listed stays listed once it is unpicked.
  const [pickedAtFirst] = useState(picked);
  const { rows } = useServiceRows(code, pickedAtFirst);
  useEffect(() => arrivals.watch([code], 'card'), [arrivals, code]);

  const serviceNos = [
    ...new Set([...rows.map((row) => row.serviceNo), ...picked]),
  ].sort(compareServiceNos);
  const destinationsOf = (serviceNo: string): string =>
    rows
      .filter((row) => row.serviceNo === serviceNo)
      .flatMap((row) => destinationOf(row, code, stops)?.phrase ?? [])
      .join(', ');

  return (
    <View>
      {serviceNos.map((serviceNo) => {
        const isPicked = picked.includes(serviceNo);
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
            onPress={() => onPick(serviceNo, !isPicked)}
          />
        );
      })}
      {routes.status === 'loading' && (
        <Shimmer label={strings.routes.loading} />
      )}
      {routes.status === 'failed' && (
        <Callout
          title={strings.routes.failed}
          detail={strings.saved.onlyRunningBuses}
        />
      )}
      {routes.status === 'ready' && serviceNos.length === 0 && (
        <Text>{strings.bus.noService}</Text>
      )}
    </View>
  );
}
