import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';

/** Rows this far out of view are drawn ahead, so that a scroll meets no gap. */
const MARGIN = 250;
const MARGIN_DELAY_MS = 1000;

/** FlashList would take four passes to draw a screenful. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

/** FlashList would scroll to follow a row whose place has changed. */
const NO_ANCHORING = { disabled: true };

interface ListProps<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
}

/** A long list, within the side margins, that draws what is in view first. */
export function List<T>(props: ListProps<T>): ReactElement {
  const [hasMargin, setHasMargin] = useState(false);
  const addMargin = (): void => setHasMargin(true);

  // Waits for the rows to settle, so that it never delays times or results.
  useEffect(() => {
    if (hasMargin || !props.data?.length) return;
    const timer = setTimeout(() => setHasMargin(true), MARGIN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasMargin, props.data]);

  return (
    <FlashList
      drawDistance={hasMargin ? MARGIN : 0}
      onScroll={hasMargin ? undefined : addMargin}
      overrideProps={SCREENFUL_AT_ONCE}
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
      contentContainerStyle={[styles.content, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.side },
});
