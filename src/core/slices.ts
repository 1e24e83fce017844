/** Half a frame, which leaves the other half for touches and drawing. */
const SLICE_MS = 8;

/** Pausing has a cost of its own, so a step takes this many items. */
const ITEMS_PER_STEP = 64;

/** Long work, written as a generator that yields wherever it may be paused. */
export type Work<T> = Generator<void, T, void>;

/** Visits every item, and lets the work pause after every few. */
export function* eachInSteps<T>(
  items: readonly T[],
  visit: (item: T, index: number) => void,
): Work<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items
      .slice(start, start + ITEMS_PER_STEP)
      .forEach((item, offset) => visit(item, start + offset));
    yield;
  }
}

/** Does the work in short slices, and lets the screen answer between them. */
export async function runInSlices<T>(work: Work<T>): Promise<T> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    const deadline = Date.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
  }
}

/** Does the work without a pause, for small inputs, scripts and tests. */
export function runAtOnce<T>(work: Work<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
