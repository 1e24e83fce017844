import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Button } from '@/core/ui/button';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import { TextField } from '@/core/ui/text-field';
import { MAX_LABEL_LENGTH, parseLabel } from '../../domain/label';

interface LabelFieldProps {
  ref: Ref<TextInput>;
  label: string;
  /** What was typed is handed over as soon as this turns false. */
  isOpen: boolean;
  onChange(typed: string): void;
  onTooLong(isTooLong: boolean): void;
  onDone(): void;
}

/**
 * Edits a label, and keeps it however the sheet is left. One that is too long
 * is refused, never cut.
 */
export function LabelField({
  ref,
  label,
  isOpen,
  onChange,
  onTooLong,
  onDone,
}: LabelFieldProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const parsed = parseLabel(typed ?? label);
  const text = strings.saved;

  function keep(): void {
    if (typed === null || parsed.isTooLong) return;
    if ((parsed.label ?? '') !== label) onChange(typed);
  }
  const keepOnLeaving = useEffectEvent(keep);
  useEffect(() => (isOpen ? () => keepOnLeaving() : undefined), [isOpen]);

  function finish(): void {
    if (!parsed.isTooLong) onDone();
  }

  return (
    <>
      <Row>
        <View style={styles.field}>
          <TextField
            ref={ref}
            testID="label-field"
            label={text.label}
            placeholder={text.labelExample}
            value={typed ?? label}
            onChangeText={(next) => {
              setTyped(next);
              onTooLong(parseLabel(next).isTooLong);
            }}
            onBlur={keep}
            onSubmitEditing={finish}
            submitBehavior="submit"
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
        <Button label={text.done} onPress={finish} />
      </Row>
      {parsed.isTooLong ? (
        <Text role="alert" size="caption" color="red" bold>
          {text.labelTooLong(MAX_LABEL_LENGTH)}
        </Text>
      ) : (
        <Text size="caption" color="secondary">
          {dotted(text.count(parsed.length, MAX_LABEL_LENGTH), text.labelHint)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
