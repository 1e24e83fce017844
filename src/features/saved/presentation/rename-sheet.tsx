import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Button } from '@/core/ui/button';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import { Text } from '@/core/ui/text';
import { TextField } from '@/core/ui/text-field';
import { MAX_LABEL_LENGTH, parseLabel } from '../domain/label';
import type { SavedItem } from '../domain/saved-item';
import { useSaved } from './saved-context';
import { useItemNames } from './use-place-name';

/** Edits a label. One that is too long is refused, never cut. */
export function RenameSheet({
  item,
  control,
}: {
  item: SavedItem;
  control: SheetControl;
}): ReactElement {
  const list = useSaved();
  const { name } = useItemNames(item);
  const [typed, setTyped] = useState(item.label ?? '');
  const field = useRef<TextInput>(null);
  const parsed = parseLabel(typed);
  const text = strings.saved;

  function submit(): void {
    if (parsed.isTooLong) return;
    list.rename(item.id, typed);
    control.close();
  }

  return (
    <Sheet
      control={control}
      title={text.rename}
      subtitle={dotted(name, item.kind === 'bus_stop' && item.refId)}
      layout="tall"
      // Focusing a field that is still off screen would scroll the page to it.
      onOpened={() => field.current?.focus()}
      // A stray swipe must not throw typed text away.
      isSticky={typed !== (item.label ?? '')}
    >
      <TextField
        ref={field}
        testID="label-field"
        label={text.label}
        placeholder={name}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        returnKeyType="done"
        selectTextOnFocus
      />
      {parsed.isTooLong ? (
        <Text role="alert" size="caption" color="red" bold>
          {text.labelTooLong(MAX_LABEL_LENGTH)}
        </Text>
      ) : (
        <Text size="caption" color="secondary">
          {dotted(text.count(parsed.length, MAX_LABEL_LENGTH), text.labelHint)}
        </Text>
      )}
      <Button label={text.saveLabel} onPress={submit} />
    </Sheet>
  );
}
