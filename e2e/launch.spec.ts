import { savedStop } from '../test/support/saved-items';
import { expect, presave, tapButton, tapTab, test } from './support/fixtures';

test('a plain launch opens the tab last used, at its address', async ({
  page,
}) => {
  await presave(page, [savedStop('01012')]);
  await page.goto('/');
  await tapTab(page, 'Saved');
  await expect(page.getByTestId('arrival-chip').first()).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('saved-item-01012')).toBeVisible();
  await expect(page).toHaveURL('/saved');
  await tapTab(page, 'Nearby');
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('nearby-list')).toBeVisible();
});

test('after a launch on Saved, every other screen opens offline', async ({
  page,
  context,
}) => {
  await presave(page, [savedStop('01012')]);
  await page.goto('/saved');
  await expect(page.getByText('Hotel Grand Pacific')).toBeVisible();
  await context.setOffline(true);
  const open = async (target, shown) => {
    await target.tap();
    await expect(shown.last()).toBeVisible();
  };

  await open(page.getByLabel(/^Options for/), page.getByText('Rename'));
  await tapButton(page, 'Close');
  await open(
    page.getByTestId('saved-item-01012'),
    page.getByTestId('save-toggle'),
  );
  await tapButton(page, 'Back');
  await open(
    page.getByLabel('Privacy and credits'),
    page.getByText('Erase all data'),
  );
  await tapButton(page, 'Back');
  await tapTab(page, 'Nearby');
  await expect(page.getByTestId('stop-card-01039')).toBeVisible();
  await tapTab(page, 'Search');
  await page.getByTestId('search-field').fill('01013');
  await expect(page.getByTestId('search-result-01013')).toBeVisible();
  await tapTab(page, 'Alerts');
  await open(
    page.getByTestId('line-status-EWL'),
    page.getByTestId('line-station-EW24'),
  );
  await open(
    page.getByTestId('line-station-EW24'),
    page.getByTestId('train-direction'),
  );
});

test('the router’s own site map is not a page', async ({ page }) => {
  await page.goto('/_sitemap');
  await expect(page.getByText('There is no such page.')).toBeVisible();
});
