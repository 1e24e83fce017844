import type { ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../theme/theme';

/** A browser scrolls by keyboard only what can take the focus. */
const keyboardScrollable: Pick<ScrollViewProps, 'tabIndex'> =
  Platform.OS === 'web' ? { tabIndex: 0 } : {};

/** A short page that scrolls, within the side margins. */
export function ScrollPage(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...keyboardScrollable}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.content}
      {...props}
    />
  );
}

export const pageStyles = StyleSheet.create({
  content: { gap: space.s, padding: space.side, paddingTop: 0 },
  footer: { gap: space.s, paddingVertical: space.s },
});
