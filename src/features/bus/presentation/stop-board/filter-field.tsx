import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { strings } from '@/core/strings';
import {
  MAX_TEXT_SCALE,
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
  usePalette,
} from '@/core/theme/theme';
import { IconButton } from '@/core/ui/icon-button';
import { typeStyle } from '@/core/ui/text';

/** No stop's name or road is longer. */
const LONGEST_QUERY = 40;

interface FilterFieldProps {
  value: string;
  isNarrow: boolean;
  onFocus(): void;
  onChange(value: string): void;
}

export function FilterField({
  value,
  isNarrow,
  onFocus,
  onChange,
}: FilterFieldProps): ReactElement {
  const styles = useStyles();
  const text = strings.bus.filter;
  return (
    <View style={styles.field}>
      <TextInput
        testID="board-filter"
        aria-label={text.label}
        placeholder={isNarrow ? text.shortPlaceholder : text.placeholder}
        placeholderTextColor={usePalette().secondary}
        value={value}
        onFocus={onFocus}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[typeStyle('body'), styles.input]}
      />
      {value !== '' && (
        <IconButton
          plain
          glyph={X}
          size={18}
          color="secondary"
          label={text.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors, textScale) => ({
  field: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    // With large text, My buses drops to a line of its own.
    flexBasis: 150 * textScale,
    borderRadius: radius.slab,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.m,
    color: colors.text,
    // A line height pushes a field's text off centre on iOS.
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
