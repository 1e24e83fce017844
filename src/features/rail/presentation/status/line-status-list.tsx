import type { ReactElement } from 'react';
import { isAnyKnown, type LineStatus } from '../../domain/line-status';
import { LineStatusCard } from './line-status-card';
import { StatusNote } from './status-note';

/** A card for each line, under one note on how far their status is known. */
export function LineStatusList({
  statuses,
}: {
  statuses: LineStatus[];
}): ReactElement {
  return (
    <>
      <StatusNote statuses={statuses} />
      {statuses.map((status) => (
        <LineStatusCard
          key={status.line.code}
          {...status}
          saysUnknown={isAnyKnown(statuses)}
        />
      ))}
    </>
  );
}
