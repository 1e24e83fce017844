// What the monkey can do. Each move gives the change that it asked for.
import type { Page } from '@playwright/test';
import { doubleTapAt, middleOf, touchAt } from '../../scripts/finger';
import { expect } from '../support/fixtures';
import { deleting, moving, unchanged, undoing, type Change } from './model';

export interface Monkey {
  page: Page;
  below(limit: number): number;
  /** Where the last touch landed. A hurried thumb often comes down there again. */
  lastY: number;
}

/** Counts clicks, and notes the card under each touch, which only the page can know in time. */
export const watchTouches = (page) =>
  page.addInitScript(() => {
    window.clicks = 0;
    addEventListener('click', () => (window.clicks += 1), true);
    addEventListener(
      'pointerdown',
      ({ target }) => {
        const card = target.closest('[data-testid^="saved-item-"]');
        window.touched = card?.dataset.testid.slice('saved-item-'.length);
      },
      true,
    );
  });

const touchedCard = (page) => page.evaluate(() => window.touched);

/** Each drawn card's place on screen, from top to bottom. */
export const cardBoxes = (page) =>
  page.getByTestId(/^saved-item-/).evaluateAll((cards) =>
    cards
      .map((card) => ({
        refId: card.dataset.testid.slice('saved-item-'.length),
        opacity: getComputedStyle(card).opacity,
        ...card.getBoundingClientRect().toJSON(),
      }))
      .sort((a, b) => a.top - b.top),
  );

async function anyCard({ page, below }: Monkey) {
  const boxes = await cardBoxes(page);
  return boxes[below(boxes.length)];
}

async function touchAnyCard(monkey: Monkey) {
  const { page, below, lastY } = monkey;
  const boxes = await cardBoxes(page);
  const card =
    (below(2) && boxes.find(({ bottom }) => lastY < bottom)) ||
    (await anyCard(monkey));
  monkey.lastY = card.top + 8 + below(card.height - 16);
  return touchAt(page, { x: 250 + below(60), y: monkey.lastY });
}

async function swipeAway(monkey: Monkey): Promise<Change> {
  const finger = await touchAnyCard(monkey);
  await finger.moveBy(-220, monkey.below(12), 4);
  await finger.lift();
  return deleting(await touchedCard(monkey.page));
}

async function swipeBack(monkey: Monkey): Promise<Change> {
  const finger = await touchAnyCard(monkey);
  await finger.moveBy(-160, 0, 3);
  await finger.moveBy(130, 0, 5);
  await finger.lift();
  return unchanged;
}

async function drag(monkey: Monkey): Promise<Change> {
  const { page } = monkey;
  const finger = await touchAnyCard(monkey);
  const refId = await touchedCard(page);
  const lifted = page.getByTestId('lifted-card');
  const isLifted = await lifted.waitFor({ timeout: 2000 }).then(
    () => true,
    () => false,
  );
  if (!isLifted) {
    // Sliding off keeps the long press from ending as a tap.
    await finger.moveBy(60, 0, 2);
    await finger.lift();
    return moving(refId, () => 0);
  }

  const boxes = await cardBoxes(page);
  const held = boxes.find((box) => box.refId === refId);
  expect(boxes.filter(({ opacity }) => opacity === '0')).toEqual([held]);
  const target = await anyCard(monkey);
  const middle = (await middleOf(lifted)).y;
  const end =
    target.top < held.top
      ? target.top + held.height / 2
      : target.bottom - held.height / 2;
  await finger.moveBy(monkey.below(40), end - middle, 4);
  await finger.lift();
  return moving(refId, (order) => order.indexOf(target.refId));
}

/** Chromium spends a tap on stopping a fling, so this taps until it makes a click. */
async function tapOnceOrTwice({ page, below }: Monkey, target): Promise<void> {
  const gapMs = below(2) && 40 + below(260);
  const clicks = () => page.evaluate(() => window.clicks);
  const before = await clicks();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await expect(async () => {
    if (gapMs) await doubleTapAt(page, await middleOf(target), gapMs);
    else await target.tap();
    await expect.poll(clicks, { timeout: 1000 }).toBeGreaterThan(before);
  }).toPass({ timeout: 15_000 });
}

/** Taps aim at things by name, so they wait for a swiped card to go. */
const endOfSwipe = (page) => expect(page.getByText('Delete')).toHaveCount(0);

async function stillCard(monkey: Monkey) {
  await endOfSwipe(monkey.page);
  const { refId } = await anyCard(monkey);
  return { refId, card: monkey.page.getByTestId(`saved-item-${refId}`) };
}

async function useMenu(monkey: Monkey): Promise<Change> {
  const { page, below } = monkey;
  const { refId, card } = await stillCard(monkey);
  await tapOnceOrTwice(monkey, card.getByLabel(/^Options for/));
  const menu = page.getByRole('dialog');
  await menu.waitFor();
  const actions = await menu.getByText(/^(Move|Delete)/).allTextContents();
  const action = actions[below(actions.length)];
  await tapOnceOrTwice(monkey, menu.getByRole('button', { name: action }));
  if (action === 'Delete') return deleting(refId);
  const step = action === 'Move up' ? -1 : 1;
  return moving(refId, (order) => order.indexOf(refId) + step);
}

async function openAndReturn(monkey: Monkey): Promise<Change> {
  const { page } = monkey;
  const { refId, card } = await stillCard(monkey);
  await tapOnceOrTwice(monkey, card.getByText(`Card ${refId}`));
  await expect(page).toHaveURL(new RegExp(`/${refId}$`));
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page).toHaveURL('/saved');
  return unchanged;
}

/** The notice may expire under the finger, so an Undo is never sure to work. */
export async function undo({ page }: Monkey): Promise<Change> {
  await endOfSwipe(page);
  const button = page.getByRole('button', { name: 'Undo' });
  await button.tap({ timeout: 1000 }).catch(() => {});
  return undoing;
}

export const MOVES = [
  ...[swipeAway, swipeAway, swipeBack, drag, drag],
  ...[useMenu, useMenu, openAndReturn, undo, undo],
];
