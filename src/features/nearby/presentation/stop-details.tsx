import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { themedStyles, useTextScale } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import { textWidth } from '../domain/text-width';

/** With less room than this at the normal text size, "towards" takes its own line. */
const ONE_LINE_WIDTH = 320;
const CAPTION = { size: 13, lineHeight: 18 };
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
  const styles = useStyles();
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
  const isLong = textWidth(line, CAPTION.size * textScale) > width;
  return (
    <Text
      size={isLong ? 'small' : 'caption'}
      color="secondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.lines, styles.oneLine]}
    >
      {line}
    </Text>
  );
}

const useStyles = themedStyles((_, textScale) => ({
  lines: { marginBottom: 3 },
  // A long line is set smaller, and must not make its card any shorter.
  oneLine: { minHeight: CAPTION.lineHeight * textScale },
}));
