import AxeBuilder from '@axe-core/playwright';
import { expect, signIn, test } from '../support/fixtures';
import { screenPaths } from '../support/screens';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen opens from its link, and axe finds nothing serious in ${colorScheme}`, async ({
    page,
    standIn,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await signIn(page, 'owner');

    for (const [name, path] of Object.entries(await screenPaths(standIn.url))) {
      await page.goto(`/app/${path}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
      expect(new URL(page.url()).pathname).toBe(`/app/${path}`);

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(serious, name).toEqual([]);
    }
  });
}
