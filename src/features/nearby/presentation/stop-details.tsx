import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { fontSize } from '@/core/theme/fonts';
import { MAX_TEXT_SCALE, useTextScale } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import { textWidth } from '../domain/text-width';

/** With less room than this at the normal text size, "towards" takes its own line. */
const ONE_LINE_WIDTH = 320;
/** One line is set smaller, within these sizes, before it is cut. */
const FONT_SIZE = { usual: 13, least: 11 };
const NO_BREAK_SPACE = '\u00A0';

interface StopDetailsProps {
  stop: BusStop;
  /** The room across the card. */
  width: number;
}

/**
 * A stop's code and road, and where its buses go.
 *
 * The routes arrive after the card is drawn, so the number of lines never
 * depends on them.
 */
export function StopDetails({ stop, width }: StopDetailsProps): ReactElement {
  const textScale = useTextScale();
  const place = useRouteGuide()?.towards(stop.code);
  const address = dotted(stop.code, stop.roadName);
  const towards = place && strings.routes.towards(place);

  if (width / textScale < ONE_LINE_WIDTH) {
    return (
      <Text
        size="caption"
        color="secondary"
        maxFontSizeMultiplier={1.4}
        style={styles.lines}
      >
        {`${address}\n${towards ?? NO_BREAK_SPACE}`}
      </Text>
    );
  }
  const line = dotted(address, towards);
  const fitting = width / textWidth(line, textScale);
  const size = Math.max(FONT_SIZE.least, Math.min(fitting, FONT_SIZE.usual));
  return (
    <Text
      size="caption"
      color="secondary"
      numberOfLines={1}
      style={[styles.lines, { fontSize: fontSize(size, MAX_TEXT_SCALE) }]}
    >
      {line}
    </Text>
  );
}

const styles = StyleSheet.create({ lines: { marginBottom: 3 } });
