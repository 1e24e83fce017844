// Real touches, through the browser's own input, for tests and the benchmark.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Finger {
  /** Fewer steps make a quicker move. */
  moveBy(x: number, y: number, steps?: number): Promise<void>;
  lift(): Promise<void>;
}

type Touch = 'touchStart' | 'touchMove' | 'touchEnd';

const STEPS = 12;
const FRAME_MS = 16;

async function screenOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async (type: Touch, point: Point): Promise<void> =>
    void (await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [point],
    }));
}

export async function middleOf(target: Locator): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The element to touch is not on screen.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down, on whatever is there. */
export async function touchAt(page: Page, start: Point): Promise<Finger> {
  const send = await screenOf(page);
  const point = { ...start };
  await send('touchStart', point);
  return {
    async moveBy(x, y, steps = STEPS) {
      for (let step = 0; step < steps; step++) {
        point.x += x / steps;
        point.y += y / steps;
        await send('touchMove', point);
        await sleep(FRAME_MS);
      }
    },
    lift: () => send('touchEnd', point),
  };
}

const touch = async (target: Locator): Promise<Finger> =>
  touchAt(target.page(), await middleOf(target));

/** Taps one spot twice. Like a thumb, it does not wait for a busy page. */
export async function doubleTapAt(
  page: Page,
  point: Point,
  gapMs: number,
): Promise<void> {
  const send = await screenOf(page);
  const tap = () =>
    Promise.all([send('touchStart', point), send('touchEnd', point)]);
  await Promise.all([tap(), sleep(gapMs).then(tap)]);
}

/** Touches and moves, and leaves the finger down. */
export async function startSwipe(
  target: Locator,
  x: number,
  y = 0,
): Promise<Finger> {
  const finger = await touch(target);
  await finger.moveBy(x, y);
  return finger;
}

export async function swipe(target: Locator, x: number, y = 0): Promise<void> {
  const finger = await startSwipe(target, x, y);
  await finger.lift();
}

/** Saved adds its gestures once its first times are drawn. */
export async function waitForGestures(page: Page): Promise<void> {
  await page.getByTestId('saved-gestures').waitFor({ state: 'attached' });
}

/** Holds a saved card until it lifts. */
export async function liftCard(card: Locator): Promise<Finger> {
  await waitForGestures(card.page());
  const finger = await touch(card);
  await card.page().getByTestId('lifted-card').waitFor();
  return finger;
}
