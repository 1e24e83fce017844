import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Callout } from '@/core/ui/callout';
import type { Fix } from '../domain/location-source';
import { isApproximate } from '../domain/location-state';
import { useOpenSettings } from './use-open-settings';

interface FixWarningProps {
  fix: Fix;
  isOutdated: boolean;
}

/** Warns when the list is sorted by a position that may be wrong. */
export function FixWarning({
  fix,
  isOutdated,
}: FixWarningProps): ReactElement | null {
  const openSettings = useOpenSettings();
  if (isOutdated) return <Callout {...strings.nearby.outdated} />;
  if (!isApproximate(fix)) return null;
  return (
    <Callout {...strings.nearby.approximate}>
      <Button
        kind="link"
        label={strings.nearby.settings}
        onPress={() => openSettings()}
      />
    </Callout>
  );
}
