import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import isEqual from 'fast-deep-equal';
import { makeMutable } from 'react-native-reanimated';
import { edgeSpeed, gapFor, type Gap } from '../../domain/drag';
import type { SavedList } from '../../domain/saved-list';
import type { HoldStore } from './hold';
import {
  contentY,
  lastOffsetOf,
  slotsOf,
  type TouchedCard,
} from './list-geometry';
import type { Pan } from './pan-over';

/** A slow frame must not fling the list. */
const LONGEST_FRAME_MS = 50;

/** Lifts a card, scrolls at the edges, and stores where it drops. */
export function startDrag(
  { list, item, viewY: startY, grip }: TouchedCard,
  hold: HoldStore,
  saved: SavedList,
): Pan {
  const top = makeMutable(startY - grip);
  const shifts = makeMutable<Gap['shifts']>({});
  let fingerY = startY;
  let offset = list.getAbsoluteLastScrollOffset();
  let shownShifts: Gap['shifts'] = {};
  let previousTime: number | undefined;

  const gapAt = (y: number): Gap =>
    gapFor(slotsOf(list), item.id, contentY(list, y - grip));

  function scrollAtEdge(elapsed: number): void {
    const speed = edgeSpeed(fingerY, list.getWindowSize().height);
    // A card lifted near an edge stays put until it is pulled that way.
    if (speed * (fingerY - startY) <= 0) return;
    const end = lastOffsetOf(list);
    offset = Math.max(Math.min(offset + speed * elapsed, end), 0);
    list.scrollToOffset({ offset, animated: false });
  }

  let frame = requestAnimationFrame(function follow(time) {
    if (!hold.getState()) return;
    scrollAtEdge(Math.min(time - (previousTime ?? time), LONGEST_FRAME_MS));
    previousTime = time;
    const gap = gapAt(fingerY);
    if (!isEqual(gap.shifts, shownShifts)) shifts.set(gap.shifts);
    shownShifts = gap.shifts;
    frame = requestAnimationFrame(follow);
  });

  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  hold.setState({ gesture: 'drag', item, top, shifts }, true);
  return {
    move({ y }) {
      fingerY = y;
      top.set(y - grip);
    },
    end({ y }, isReleased) {
      cancelAnimationFrame(frame);
      if (isReleased) saved.moveTo(item, gapAt(y).index);
      hold.setState(null);
    },
  };
}
