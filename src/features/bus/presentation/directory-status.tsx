import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/core/core-context';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import { MAX_STOPS } from '../domain/download-stops';
import { useBus } from './bus-context';

/** Says why there is no stop list yet. It shows nothing once there is one. */
export function DirectoryStatus(): ReactElement | null {
  const { directory } = useBus();
  const state = useStore(directory.store);
  const isOnline = useIsOnline();
  const text = strings.stopList;

  if (state.status === 'ready' || state.status === 'opening') return null;
  if (!isOnline) {
    return <Message title={text.offline} detail={text.offlineDetail} />;
  }
  if (state.status === 'downloading') {
    return (
      <Message title={text.loading} detail={text.progress(state.stopCount)}>
        <Shimmer label={text.loading} />
      </Message>
    );
  }
  return (
    <Message
      title={text.failed}
      detail={
        state.cause === 'too-large'
          ? text.tooLarge(MAX_STOPS)
          : strings.causes[state.cause]
      }
    >
      <Button label={strings.retry} onPress={() => void directory.sync()} />
    </Message>
  );
}
