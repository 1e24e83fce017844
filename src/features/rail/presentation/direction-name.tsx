import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Text, type TextProps } from '@/core/ui/text';
import type { Direction } from '../domain/timetable';

interface DirectionNameProps extends TextProps {
  direction: Direction;
  /** The station where the train ends, or `null` if it goes round a loop. */
  to: string | null;
}

/** "To Pasir Ris", or on a loop "Clockwise · next Bayfront". */
export function DirectionName({
  direction: { name, nextStations },
  to,
  ...props
}: DirectionNameProps): ReactElement {
  const text = strings.rail.times;
  return (
    <Text {...props}>
      {to ? text.to(to) : name}
      {nextStations.length > 0 && (
        <Text size="caption" color="secondary">
          {` · ${text.next(nextStations)}`}
        </Text>
      )}
    </Text>
  );
}
