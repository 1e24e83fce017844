import {
  doubleTapAt,
  liftCard,
  middleOf,
  swipe,
  touchAt,
  waitForGestures,
} from '../scripts/finger';
import { FIFTY_SAVED, savedStation } from '../test/support/saved-items';
import {
  expect,
  idsOf,
  presave,
  storedRefIds,
  tapButton,
  test,
} from './support/fixtures';

const CODES = FIFTY_SAVED.map(({ refId }) => refId);
const scrollOf = (list) => list.evaluate((element) => element.scrollTop);

const PICKS = [[], ['1', '2', '3', '4'], ['2'], [], ['1', '3']];
const MIXED_HEIGHTS = FIFTY_SAVED.map((item, index) => ({
  ...item,
  services: PICKS[(index + 2) % PICKS.length],
}));
const cardOf = (page, refId) => page.getByTestId(`saved-item-${refId}`);

async function openSaved(page, items) {
  await presave(page, items);
  await page.goto('/saved');
  await waitForGestures(page);
}

/** Counts React's commits, through the hook that its developer tools use. */
const countRenders = (page) =>
  page.addInitScript(() => {
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => void (window.renders += 1),
    };
  });

test('a tall card is dragged from last to first and back, among 50 of mixed heights', async ({
  page,
  feed,
}) => {
  feed.delayMs = 300;
  await openSaved(page, MIXED_HEIGHTS);
  const list = page.getByTestId('saved-list');
  const tall = cardOf(page, CODES[49]);
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = 1e6));
    await expect(tall).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  const upwards = await liftCard(tall);
  await upwards.moveBy(0, 70 - (await middleOf(tall)).y);
  await expect.poll(() => scrollOf(list), { timeout: 60_000 }).toBe(0);
  await upwards.lift();
  await expect
    .poll(() => storedRefIds(page))
    .toEqual([CODES[49], ...CODES.slice(0, 49)]);

  await page.reload();
  const downwards = await liftCard(tall);
  await downwards.moveBy(0, 780 - (await middleOf(tall)).y);
  await expect(cardOf(page, CODES[48])).toBeInViewport({ timeout: 60_000 });
  await expect
    .poll(() =>
      list.evaluate((it) => it.scrollHeight - it.scrollTop - it.clientHeight),
    )
    .toBeLessThan(100);
  await downwards.lift();
  await expect.poll(() => storedRefIds(page)).toEqual(CODES);

  await swipe(cardOf(page, CODES[48]), -180);
  await expect.poll(() => storedRefIds(page)).toEqual(CODES.toSpliced(48, 1));
});

test('cards follow a drag and a swipe with no render per frame', async ({
  page,
}) => {
  const FRAMES = 60;
  await countRenders(page);
  await openSaved(page, MIXED_HEIGHTS);
  const [first, second] = [cardOf(page, CODES[0]), cardOf(page, CODES[1])];
  await expect(first).toContainText('min');
  async function rendersIn(move) {
    const before = await page.evaluate(() => window.renders);
    await move();
    return (await page.evaluate(() => window.renders)) - before;
  }
  // Launch work and clock ticks may render a few times meanwhile.
  const FEW = FRAMES / 4;

  const dragging = await liftCard(first);
  const top = (await first.boundingBox()).y;
  expect(await rendersIn(() => dragging.moveBy(0, 400, FRAMES))).toBeLessThan(
    FEW,
  );
  await expect
    .poll(async () => (await second.boundingBox()).y)
    .toBeCloseTo(top, 0);
  await dragging.moveBy(0, -400);
  await dragging.lift();

  const swiping = await touchAt(page, await middleOf(first));
  await swiping.moveBy(-40, 0, 2);
  expect(await rendersIn(() => swiping.moveBy(-120, 0, FRAMES))).toBeLessThan(
    FEW,
  );
  await expect
    .poll(async () => (await first.boundingBox()).x)
    .toBeLessThan(-100);
  expect(await page.evaluate(() => window.renders)).toBeGreaterThan(0);
});

test('a tap that starts before the gestures are added still opens its stop', async ({
  page,
  feed,
}) => {
  feed.delayMs = 1500;
  await presave(page, FIFTY_SAVED.slice(0, 2));
  await page.goto('/saved');
  const card = await cardOf(page, CODES[0]).elementHandle();
  await cardOf(page, CODES[0]).hover();
  await page.mouse.down();
  await waitForGestures(page);
  expect(await card.evaluate((element) => element.isConnected)).toBe(true);
  await page.mouse.up();
  await expect(page).toHaveURL(`/stop/${CODES[0]}`);
});

