import { AxeBuilder } from '@axe-core/playwright';
import { savedStation, savedStop } from '../test/support/saved-items';
import { expect, presave, tapButton, test } from './support/fixtures';

const tapping =
  (...names) =>
  async (page) => {
    for (const name of names) await tapButton(page, name);
  };

const VISITS = [
  ['/', tapping()],
  ['/', tapping('Open the full map')],
  ['/search', (page) => page.getByTestId('search-field').fill('east')],
  ['/saved', tapping()],
  ['/saved', tapping('Options for Home')],
  ['/saved', tapping('Options for Home', 'Rename')],
  ['/saved', tapping('Options for Home', 'My buses')],
  ['/alerts', (page) => page.getByText('Sample data').tap()],
  ['/privacy', tapping('Erase all data')],
  ['/stop/01012', (page) => page.getByTestId('board-key').tap()],
  ['/stop/01012', (page) => page.context().setOffline(true)],
  ...[
    '/alerts',
    '/stop/66271',
    '/station/SKG',
    '/line/NEL',
    '/privacy',
    '/transfer',
    '/bus/12?stop=01012',
    '/nowhere',
  ].map((path) => [path, tapping()]),
];

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({
      build: 'sample',
      colorScheme,
      viewport: { width: 320, height: 640 },
    });

    test('axe finds nothing serious on any screen', async ({
      page,
      context,
    }) => {
      test.slow();
      await presave(page, [
        savedStop('01012', { label: 'Home', services: ['12'] }),
        savedStation('JUR'),
        savedStop('27381'),
      ]);
      for (const [path, act] of VISITS) {
        await context.setOffline(false);
        await page.goto(path);
        await page.getByRole('heading').first().waitFor();
        await act(page);
        await page.waitForTimeout(700);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(
            ({ id, nodes }) =>
              `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
          );
        expect.soft(serious, path).toEqual([]);
      }
    });
  });
}
