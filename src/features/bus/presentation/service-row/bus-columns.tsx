import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Text } from '@/core/ui/text';
import type { NextBus } from '../../domain/bus-arrival';
import { lacksRamp, type ComingBus } from '../../domain/countdown';
import {
  DECK_X,
  deckStroke,
  loadStrokes,
  RAMP_X,
  rampStroke,
  type Stroke,
} from './glyph-paths';
import { GlyphStrip } from './glyph-strip';
import { Minutes } from './minutes';
import { total, type RowLayout } from './row-layout';

export interface ShownBus extends ComingBus {
  /** Set when this bus ends somewhere other than its row says. */
  ownDestination: string | null;
}

interface BusColumnsProps {
  buses: ShownBus[];
  layout: RowLayout;
  isStale: boolean;
  /** Takes the place of the dashes for missing buses. */
  children?: ReactNode;
}

const strokesOf = (bus: NextBus, x: number): Stroke[] => [
  ...(bus.load ? loadStrokes(bus.load, x) : []),
  ...(bus.type ? [deckStroke(bus.type, x + DECK_X)] : []),
  ...(bus.wheelchair || lacksRamp(bus)
    ? [rampStroke(bus.wheelchair, x + RAMP_X)]
    : []),
];

const noteOn = ({ bus, ownDestination }: ShownBus): string =>
  dotted(bus.isSecondVisit && strings.bus.secondVisit, ownDestination);

/** "~100 min" would overflow its column. */
const fitsUnit = ({ bus, minutes }: ComingBus): boolean =>
  !bus.isScheduled || (minutes ?? 0) < 100;

/**
 * A row's three buses. The times, the glyphs and any notes wrap into lines of
 * one box, which takes far fewer views than a box for each bus.
 */
export function BusColumns({
  buses,
  layout: { columns, scale, isTight },
  isStale,
  children,
}: BusColumnsProps): ReactElement {
  const width = total(columns);
  const startOf = (slot: number): number => total(columns.slice(0, slot));
  const notes = buses.map(noteOn);

  return (
    <View style={[styles.columns, { width }]}>
      {columns.map((column, slot) => {
        const coming = buses[slot];
        const cell = { maxFontSizeMultiplier: scale, style: { width: column } };
        if (!coming) {
          return children ? null : (
            <Text key={slot} {...cell} size="title" color="secondary">
              {strings.bus.noTime}
            </Text>
          );
        }
        return (
          <Minutes
            key={slot}
            {...cell}
            size="title"
            bold={slot === 0}
            coming={coming}
            hasUnit={(slot === 0 || !isTight) && fitsUnit(coming)}
            isStale={isStale}
          />
        );
      })}
      {children}
      <GlyphStrip
        strokes={buses.flatMap(({ bus }, slot) =>
          strokesOf(bus, Math.round(startOf(slot) / scale)),
        )}
        width={width}
        scale={scale}
        isStale={isStale}
      />
      {notes.some(Boolean) &&
        notes.map((note, slot) => (
          <Text
            key={slot}
            size="small"
            color={isStale ? 'secondary' : 'blue'}
            maxFontSizeMultiplier={scale}
            style={{ width: columns[slot] }}
          >
            {note}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 3 },
});
