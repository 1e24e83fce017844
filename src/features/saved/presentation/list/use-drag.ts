import type { FlashListRef } from '@shopify/flash-list';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { edgeSpeed, slotAt, type Slot } from '../../domain/drag';
import type { SavedItem } from '../../domain/saved-item';
import { useSaved } from '../saved-context';
import type { GestureGuard } from './use-gesture-guard';

const LONG_PRESS_MS = 350;

/** Or a slow scroll that lands exactly on the pan's slop would lift a card. */
const OUT_OF_REACH = 1000;

/** A slow frame must not fling the list. */
const LONGEST_FRAME_MS = 50;

/** The gap that the other cards leave for the lifted one. */
export interface Gap {
  from: number;
  to: number;
  height: number;
}

export interface Lifted {
  item: SavedItem;
  index: number;
  /** Where the finger landed in the list's view, and how far down the card. */
  startY: number;
  grip: number;
}

export interface Drag {
  gesture: PanGesture;
  lifted: Lifted | null;
  fingerY: SharedValue<number>;
  gap: SharedValue<Gap | null>;
}

type List = FlashListRef<SavedItem>;

const slotsOf = (list: List): Slot[] =>
  (list.props.data ?? []).flatMap((_, index) => list.getLayout(index) ?? []);

const contentY = (list: List, viewY: number): number =>
  viewY + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();

/**
 * Long-press and drag to reorder.
 *
 * The gesture belongs to the list, not to a card, because FlashList recycles a
 * card that scrolls away. React renders at the lift and the drop; the frames
 * between move shared values only.
 */
export function useDrag(
  listRef: RefObject<List | null>,
  guard: GestureGuard,
): Drag {
  const saved = useSaved();
  const [lifted, setLifted] = useState<Lifted | null>(null);
  const held = useRef<Lifted | null>(null);
  const fingerY = useSharedValue(0);
  const gap = useSharedValue<Gap | null>(null);

  const gesture = useMemo(() => {
    function lift(startY: number): void {
      const list = listRef.current;
      if (!list) return;
      const slots = slotsOf(list);
      const y = contentY(list, startY);
      const index = slotAt(slots, y);
      const [slot, item] = [slots[index], list.props.data?.[index]];
      if (!slot || !item || y < slot.y || y > slot.y + slot.height) return;

      guard.begin();
      impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
      held.current = { item, index, startY, grip: y - slot.y };
      setLifted(held.current);
    }

    function drop(endY: number, isReleased: boolean): void {
      const [list, card] = [listRef.current, held.current];
      if (!list || !card) return;
      held.current = null;
      if (isReleased) saved.move(card.item.id, gapAt(list, card, endY).to);
      setLifted(null);
      guard.end();
    }

    return Gesture.Pan()
      .withTestId('saved-drag')
      .activateAfterLongPress(LONG_PRESS_MS)
      .minDistance(OUT_OF_REACH)
      .maxPointers(1)
      .onStart(({ y }) => {
        fingerY.set(y);
        scheduleOnRN(lift, y);
      })
      .onUpdate(({ y }) => fingerY.set(y))
      .onEnd(({ y }, isReleased) => scheduleOnRN(drop, y, isReleased));
  }, [listRef, guard, saved, fingerY]);

  // In the same commit as the new order, so that no card moves twice.
  useLayoutEffect(() => {
    if (!lifted) gap.set(null);
  }, [lifted, gap]);

  useEffect(() => {
    const list = listRef.current;
    if (!lifted || !list) return;
    let offset = list.getAbsoluteLastScrollOffset();
    let previousTime: number | undefined;
    let previousGap: Gap | undefined;

    let frame = requestAnimationFrame(function follow(time) {
      const y = fingerY.get();
      const elapsed = Math.min(time - (previousTime ?? time), LONGEST_FRAME_MS);
      previousTime = time;

      // A card lifted near an edge stays put until it is pulled that way.
      const viewHeight = list.getWindowSize().height;
      const speed = edgeSpeed(y, viewHeight);
      if (speed * (y - lifted.startY) > 0) {
        const end =
          list.getFirstItemOffset() +
          list.getChildContainerDimensions().height -
          viewHeight;
        offset = Math.max(Math.min(offset + speed * elapsed, end), 0);
        list.scrollToOffset({ offset, animated: false });
      }

      const next = gapAt(list, lifted, y);
      if (next.to !== previousGap?.to || next.height !== previousGap.height) {
        gap.set((previousGap = next));
      }
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [lifted, listRef, fingerY, gap]);

  return { gesture, lifted, fingerY, gap };
}

/** Measured anew each time, as a refresh can change a card's height. */
function gapAt(list: List, { index, grip }: Lifted, fingerY: number): Gap {
  const slots = slotsOf(list);
  const height = slots[index]?.height ?? 0;
  const middle = contentY(list, fingerY) - grip + height / 2;
  return { from: index, to: slotAt(slots, middle), height };
}
