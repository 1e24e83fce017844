import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/core/core-context';
import type { FailureCause } from '@/core/result';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { Shimmer } from '@/core/ui/shimmer';
import { MAX_STOPS } from '../domain/stop-directory';
import { useBus, useOpenStopList } from './bus-context';

/** Why there is no stop list. */
interface Absence {
  status: 'offline' | 'downloading' | 'failed';
  title: string;
  detail: string;
}

const describeFailure = (cause: FailureCause): string =>
  cause === 'too-large'
    ? strings.stopList.tooLarge(MAX_STOPS)
    : `${strings.causes[cause]} ${strings.stopList.retrying}`;

/** Gives `null` once there is a list, and while a stored one is being read. */
export function useStopListAbsence(): Absence | null {
  const state = useStore(useBus().directory.store);
  const isOnline = useIsOnline();
  const text = strings.stopList;
  useOpenStopList();

  if (state.status === 'ready' || state.status === 'opening') return null;
  if (!isOnline) {
    return {
      status: 'offline',
      title: text.offline,
      detail: text.offlineDetail,
    };
  }
  return state.status === 'failed'
    ? {
        status: 'failed',
        title: text.failed,
        detail: describeFailure(state.cause),
      }
    : {
        status: 'downloading',
        title: text.loading,
        detail: text.progress(state.rowCount),
      };
}

/** Says why there is no stop list yet. It shows nothing once there is one. */
export function DirectoryStatus(): ReactElement | null {
  const { directory } = useBus();
  const absence = useStopListAbsence();
  if (!absence) return null;

  return (
    <Message title={absence.title} detail={absence.detail}>
      {absence.status === 'downloading' && <Shimmer label={absence.title} />}
      {absence.status === 'failed' && (
        <Button label={strings.retry} onPress={() => void directory.sync()} />
      )}
    </Message>
  );
}
