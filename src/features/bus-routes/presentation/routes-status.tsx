import type { ReactElement } from 'react';
import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import {
  useRoutes,
  useRoutesState,
} from '@/features/bus/presentation/routes-context';

/** Says why there are no routes yet. */
export function RoutesStatus(): ReactElement {
  const { retry } = useRoutes();
  const state = useRoutesState();
  const isOnline = useIsOnline();
  const text = strings.routes;

  const isOpening = state.status === 'loading' && !state.isDownloading;
  if (!isOnline && !isOpening) {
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
