import type { ReactElement } from 'react';
import { useCore } from '@/core/core-context';
import { openSearch, openTransfer } from '@/core/links';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { Message } from '@/core/ui/message';
import { ScrollPage } from '@/core/ui/scroll-page';
import type { LockReason } from '../domain/saved-storage';
import { useSaved } from './saved-context';

/** What Saved says when its list is empty or cannot be opened. */
export function NoCards({
  status,
}: {
  status: 'ready' | LockReason;
}): ReactElement {
  const list = useSaved();
  const { notices } = useCore();
  const text = strings.saved;

  async function startAfresh(): Promise<void> {
    if (await list.startAfresh()) return;
    notices.show({ topic: 'save-refused', text: text.notStarted });
  }

  return (
    <ScrollPage>
      {status === 'ready' ? (
        <Message title={text.empty} detail={text.emptyDetail}>
          <Button label={text.findStop} onPress={openSearch} />
          <Button kind="link" label={text.bringList} onPress={openTransfer} />
        </Message>
      ) : (
        <Message title={text.locked[status]} detail={text.lockedDetail[status]}>
          {status === 'unreadable' ? (
            <Button label={text.startAfresh} onPress={startAfresh} />
          ) : (
            <Button label={strings.retry} onPress={list.load} />
          )}
        </Message>
      )}
    </ScrollPage>
  );
}
