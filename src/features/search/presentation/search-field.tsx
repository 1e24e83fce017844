import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { useTextScale } from '@/core/theme/theme';
import { Icon } from '@/core/ui/icon';
import { IconButton } from '@/core/ui/icon-button';
import { TextField } from '@/core/ui/text-field';
import { useSearchServices } from './search-context';

export function SearchField({ onSubmit }: { onSubmit(): void }): ReactElement {
  const { typed } = useSearchServices();
  const value = useStore(typed);
  const input = useRef<TextInput>(null);
  const hasRoom = useTextScale() < 1.2;

  function clear(): void {
    typed.setState('');
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      testID="search-field"
      label={strings.search.field}
      placeholder={hasRoom ? strings.search.placeholder : strings.tabs.search}
      value={value}
      onChangeText={(text) => typed.setState(text)}
      onSubmitEditing={onSubmit}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={<Icon glyph={Search} color="secondary" />}
      after={
        value !== '' && (
          <IconButton
            plain
            glyph={X}
            color="secondary"
            label={strings.search.clear}
            onPress={clear}
          />
        )
      }
    />
  );
}
