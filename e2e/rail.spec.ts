import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

// Woodlands North has the most last trains, and Serangoon the sample's alert.
const STATIONS = ['NS1', 'TE1', 'NE12', 'CC4'];

for (const build of ['live', 'sample']) {
  test.describe(`the ${build} build`, () => {
    test.use({ build });

    test('tonight’s last trains are on a small phone’s first screen', async ({
      page,
    }) => {
      for (const code of STATIONS) {
        await page.goto(`/station/${code}`);
        await expect(page.getByText('Advertisement')).toBeVisible();
        const lastTime = page
          .getByTestId('train-direction')
          .first()
          .getByTestId('train-today')
          .last();
        await expect(lastTime).toHaveText(/^(2[23]|0[01]):\d\d$/);
        await expect(lastTime).toBeInViewport({ ratio: 0.99 });
      }
    });
  });
}
