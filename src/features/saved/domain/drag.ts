// The geometry of reordering. Lengths are in points, from the content's top.

/** Where a card lies in the list. */
export interface Slot {
  id: string;
  y: number;
  height: number;
}

const EDGE_ZONE = 72;
const TOP_SPEED_PER_MS = 1.8;

export const slotAt = (slots: readonly Slot[], y: number): Slot | undefined =>
  slots.find((slot) => slot.y <= y && y < slot.y + slot.height);

/** Points a millisecond to scroll by: faster the deeper the finger is in an edge. */
export function edgeSpeed(fingerY: number, viewHeight: number): number {
  const depth = (distance: number): number =>
    Math.min(Math.max(1 - distance / EDGE_ZONE, 0), 1) ** 2;
  return (depth(viewHeight - fingerY) - depth(fingerY)) * TOP_SPEED_PER_MS;
}

/** Where a held card would land, and how far each card in its way steps aside. */
export interface Gap {
  index: number;
  shifts: Record<string, number>;
}

/**
 * The gap for a card held with its top at `top`.
 *
 * It passes another card when its leading edge crosses that card's middle, so
 * a tall card can pass a short one at either end of the list.
 */
export function gapFor(slots: readonly Slot[], id: string, top: number): Gap {
  const from = slots.findIndex((slot) => slot.id === id);
  const height = slots[from]?.height ?? 0;
  const gap: Gap = { index: from, shifts: {} };
  for (const [index, slot] of slots.entries()) {
    const middle = slot.y + slot.height / 2;
    if (index < from && top < middle) {
      gap.index -= 1;
      gap.shifts[slot.id] = height;
    } else if (index > from && top + height > middle) {
      gap.index += 1;
      gap.shifts[slot.id] = -height;
    }
  }
  return gap;
}
