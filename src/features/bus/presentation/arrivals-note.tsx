import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Text } from '@/core/ui/text';
import type { StopRows } from './use-service-rows';

/** A card's line on why its times are grey or missing, if they are. */
export function ArrivalsNote({
  arrivals: { status, isOutOfService, mayBeDown, updatedAt },
}: {
  arrivals: StopRows;
}): ReactElement | null {
  if (status === 'unavailable') {
    return (
      <Text size="caption" color="amber">
        {dotted(
          strings.bus.unavailable,
          updatedAt && strings.lastUpdated(updatedAt),
        )}
      </Text>
    );
  }
  if (!isOutOfService) return null;
  return (
    <>
      <Text size="caption" color="secondary">
        {strings.bus.noService}
      </Text>
      {mayBeDown && (
        <Text size="caption" color="amber">
          {strings.routes.mayBeDown}
        </Text>
      )}
    </>
  );
}
