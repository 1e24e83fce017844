import type { FlashListRef } from '@shopify/flash-list';
import { slotAt, type Slot } from '../../domain/drag';
import type { SavedItem } from '../../domain/saved-item';

export type CardList = FlashListRef<SavedItem>;

/** Measured anew each time, as a refresh can change a card's height. */
export const slotsOf = (list: CardList): Slot[] =>
  (list.props.data ?? []).flatMap(({ id }, index) => {
    const layout = list.getLayout(index);
    return layout ? { id, y: layout.y, height: layout.height } : [];
  });

/** Turns a distance from the top of the list's view into one down its content. */
export const contentY = (list: CardList, viewY: number): number =>
  viewY + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();

/** The card that a finger has landed on. */
export interface TouchedCard {
  list: CardList;
  item: SavedItem;
  /** How far down the list's view the finger is, and how far down the card. */
  viewY: number;
  grip: number;
}

export function cardAt(list: CardList, viewY: number): TouchedCard | undefined {
  const y = contentY(list, viewY);
  const slot = slotAt(slotsOf(list), y);
  const item = list.props.data?.find(({ id }) => id === slot?.id);
  return slot && item && { list, item, viewY, grip: y - slot.y };
}

/** The furthest that the list scrolls while it still fills its view. */
export const lastOffsetOf = (list: CardList): number =>
  list.getFirstItemOffset() +
  list.getChildContainerDimensions().height -
  list.getWindowSize().height;
