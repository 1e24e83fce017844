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
  /** For a FlashList, whose rows space themselves. */
  list: { paddingHorizontal: space.side },
  footer: { gap: space.s, paddingVertical: space.s },
});

/** Has FlashList draw a screenful in one pass, where it would take four. */
export const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 8 };

/** Stops a FlashList from scrolling to follow a row whose place has changed. */
export const NO_ANCHORING = { disabled: true };
