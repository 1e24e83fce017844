import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useIsAfterFirstTimes } from '../core-context';
import { space } from '../theme/theme';
import { useDrawnCount } from './use-drawn-count';

/** Rows this far out of view are drawn ahead, so that a scroll meets no gap. */
const MARGIN = 250;
/** FlashList would take four passes to draw a screenful. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };
/** FlashList would scroll to follow a row whose place has changed. */
const NO_ANCHORING = { disabled: true };

interface ListProps<T> extends FlashListProps<T> {
  data: readonly T[];
  ref?: Ref<FlashListRef<T>>;
}

/** A long list, within the side margins, that shows its first rows first. */
export function List<T>({ data, ...props }: ListProps<T>): ReactElement {
  const hasMargin = useIsAfterFirstTimes();
  // FlashList shows nothing until it has measured all that it was given.
  // The count cannot be deferred: FlashList throws if its render is interrupted.
  const drawnCount = useDrawnCount(data.length);

  return (
    <FlashList
      data={data.slice(0, drawnCount)}
      drawDistance={hasMargin ? MARGIN : 0}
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
