import type { Notices } from '@/core/notices';
import { strings } from '@/core/strings';
import { MAX_SAVED } from '../domain/saved-item';
import type { Refusal, SavedList } from '../domain/saved-list';

/** The topic of the notice that follows a save and offers the next step. */
export const JUST_SAVED = 'just-saved';

export const describeRefusal = (reason: Refusal): string =>
  reason === 'full'
    ? strings.saved.full(MAX_SAVED)
    : strings.saved.locked[reason];

/** Says why a save or an undo was refused. */
export function showRefusal(notices: Notices, reason: Refusal): void {
  notices.show({ topic: 'save-refused', text: describeRefusal(reason) });
}

/** Tells of each change that cannot be stored, but not of each retry. */
function reportFailedWrites(list: SavedList, notices: Notices): void {
  list.store.subscribe(({ unstoredCount }, previous) => {
    if (unstoredCount === previous.unstoredCount) return;
    if (unstoredCount === 0) return notices.dismiss('write-failed');
    notices.dismiss(JUST_SAVED);
    notices.show({ topic: 'write-failed', text: strings.saved.writeFailed });
  });
}

/** After several deletes, each Undo brings back the latest and offers the next. */
function offerUndo(list: SavedList, notices: Notices): void {
  function undo(): void {
    if (!list.undo()) showRefusal(notices, 'full');
  }

  list.store.subscribe(({ undoables }, previous) => {
    if (undoables === previous.undoables) return;
    const latest = undoables.at(-1);
    if (!latest) return notices.dismiss('undo');
    notices.dismiss(JUST_SAVED);
    notices.show({
      topic: 'undo',
      text:
        'item' in latest
          ? strings.saved.removed(latest.title)
          : strings.saved.added(latest.added.length),
      action: { label: strings.saved.undo, run: undo },
      onExpire: list.forgetUndoables,
    });
  });
}

/** Offers Undo and reports failed writes, on any screen. */
export function connectSavedNotices(list: SavedList, notices: Notices): void {
  reportFailedWrites(list, notices);
  offerUndo(list, notices);
}
