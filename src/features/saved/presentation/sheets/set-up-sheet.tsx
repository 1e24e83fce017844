import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Callout } from '@/core/ui/callout';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { Text } from '@/core/ui/text';
import { hasRoomFor } from '../../domain/edits';
import type { Place } from '../../domain/saved-item';
import type { Refusal, SavedState } from '../../domain/saved-list';
import { useSaved, useSavedItem } from '../saved-context';
import { describeRefusal, JUST_SAVED } from '../saved-notices';
import { useItemNames } from '../use-place-name';
import { BusPicker } from './bus-picker';
import { LabelField } from './label-field';

interface SetUpSheetProps {
  control: SheetControl;
  place: Place;
  /** Opens with the keyboard up. */
  startsAtLabel?: boolean;
}

function refusalOf(
  { status, items }: SavedState,
  place: Place,
): Refusal | null {
  if (status !== 'ready' && status !== 'loading') return status;
  return hasRoomFor(items, place) ? null : 'full';
}

/**
 * A place's label and, at a stop, its buses.
 *
 * Opening it stores nothing. The first change to an unsaved place saves it.
 */
export function SetUpSheet({
  control,
  place,
  startsAtLabel,
}: SetUpSheetProps): ReactElement {
  const list = useSaved();
  const { notices } = useCore();
  const item = useSavedItem(place);
  const { name, listedName } = useItemNames(item ?? place);
  const field = useRef<TextInput>(null);
  const [isLabelTooLong, setLabelTooLong] = useState(false);
  // Notices wait behind a sheet, so the sheet itself says what went wrong.
  const refusal = useStore(list.store, (state) => refusalOf(state, place));
  const isUnstored = useStore(list.store, (state) => state.unstoredCount > 0);
  const isStop = place.kind === 'bus_stop';
  const text = strings.saved;

  // However the sheet was opened, the notice that offers it has done its job.
  useEffect(() => notices.dismiss(JUST_SAVED), [notices]);

  async function saveAnd(change: () => void): Promise<void> {
    if (
      item ||
      (await list.save({ ...place, savedName: listedName })) === 'saved'
    )
      change();
  }

  return (
    <Sheet
      control={control}
      title={isStop ? text.myBuses : text.rename}
      subtitle={dotted(name, isStop && place.refId)}
      layout="tall"
      // Focusing a field that is still off screen would scroll the page to it.
      onOpened={() => startsAtLabel && field.current?.focus()}
      // A stray swipe must not throw away a label that cannot be kept yet.
      isSticky={isLabelTooLong}
    >
      {refusal && <Callout title={describeRefusal(refusal)} />}
      <LabelField
        ref={field}
        label={item?.label ?? ''}
        isOpen={control.phase === 'open'}
        onChange={(typed) => saveAnd(() => list.rename(place, typed))}
        onTooLong={setLabelTooLong}
        onDone={control.close}
      />
      {isUnstored && (
        <Callout title={text.writeFailed} detail={text.writeFailedDetail} />
      )}
      {isStop && (
        <>
          <Text color="secondary">{text.pickHint}</Text>
          <BusPicker
            code={place.refId}
            picked={item?.services ?? []}
            onPick={(serviceNo, isPicked) =>
              saveAnd(() => list.pick(place, serviceNo, isPicked))
            }
          />
        </>
      )}
    </Sheet>
  );
}
