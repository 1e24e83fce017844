import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import type { TextColor } from '@/core/theme/palettes';
import { Text, type TextProps } from '@/core/ui/text';
import type { LineStatus } from '../../domain/line-status';

const COLORS: Record<LineStatus['status'], TextColor> = {
  normal: 'green',
  disrupted: 'red',
  'was-disrupted': 'amber',
  unknown: 'secondary',
};

type StatusTextProps = Pick<LineStatus, 'status'> & Pick<TextProps, 'size'>;

/** A line's status in words. */
export function StatusText({
  status,
  size = 'caption',
}: StatusTextProps): ReactElement {
  return (
    <Text size={size} bold={status === 'disrupted'} color={COLORS[status]}>
      {strings.rail.alerts.status[status]}
    </Text>
  );
}
