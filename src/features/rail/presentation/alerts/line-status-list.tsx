import type { ReactElement } from 'react';
import { Callout } from '@/core/ui/callout';
import { LineStatusCard } from './line-status-card';
import type { ShownStatuses } from './use-line-statuses';

/** A card for each line, under any warning about their source. */
export function LineStatusList({
  statuses,
  problem,
}: Pick<ShownStatuses, 'statuses' | 'problem'>): ReactElement {
  return (
    <>
      {problem && <Callout {...problem} />}
      {statuses.map((status) => (
        <LineStatusCard
          key={status.line.code}
          {...status}
          isStale={problem !== null}
        />
      ))}
    </>
  );
}
