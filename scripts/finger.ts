import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from '@playwright/test';

export interface Finger {
  moveBy(x: number, y: number): Promise<void>;
  lift(): Promise<void>;
}

const STEPS = 12;
const FRAME_MS = 16;

/** Puts a real touch on the middle of an element. */
async function touch(target: Locator): Promise<Finger> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The element to touch is not on screen.');
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd') =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [point],
    });

  await send('touchStart');
  return {
    async moveBy(x, y) {
      for (let step = 0; step < STEPS; step++) {
        point.x += x / STEPS;
        point.y += y / STEPS;
        await send('touchMove');
        await sleep(FRAME_MS);
      }
    },
    lift: async () => void (await send('touchEnd')),
  };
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

/** Holds a saved card until it lifts. */
export async function liftCard(card: Locator): Promise<Finger> {
  const finger = await touch(card);
  await card.page().getByTestId('lifted-card').waitFor();
  return finger;
}
