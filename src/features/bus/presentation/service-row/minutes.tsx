import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Text, type TextProps } from '@/core/ui/text';
import type { ComingBus } from '../../domain/countdown';
import { formatMinutes } from './wording';

interface MinutesProps extends TextProps {
  coming: ComingBus;
  hasUnit: boolean;
  isStale: boolean;
}

/** The wait for one bus: a large number and a small "min". */
export function Minutes({
  coming,
  hasUnit,
  isStale,
  ...text
}: MinutesProps): ReactElement {
  const { minutes } = coming;
  const liveColor = minutes === 0 ? 'green' : 'text';
  return (
    <Text
      {...text}
      color={isStale || minutes === null ? 'secondary' : liveColor}
    >
      {formatMinutes(coming)}
      {hasUnit && minutes ? (
        <Text
          size="small"
          color="secondary"
          maxFontSizeMultiplier={text.maxFontSizeMultiplier}
        >
          {` ${strings.bus.minutesUnit}`}
        </Text>
      ) : null}
    </Text>
  );
}
