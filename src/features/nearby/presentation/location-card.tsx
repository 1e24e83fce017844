import type { ReactElement, ReactNode } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import type { LocationState } from '../domain/location-state';
import { useNearby } from './nearby-context';
import { useOpenSettings } from './use-open-settings';

interface LocationCardProps {
  status: Exclude<LocationState['status'], 'located'>;
  /** Other ways to find a stop. */
  children: ReactNode;
}

/** Says why there is no position, and what the user can do about it. */
export function LocationCard({
  status,
  children,
}: LocationCardProps): ReactElement | null {
  const { locator } = useNearby();
  const openSettings = useOpenSettings();
  const text = strings.nearby;

  switch (status) {
    case 'checking':
      return null;
    case 'locating':
    case 'no-fix':
      return (
        <Message
          {...(status === 'no-fix' ? text.noFix : { title: text.locating })}
        >
          <Shimmer label={text.locating} />
          {children}
        </Message>
      );
    case 'unsupported':
      return <Message {...text.unsupported}>{children}</Message>;
    case 'switched-off':
      return (
        <Message {...text.switchedOff}>
          <Button
            label={text.openSettings}
            onPress={() => openSettings('location-switch')}
          />
          {children}
        </Message>
      );
    case 'unasked':
    case 'refused':
    case 'denied':
      return (
        <Message testID="permission-card" {...text.permission[status]}>
          {status !== 'denied' && (
            <Button
              label={text.askPermission}
              onPress={() => void locator.askPermission()}
            />
          )}
          {status !== 'unasked' && (
            <Button
              kind={status === 'denied' ? 'primary' : 'secondary'}
              label={text.openSettings}
              onPress={() => openSettings()}
            />
          )}
          {children}
        </Message>
      );
  }
}
