import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Callout } from '@/core/ui/callout';
import { Text } from '@/core/ui/text';
import {
  useRoutes,
  useRoutesState,
} from '@/features/bus/presentation/routes-context';
import { useRoutesAbsence } from '@/features/bus/presentation/use-routes-absence';

/** Says why a bus number finds no bus yet. */
export function RoutesNote(): ReactElement | null {
  const { status } = useRoutesState();
  const { retry } = useRoutes();
  const absence = useRoutesAbsence();

  if (!absence) return null;
  if (status === 'loading') return <Text color="secondary">{absence}</Text>;
  return (
    <Callout title={absence}>
      <Button kind="link" label={strings.retry} onPress={retry} />
    </Callout>
  );
}
