import type { ReactElement } from 'react';
import { Row } from '@/core/ui/row';
import type { ServiceRow } from '../../domain/service-rows';
import type { StopRows } from '../use-service-rows';
import { useRowLayout } from './row-layout';
import { ServiceChip } from './service-chip';

interface ChipLineProps {
  rows: ServiceRow[];
  stopCode: string;
  arrivals: StopRows;
}

/** Chips side by side in a card, wrapping when they must. */
export function ChipLine({
  rows,
  stopCode,
  arrivals: { status, isLoading },
}: ChipLineProps): ReactElement {
  const { isTight, isStacked } = useRowLayout('card');
  // Three fit a narrow card only when squeezed. With large text they wrap anyway.
  const isSqueezed = isTight && !isStacked && rows.length > 2;
  return (
    <Row wrap gap={isSqueezed ? 4 : 6}>
      {rows.map((row, place) => (
        <ServiceChip
          key={row.key}
          row={row}
          stopCode={stopCode}
          isTight={isSqueezed}
          keepsUnit={place === rows.length - 1}
          isStale={status !== 'live'}
          isLoading={isLoading}
        />
      ))}
    </Row>
  );
}
