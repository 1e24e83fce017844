// For a long run: MONKEY_SEEDS=8 MONKEY_BURSTS=60 npx playwright test monkey
import { seededRandom } from '../../scripts/fake-feed/made-up-stops';
import { waitForGestures } from '../../scripts/finger';
import {
  FIFTY_SAVED,
  savedStation,
  storedList,
} from '../../test/support/saved-items';
import { expect, presave, storedRefIds, test } from '../support/fixtures';
import type { Model } from './model';
import { cardBoxes, MOVES, watchTouches, undo } from './moves';

const SEEDS = Number(process.env.MONKEY_SEEDS ?? 1);
const BURSTS = Number(process.env.MONKEY_BURSTS ?? 8);
const MOVES_IN_A_BURST = 4;
const CARD_GAP = 8;

const PICKS = [[], ['1'], ['1', '2', '3', '4'], [], ['2', '99'], [], ['5']];
const ITEMS = [
  ...PICKS.map((services, index) => ({ ...FIFTY_SAVED[index], services })),
  savedStation('JUR'),
].map((item) => ({ ...item, label: `Card ${item.refId}` }));
const FULL: Model = { order: ITEMS.map(({ refId }) => refId), removed: [] };

// The whole list is in view, with room below it for the notices and the menu.
test.use({ viewport: { width: 390, height: 1900 } });

/** Waits until no gesture, sheet or shield is left, and every card is at rest. */
async function settle(page) {
  await expect(page.getByTestId(/^(tap-shield|lifted-card)$/)).toHaveCount(0);
  await expect(page.getByText('Delete')).toHaveCount(0);
  await expect(async () => {
    const boxes = await cardBoxes(page);
    expect(boxes.map(({ refId }) => refId)).toEqual(await storedRefIds(page));
    for (const [index, { left, top, opacity }] of boxes.entries()) {
      expect([left, opacity]).toEqual([14, '1']);
      if (index)
        expect(top - boxes[index - 1].bottom).toBeCloseTo(CARD_GAP, -0.5);
    }
  }).toPass({ timeout: 15_000 });
}

/** Stores the whole list again, as another browser tab would. */
async function refill(page) {
  await expect(page.getByTestId('notice')).toHaveCount(0);
  await page.evaluate((list) => {
    localStorage.saved = list;
    dispatchEvent(new StorageEvent('storage', { key: 'saved' }));
  }, storedList(ITEMS));
  await settle(page);
}

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`a monkey leaves screen, storage and model agreeing (seed ${seed})`, async ({
    page,
  }) => {
    test.setTimeout(60_000 + BURSTS * 20_000);
    const random = seededRandom(seed * 7919);
    const below = (limit) => Math.floor(random() * limit);
    const monkey = { page, below, lastY: 0 };
    await watchTouches(page);
    await presave(page, ITEMS);
    await page.goto('/saved');
    await waitForGestures(page);
    await settle(page);

    // A burst's first move must work. The rest come with no pause, so each may
    // also be ignored, and the list must end as one of the models that allows.
    let models = [FULL];
    for (let burst = 0; burst < BURSTS; burst++) {
      const done = [];
      for (let step = 0; step < MOVES_IN_A_BURST; step++) {
        const move = MOVES[below(MOVES.length)];
        const change = await move(monkey);
        const isSure = step === 0 && move !== undo;
        models = [...models.map(change), ...(isSure ? [] : models)];
        done.push(move.name);
      }
      await settle(page);
      const stored = (await storedRefIds(page)).join(' ');
      const allowed = models.map(({ order }) => order.join(' '));
      expect(allowed, `burst ${burst}: ${done}`).toContain(stored);
      await expect(page).toHaveURL('/saved');

      const matching = models.filter((_, index) => allowed[index] === stored);
      models = [
        ...new Map(
          matching.map((model) => [JSON.stringify(model), model]),
        ).values(),
      ];
      if (models[0].order.length <= MOVES_IN_A_BURST) {
        await refill(page);
        models = [FULL];
      }
    }
  });
}
