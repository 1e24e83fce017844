import type { ReactElement } from 'react';
import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Callout } from '@/core/ui/callout';
import { SectionTitle } from '@/core/ui/section-title';
import {
  useRoutes,
  useRoutesState,
} from '@/features/bus/presentation/routes-context';

/** Says why a bus number finds no bus yet. */
export function RoutesNote(): ReactElement | null {
  const { status } = useRoutesState();
  const { retry } = useRoutes();
  const isOnline = useIsOnline();
  const text = strings.routes;

  if (status === 'ready') return null;
  if (!isOnline) return <Callout title={text.offline} />;
  if (status === 'loading') return <SectionTitle>{text.loading}</SectionTitle>;
  return (
    <Callout title={text.failed}>
      <Button kind="link" label={strings.retry} onPress={retry} />
    </Callout>
  );
}
