import Star from 'lucide-react-native/icons/star';
import { useRef, type ReactElement } from 'react';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { IconButton } from '@/core/ui/icon-button';
import type { Place } from '../domain/saved-item';
import { useSaved, useSavedItem } from './saved-context';
import { showRefusal } from './saved-notices';
import { usePlaceName } from './use-place-name';

/** A second tap this soon is a slip, and must not undo the first. */
const DOUBLE_TAP_MS = 350;

/** The star on a Stop Board or Station Detail. */
export function SaveToggle(place: Place): ReactElement {
  const list = useSaved();
  const { notices } = useCore();
  const item = useSavedItem(place);
  const name = usePlaceName(place);
  const wasJustTapped = useRef(false);

  async function toggle(): Promise<void> {
    if (wasJustTapped.current) return;
    wasJustTapped.current = true;
    setTimeout(() => (wasJustTapped.current = false), DOUBLE_TAP_MS);
    if (item) return list.remove(item.id, item.label ?? name ?? item.refId);
    const outcome = await list.save(place, name);
    if (outcome !== 'saved') showRefusal(notices, outcome);
  }

  return (
    <IconButton
      testID="save-toggle"
      glyph={Star}
      filled={Boolean(item)}
      color={item ? 'green' : 'text'}
      label={item ? strings.saved.unsave : strings.saved.save}
      onPress={toggle}
    />
  );
}
