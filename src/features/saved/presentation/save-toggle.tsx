import { useFocusEffect } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useRef, type ReactElement } from 'react';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { IconButton } from '@/core/ui/icon-button';
import { useSheetControl } from '@/core/ui/sheet/control';
import type { Removal } from '../domain/edits';
import { findPlace, isSamePlace, type Place } from '../domain/saved-item';
import { useSaved, useSavedItem } from './saved-context';
import { JUST_SAVED, showRefusal } from './saved-notices';
import { SetUpSheet } from './sheets/set-up-sheet';
import { useItemNames } from './use-place-name';

/** A second tap this soon is a slip, and must not undo the first. */
const DOUBLE_TAP_MS = 350;

/**
 * The star on a Stop Board or Station Detail.
 *
 * For as long as its page is open, turning it off and on again loses nothing.
 */
export function SaveToggle(place: Place): ReactElement {
  const list = useSaved();
  const { notices } = useCore();
  const sheet = useSheetControl();
  const item = useSavedItem(place);
  const { title, listedName } = useItemNames(item ?? place);
  const wasJustTapped = useRef(false);
  const lastRemoval = useRef<Removal>(undefined);

  // The offer opens this page's sheet, so it leaves with the page.
  useFocusEffect(() => () => notices.dismiss(JUST_SAVED));

  function offerSetUp(): void {
    const saved = findPlace(list.store.getState().items, place);
    if (saved?.label || saved?.services.length) return;
    notices.show({
      topic: JUST_SAVED,
      text: strings.saved.justSaved,
      action: { label: strings.saved.setUp[place.kind], run: sheet.open },
    });
  }

  async function save(): Promise<void> {
    const removal = lastRemoval.current;
    const outcome =
      removal && isSamePlace(removal.item, place)
        ? list.restore(removal)
        : await list.save({ ...place, savedName: listedName });
    if (outcome === 'saved') offerSetUp();
    else showRefusal(notices, outcome);
  }

  function toggle(): void {
    if (wasJustTapped.current) return;
    wasJustTapped.current = true;
    setTimeout(() => (wasJustTapped.current = false), DOUBLE_TAP_MS);
    if (item) lastRemoval.current = list.remove(item, title);
    else void save();
  }

  return (
    <>
      <IconButton
        testID="save-toggle"
        glyph={Star}
        filled={Boolean(item)}
        color={item ? 'amber' : 'text'}
        label={item ? strings.saved.unsave : strings.saved.save}
        onPress={toggle}
      />
      {sheet.phase !== 'closed' && <SetUpSheet control={sheet} place={place} />}
    </>
  );
}