test('after two swipes on one spot with no pause, the list still answers', async ({
  page,
}) => {
  await openSaved(page, FIFTY_SAVED);
  const spot = await middleOf(cardOf(page, CODES[1]));
  for (let count = 0; count < 2; count++) {
    const finger = await touchAt(page, spot);
    await finger.moveBy(-180, 0, 3);
    await finger.lift();
  }
  await expect(page.getByText('Delete')).toHaveCount(0);
  expect([CODES.toSpliced(1, 1), CODES.toSpliced(1, 2)]).toContainEqual(
    await storedRefIds(page),
  );
  const list = page.getByTestId('saved-list');
  await cardOf(page, CODES[0]).tap();
  await expect(page).toHaveURL(`/stop/${CODES[0]}`);
  await tapButton(page, 'Back');
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await swipe(list, 0, -250);
  await expect.poll(() => scrollOf(list)).toBeGreaterThan(100);
});

test('a swipe with the mouse does not also open the card', async ({ page }) => {
  await openSaved(page, FIFTY_SAVED);
  const { x, y } = await middleOf(cardOf(page, CODES[0]));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 170, y, { steps: 6 });
  await page.mouse.up();
  await expect.poll(() => storedRefIds(page)).toEqual(CODES.slice(1));
  await expect(page).toHaveURL('/saved');
});

test('a double tap on a card’s menu runs nothing that slides under it', async ({
  page,
}) => {
  await openSaved(page, FIFTY_SAVED);
  const button = await middleOf(
    cardOf(page, CODES[6]).getByLabel(/^Options for/),
  );
  for (const gapMs of [150, 250, 300]) {
    await doubleTapAt(page, button, gapMs);
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
    const menu = page.getByRole('dialog');
    const first = await menu.getByText('Rename').boundingBox();
    expect(first.y).toBeLessThan(button.y);
    expect(await storedRefIds(page)).toEqual(CODES);
    await tapButton(page, 'Close');
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  }
});

test('two browser tabs each save a place, and a third shows both', async ({
  page,
  context,
}) => {
  await openSaved(page, [savedStation('JUR')]);
  const tabs = [await context.newPage(), await context.newPage()];
  for (const [index, tab] of tabs.entries()) {
    await tab.goto(`/stop/${CODES[index]}`);
    await tab.getByTestId('save-toggle').waitFor();
  }
  for (const tab of tabs) await tab.getByTestId('save-toggle').tap();
  const all = ['JUR', CODES[0], CODES[1]];
  await expect.poll(() => storedRefIds(page)).toEqual(all);
  await expect.poll(() => idsOf(page, 'saved-item-')).toEqual(all);
});

test('scrolls, short swipes and holds set nothing else off', async ({
  page,
}) => {
  await openSaved(page, FIFTY_SAVED);
  const card = page.getByTestId(`saved-item-${CODES[4]}`).first();
  await swipe(card, -50);
  await (await liftCard(card)).lift();
  await swipe(card, -60, -250);
  await expect
    .poll(() => scrollOf(page.getByTestId('saved-list')))
    .toBeGreaterThan(100);
  expect(await storedRefIds(page)).toEqual(CODES);
  await expect(page).toHaveURL('/saved');
});

test('a slow scroll lifts no card', async ({ page }) => {
  await openSaved(page, FIFTY_SAVED);
  const list = page.getByTestId('saved-list');
  await expect(page.getByTestId('arrival-chip').first()).toBeVisible();
  // A step of 15 pt is exactly the distance that would start a pan.
  await swipe(list, 0, -180);
  await expect.poll(() => scrollOf(list)).toBeGreaterThan(100);
  expect(await storedRefIds(page)).toEqual(CODES);
});

test('a card is renamed and given its buses from its menu', async ({
  page,
}) => {
  await presave(page, FIFTY_SAVED.slice(0, 1));
  await page.goto('/saved');
  await tapButton(page, 'Options for Hotel Grand Pacific');
  await tapButton(page, 'Rename');
  await expect(page.getByTestId('label-field')).toBeFocused();
  await expect(
    page.getByRole('heading', { name: 'My buses' }),
  ).toBeInViewport();
  await page.getByTestId('label-field').fill(' <i>Home</i> ');
  await page.getByTestId('pick-5').tap();
  await tapButton(page, 'Done');
  await expect(cardOf(page, CODES[0])).toContainText(/^<i>Home<\/i>/);
  await expect(page.getByTestId('service-row')).toHaveAccessibleName(/^Bus 5 /);
});
