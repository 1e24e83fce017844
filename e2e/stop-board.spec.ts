import { numberedServices } from '../scripts/fake-feed/wire';
import { startSwipe } from '../scripts/finger';
import { addHarbourRoad, MARKET } from '../test/support/harbour-road';
import { savedStop } from '../test/support/saved-items';
import { expect, presave, tapButton, test } from './support/fixtures';

const BOARD = `/stop/${MARKET}`;
const SMALL_PHONE = { width: 320, height: 568 };

const rowOf = (page, serviceNo) =>
  page.getByRole('button', { name: new RegExp(`^Bus ${serviceNo} to`) });
const topOf = async (row) => (await row.boundingBox()).y;

const countRowsInView = (page) =>
  page.getByTestId('service-list').evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=service-row]')]
      .map((row) => row.getBoundingClientRect())
      .filter((box) => box.top >= top && box.bottom <= bottom).length;
  });

test.beforeEach(({ feed }) => {
  addHarbourRoad(feed);
  feed.services[MARKET] = numberedServices(50, Date.now());
});

test('ten services fit a phone and five a small one, and none is cut at twice the text size', async ({
  page,
}) => {
  await page.goto(BOARD);
  for (const id of ['across-the-road', 'board-filter', 'ad-banner']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
  expect(await countRowsInView(page)).toBeGreaterThanOrEqual(10);
  await page.setViewportSize(SMALL_PHONE);
  await expect.poll(() => countRowsInView(page)).toBeLessThan(10);
  expect(await countRowsInView(page)).toBeGreaterThanOrEqual(5);

  await page.addStyleTag({ content: 'html { font-size: 32px }' });
  const findCutText = () =>
    page.getByTestId('service-row').evaluateAll((rows) =>
      rows
        .flatMap((row) => [row, ...row.querySelectorAll('div')])
        .filter((box) => box.scrollWidth > box.clientWidth + 1)
        .map((box) => box.textContent),
    );
  await expect.poll(() => countRowsInView(page)).toBeLessThan(3);
  await expect.poll(findCutText).toEqual([]);
});

test('a new first service is shown at the top, and moves no row once scrolled', async ({
  page,
  feed,
}) => {
  const all = feed.services[MARKET];
  feed.services[MARKET] = all.slice(2);
  await page.goto(BOARD);
  await expect(rowOf(page, 50)).toBeAttached();
  const firstPlace = await topOf(rowOf(page, 3));

  feed.services[MARKET] = all.slice(1);
  await tapButton(page, 'Refresh');
  await expect(rowOf(page, 2)).toBeAttached();
  expect(await topOf(rowOf(page, 2))).toBe(firstPlace);

  // The finger stays down, so that no fling carries the list on.
  const finger = await startSwipe(rowOf(page, 8), 0, -300);
  await expect(rowOf(page, 2)).not.toBeInViewport();
  await page.waitForTimeout(500);
  await finger.lift();
  const place = await topOf(rowOf(page, 12));
  feed.services[MARKET] = all;
  await tapButton(page, 'Refresh');
  await expect(rowOf(page, 1)).toBeAttached();
  expect(await topOf(rowOf(page, 12))).toBe(place);
});

test('no row moves when the routes load, or a warning comes or goes', async ({
  page,
  context,
  feed,
}) => {
  feed.intercept = (url) =>
    url.pathname.endsWith('/BusRoutes') ? [503, ''] : undefined;
  await page.setViewportSize(SMALL_PHONE);
  await page.goto(BOARD);
  const row = rowOf(page, 31);
  const place = await topOf(row);

  feed.intercept = () => undefined;
  await expect(page.getByTestId('across-the-road')).toBeVisible();
  expect(await topOf(row)).toBe(place);

  await context.setOffline(true);
  await expect(page.getByText(/times unavailable/)).toBeVisible();
  expect(await topOf(row)).toBe(place);
  await context.setOffline(false);
  await expect(page.getByText(/^Updated/)).toBeVisible();
  expect(await topOf(row)).toBe(place);
});

test('a double tap on a saved card opens its board, and stores nothing', async ({
  page,
}) => {
  await presave(page, [savedStop('01012'), savedStop(MARKET)]);
  await page.goto('/saved');
  const chip = page.getByTestId('arrival-chip').nth(3);
  const { x, y } = await chip.boundingBox();
  const stored = await page.evaluate(() => localStorage.saved);

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await expect(page).toHaveURL(/\/(stop|bus)\//);
  expect(await page.evaluate(() => localStorage.saved)).toBe(stored);
});
