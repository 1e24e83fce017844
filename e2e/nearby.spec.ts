// What Nearby owes to layout, to the real map and to real touch.
import { sampleRoutes } from '../scripts/fake-feed/made-up-routes';
import { swipe } from '../scripts/finger';
import { northOfBugis } from '../test/support/phone';
import { savedStop } from '../test/support/saved-items';
import {
  expect,
  idsOf,
  presave,
  tapButton,
  tapTab,
  test,
} from './support/fixtures';

const boxesOf = (items) =>
  items.evaluateAll((all) =>
    all.map((item) => item.getBoundingClientRect().toJSON()),
  );

const isWithin = (outer) => (box) =>
  box.top >= outer.top &&
  box.bottom <= outer.bottom &&
  box.left >= outer.left &&
  box.right <= outer.right;

/** Opens the full map, and waits until it takes touches. */
async function openFullMap(page) {
  await tapButton(page, 'Open the full map');
  const map = page.getByTestId('map-full');
  await map.getByTestId('user-dot').waitFor();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  return map;
}

/** Touches the middle of something, whatever is drawn there by now. */
const touch = (page, { x, y, width, height }) =>
  page.touchscreen.tap(x + width / 2, y + height / 2);

for (const [width, height, count, services] of [
  [390, 844, 5, ['5']],
  [320, 568, 2, []],
]) {
  test(`${count} cards are wholly in view at ${width} × ${height}, and routes move none`, async ({
    page,
    feed,
  }) => {
    feed.routes = sampleRoutes();
    let sendRoutes;
    const mayLoad = new Promise((resolve) => (sendRoutes = resolve));
    await page.route(/BusRoutes/, (route) =>
      mayLoad.then(() => route.continue()),
    );
    await presave(page, [savedStop('01039', { label: 'Work', services })]);
    await page.setViewportSize({ width, height });
    await page.goto('/');

    const cards = page.getByTestId(/^stop-card-/);
    const firstBoxes = async () =>
      (await boxesOf(cards)).sort((a, b) => a.top - b.top).slice(0, count);
    await expect(cards.nth(count - 1)).toContainText('min');
    await expect(cards.first()).toContainText('min');
    await page.getByTestId('user-dot').waitFor();
    const before = await firstBoxes();
    sendRoutes();
    await expect(cards.first()).toContainText('towards');

    const [list] = await boxesOf(page.getByTestId('nearby-list'));
    expect(await firstBoxes()).toEqual(before);
    expect(before.filter(isWithin(list))).toHaveLength(count);
    await expect(page.getByTestId('ad-banner')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('map-preview')).toHaveCSS('height', '180px');
  });
}

test('a card is asked for once its times come into view, and not for its name alone', async ({
  page,
  feed,
}) => {
  await page.goto('/');
  const sixth = page.getByTestId('stop-card-01629');
  await page.getByTestId('user-dot').waitFor();
  await expect(page.getByTestId('stop-card-01621')).toContainText('min');
  await expect(sixth).toBeInViewport();
  expect(feed.askedStops()).toHaveLength(5);

  await swipe(page.getByTestId('nearby-list'), 0, -60);
  await expect(sixth).toContainText('min');
});

test('the full map opens on every pin, follows a walk, and is as it was left after a board', async ({
  page,
  context,
}) => {
  await page.goto('/');
  const map = await openFullMap(page);
  const pins = map.getByTestId(/^pin-/);
  const [frame] = await boxesOf(map);
  expect((await boxesOf(pins)).filter(isWithin(frame))).toHaveLength(30);

  await context.setGeolocation(northOfBugis(600));
  await expect(map.getByTestId('pin-01039')).toHaveCount(0);
  await context.setGeolocation(northOfBugis(0));
  const name = map.getByTestId('name-01039');
  await expect(name).toHaveText(/^1\sBugis\sCube$/);

  const start = await name.boundingBox();
  await swipe(map, 0, 120);
  await page.getByLabel('Show all nearby stops').waitFor();
  const moved = await name.boundingBox();
  expect(moved.y).toBeGreaterThan(start.y + 60);
  await touch(page, moved);
  await expect(page).toHaveURL('/stop/01039');
  await tapButton(page, 'Back');
  await expect.poll(() => name.boundingBox()).toEqual(moved);
});

test('the credit blocks no tap, and a double tap on Close does not reopen the map', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await touch(
    page,
    await page.getByText('© OpenStreetMap contributors').boundingBox(),
  );
  const dialog = page.getByRole('dialog');
  await dialog.getByTestId('user-dot').waitFor();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);

  // The page's timers stand still between the taps, so a slow machine is no matter.
  const close = await dialog.getByLabel('Close').boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await touch(page, close);
  await page.clock.runFor(280);
  await touch(page, close);
  await page.clock.runFor(1000);
  await expect(dialog).toHaveCount(0);
  await expect(page).toHaveURL('/');
});

test('a map whose library failed to load is tried again', async ({ page }) => {
  await page.route(/maplibre-gl\.mjs/, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await page.getByText('The map is not available.').waitFor();
  await page.getByTestId('map-preview').locator('canvas').waitFor();
  await expect(page.getByText('The map is not available.')).toBeHidden();
});

test('Nearby follows a move, also after a visit to another tab', async ({
  page,
  context,
}) => {
  const nearest = expect.poll(async () => (await idsOf(page, 'stop-card-'))[0]);
  await page.goto('/');
  await nearest.toBe('01039');
  await tapTab(page, 'Alerts');
  await tapTab(page, 'Nearby');
  await page.waitForTimeout(500);
  await context.setGeolocation({ latitude: 1.29685, longitude: 103.85254 });
  await nearest.toBe('01012');
});
