import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, space, usePalette } from '../theme/theme';
import { Frosted } from './frosted';
import { Row } from './row';
import { typeStyle } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A frosted one-line field. */
export function TextField({
  label,
  before,
  after,
  ...props
}: TextFieldProps): ReactElement {
  const colors = usePalette();
  return (
    <Frosted style={styles.field}>
      <Row style={styles.content}>
        {before}
        <TextInput
          aria-label={label}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          {...props}
          style={[typeStyle('headline'), styles.input, { color: colors.text }]}
        />
        {after}
      </Row>
    </Frosted>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.slab, borderWidth: 1 },
  content: { paddingLeft: space.m, paddingRight: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    // A line height pushes a field's text off centre on iOS.
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
