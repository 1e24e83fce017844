// The geometry of reordering. Lengths are in points, from the content's top.

export interface Slot {
  y: number;
  height: number;
}

const EDGE_ZONE = 72;
const TOP_SPEED_PER_MS = 1.8;

/** The slot that a point is in; the first or last one if it is outside. */
export function slotAt(slots: readonly Slot[], y: number): number {
  const index = slots.findIndex((slot) => y < slot.y + slot.height);
  return index === -1 ? slots.length - 1 : index;
}

/** Points a millisecond to scroll by: faster the deeper the finger is in an edge. */
export function edgeSpeed(fingerY: number, viewHeight: number): number {
  const depth = (distance: number): number =>
    Math.min(Math.max(1 - distance / EDGE_ZONE, 0), 1) ** 2;
  return (depth(viewHeight - fingerY) - depth(fingerY)) * TOP_SPEED_PER_MS;
}

/** Which way a card steps aside, -1, 0 or 1, while one moves `from` `to`. */
export function stepAside(index: number, from: number, to: number): number {
  'worklet';
  if (from < index && index <= to) return -1;
  return to <= index && index < from ? 1 : 0;
}
