import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { space, themedStyles, useTextScale } from '@/core/theme/theme';
import { Row } from '@/core/ui/row';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { Text } from '@/core/ui/text';
import { BUS_TYPES, LOADS } from '../../domain/bus-arrival';
import {
  deckStroke,
  loadStrokes,
  rampStroke,
  type Stroke,
} from '../service-row/glyph-paths';
import { GlyphStrip } from '../service-row/glyph-strip';

const { key, spoken } = strings.bus;

/** Each glyph beside the words that a screen reader says for it. */
const GLYPHS: [meaning: string, strokes: Stroke[]][] = [
  ...LOADS.map((load): [string, Stroke[]] => [
    spoken.load[load],
    loadStrokes(load, 3),
  ]),
  ...BUS_TYPES.map((type): [string, Stroke[]] => [
    spoken.type[type],
    [deckStroke(type, 0)],
  ]),
  [spoken.wheelchair, [rampStroke(true, 3)]],
  [spoken.noRamp, [rampStroke(false, 3)]],
];

const MARKS = [
  [key.arriving, strings.bus.arriving, 'green'],
  [key.scheduled, strings.bus.scheduledMark, 'text'],
  [spoken.picked, strings.bus.picked('').trim(), 'amber'],
  [key.secondVisit, strings.bus.secondVisit, 'blue'],
] as const;

interface EntryProps {
  meaning: string;
  children: ReactNode;
}

function Entry({ meaning, children }: EntryProps): ReactElement {
  return (
    <Row gap={space.m}>
      <View style={useStyles().sign}>{children}</View>
      <Text>{meaning.charAt(0).toUpperCase() + meaning.slice(1)}</Text>
    </Row>
  );
}

/** What a row's glyphs and marks mean. */
export function KeySheet({ control }: { control: SheetControl }): ReactElement {
  const scale = 1.5 * useTextScale();
  return (
    <Sheet control={control} title={key.title}>
      {GLYPHS.map(([meaning, strokes]) => (
        <Entry key={meaning} meaning={meaning}>
          <GlyphStrip strokes={strokes} width={19 * scale} scale={scale} />
        </Entry>
      ))}
      {MARKS.map(([meaning, mark, color]) => (
        <Entry key={meaning} meaning={meaning}>
          <Text size="caption" bold color={color}>
            {mark}
          </Text>
        </Entry>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles((_, textScale) => ({
  sign: {
    width: 60 * textScale,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
