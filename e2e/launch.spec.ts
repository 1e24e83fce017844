import { savedStop } from '../test/support/saved-items';
import { expect, presave, tapTab, test } from './support/fixtures';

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
