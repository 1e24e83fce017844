import type { Notices } from '@/core/notices';
import { strings } from '@/core/strings';
import { MAX_SAVED } from '../domain/saved-item';
import type { SavedList } from '../domain/saved-list';
import type { LockReason } from '../domain/saved-storage';

/** Says why a save or an undo was refused. */
export function showRefusal(
  notices: Notices,
  reason: 'full' | LockReason,
): void {
  notices.show({
    topic: 'save-refused',
    text:
      reason === 'full'
        ? strings.saved.full(MAX_SAVED)
        : strings.saved.locked[reason],
  });
}

/**
 * Offers Undo after a delete, and reports a failed write, on any screen.
 *
 * After several deletes, each Undo brings back the latest and offers the next.
 */
export function connectSavedNotices(list: SavedList, notices: Notices): void {
  function undo(): void {
    if (list.undo() === 'full') showRefusal(notices, 'full');
  }

  list.store.subscribe(({ removals, hasUnstoredChange }, previous) => {
    if (hasUnstoredChange && !previous.hasUnstoredChange) {
      notices.show({ topic: 'write-failed', text: strings.saved.writeFailed });
    }
    if (!hasUnstoredChange && previous.hasUnstoredChange) {
      notices.dismiss('write-failed');
    }

    if (removals === previous.removals) return;
    const latest = removals[removals.length - 1];
    if (!latest) return notices.dismiss('undo');
    notices.show({
      topic: 'undo',
      text: strings.saved.removed(latest.title),
      action: { label: strings.saved.undo, run: undo },
      onExpire: list.forgetRemovals,
    });
  });
}
