import { makeMutable, withTiming } from 'react-native-reanimated';
import { COLUMN_WIDTH } from '@/core/theme/theme';
import type { SavedItem } from '../../domain/saved-item';
import { SLIDE, type HoldStore } from './hold';
import type { Pan } from './pan-over';

const DELETE_DISTANCE = 110;

/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.08;

/** Slides a card leftwards. A short swipe springs back. */
export function startSwipe(
  item: SavedItem,
  hold: HoldStore,
  onDelete: () => void,
): Pan {
  const x = makeMutable(0);

  hold.setState({ gesture: 'swipe', item, x }, true);
  return {
    move: ({ translationX }) => x.set(Math.min(translationX, 0)),
    end({ translationX, velocityX }, isReleased) {
      const reach = translationX + velocityX * FLICK_SECONDS;
      const isDeleted = isReleased && reach < -DELETE_DISTANCE;
      x.set(withTiming(isDeleted ? -COLUMN_WIDTH : 0, SLIDE));
      // A timer always fires, whereas an animation can be cut short.
      setTimeout(() => {
        if (isDeleted) onDelete();
        hold.setState(null);
      }, SLIDE.duration);
    },
  };
}
