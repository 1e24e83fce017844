import type { ReactElement } from 'react';
import { View } from 'react-native';
import { destinationCodeOf } from '../domain/service-rows';
import { ArrivalsNote } from './arrivals-note';
import { useRowLayout } from './service-row/row-layout';
import { ServiceLine } from './service-row/service-line';
import { useServiceRows } from './use-service-rows';

interface LiveServiceRowProps {
  code: string;
  serviceNo: string;
  /** Chooses the direction where the service calls here in both. */
  destinationCode?: string;
}

/** One service's next buses at a stop, for a card. */
export function LiveServiceRow({
  code,
  serviceNo,
  destinationCode,
}: LiveServiceRowProps): ReactElement {
  // Asking for it as a pick gives it a row even when no bus is coming.
  const arrivals = useServiceRows(code, [serviceNo]);
  const layout = useRowLayout('card');
  const directions = arrivals.rows.filter((row) => row.isPicked);
  const wanted = directions.filter(
    (row) => destinationCodeOf(row) === destinationCode,
  );
  return (
    <View>
      {(wanted.length > 0 ? wanted : directions).map((row) => (
        <ServiceLine
          key={row.key}
          row={{ ...row, isPicked: false }}
          stopCode={code}
          layout={layout}
          isStale={arrivals.status !== 'live'}
          isLoading={arrivals.isLoading}
          isBrief
        />
      ))}
      <ArrivalsNote arrivals={arrivals} />
    </View>
  );
}
