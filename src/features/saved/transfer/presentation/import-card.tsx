import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { strings } from '@/core/strings';
import { Callout } from '@/core/ui/callout';
import { Card } from '@/core/ui/card';
import { IconButton } from '@/core/ui/icon-button';
import { Text } from '@/core/ui/text';
import { TextField } from '@/core/ui/text-field';
import { MAX_LABEL_LENGTH } from '../../domain/label';
import {
  MAX_TEXT_LENGTH,
  MAX_TEXT_PLACES,
  readListText,
  type TextProblem,
} from '../domain/list-text';
import { ImportPreview } from './import-preview';

/** A keyboard can enter a whole word at once. */
const LONGEST_TYPED_CHANGE = 20;

function describeProblem(problem: TextProblem): string {
  const text = strings.transfer;
  switch (problem.cause) {
    case 'too-large':
      return text.tooLarge(MAX_TEXT_LENGTH, MAX_TEXT_PLACES);
    case 'damaged':
      return text.damaged(problem.place);
    case 'label-too-long':
      return text.labelTooLong(problem.place, MAX_LABEL_LENGTH);
    default:
      return text.problems[problem.cause];
  }
}

/** Takes pasted text, and shows what it would add or why it cannot be used. */
export function ImportCard(): ReactElement {
  const [pasted, setPasted] = useState('');
  const reading = pasted.trim() ? readListText(pasted) : null;
  const clear = (): void => setPasted('');
  const text = strings.transfer;

  function change(next: string): void {
    // After a paste, the keyboard would only hide the answer under the field.
    if (next.length - pasted.length > LONGEST_TYPED_CHANGE) Keyboard.dismiss();
    setPasted(next);
  }

  return (
    <Card>
      <Text role="heading" size="headline" bold>
        {text.receive}
      </Text>
      <Text color="secondary">{text.receiveDetail}</Text>
      {/* One line is enough, as the format ignores line breaks. */}
      <TextField
        testID="import-field"
        label={text.field}
        placeholder={text.placeholder}
        value={pasted}
        onChangeText={change}
        autoCapitalize="none"
        autoCorrect={false}
        after={
          pasted !== '' && (
            <IconButton
              plain
              glyph={X}
              color="secondary"
              label={text.clear}
              onPress={clear}
            />
          )
        }
      />
      {reading &&
        ('places' in reading ? (
          <ImportPreview places={reading.places} onAllAdded={clear} />
        ) : (
          <View role="alert" testID="import-problem">
            <Callout title={describeProblem(reading)} />
          </View>
        ))}
    </Card>
  );
}
