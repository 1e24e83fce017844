import { expect, tapButton, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('a long search stays inside the screen, as a message and as a recent one', async ({
  page,
}) => {
  const query = 'w'.repeat(100);
  const shown = page.getByText(query);
  await page.goto('/search');
  await page.getByTestId('search-field').fill(query);
  await expect(shown).toBeInViewport({ ratio: 1 });

  await page.keyboard.press('Enter');
  await tapButton(page, 'Clear search');
  await expect(page.getByTestId('recent-query')).toHaveText(query);
  await expect(shown).toBeInViewport({ ratio: 1 });
});
