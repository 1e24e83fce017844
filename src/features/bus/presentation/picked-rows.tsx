import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/core/theme/theme';
import { ArrivalsNote } from './arrivals-note';
import { ChipLine } from './service-row/chip-line';
import { useRowLayout } from './service-row/row-layout';
import { ServiceLine } from './service-row/service-line';
import { useServiceRows } from './use-service-rows';

/** With more picks than this, the rest are chips, to keep the card short. */
const MOST_ROWS = 3;

interface PickedRowsProps {
  code: string;
  picked: readonly string[];
}

/** A saved card's picked buses, each with up to three times. */
export function PickedRows({ code, picked }: PickedRowsProps): ReactElement {
  const arrivals = useServiceRows(code, picked);
  const layout = useRowLayout('card');
  const picks = arrivals.rows.filter((row) => row.isPicked);
  return (
    <View>
      <ArrivalsNote arrivals={arrivals} />
      <View style={styles.rows}>
        {picks.slice(0, MOST_ROWS).map((row) => (
          <ServiceLine
            key={row.key}
            row={row}
            stopCode={code}
            layout={layout}
            isStale={arrivals.status !== 'live'}
            isLoading={arrivals.isLoading}
            isBrief
          />
        ))}
      </View>
      {picks.length > MOST_ROWS && (
        <View style={styles.chips}>
          <ChipLine
            rows={picks.slice(MOST_ROWS)}
            stopCode={code}
            arrivals={arrivals}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: space.xs },
  chips: { paddingVertical: space.xs },
});
