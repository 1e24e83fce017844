import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import {
  useRoutes,
  useRoutesState,
} from '@/features/bus/presentation/routes-context';
import { useRoutesNeedNetwork } from '@/features/bus/presentation/use-routes-absence';

/** Says why there are no routes yet. */
export function RoutesStatus(): ReactElement {
  const { retry } = useRoutes();
  const state = useRoutesState();
  const needNetwork = useRoutesNeedNetwork();
  const text = strings.routes;

  if (needNetwork) {
    return <Message title={text.offline} detail={text.page.offlineDetail} />;
  }
  if (state.status === 'failed') {
    return (
      <Message title={text.failed} detail={strings.causes[state.cause]}>
        <Button label={strings.retry} onPress={retry} />
      </Message>
    );
  }
  return (
    <Message title={text.loading}>
      <Shimmer label={text.loading} />
    </Message>
  );
}
