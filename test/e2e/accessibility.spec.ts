import AxeBuilder from '@axe-core/playwright';

import { listScreens, waitUntilStable } from '../screens/screen-setup';
import { expect, test } from '../support/app-driver';

for (const [name, openScreen] of listScreens()) {
  test(`${name} has no serious or critical axe violation in either mode`, async ({ app, page }) => {
    await openScreen(app);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStable(page);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const failures = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
      expect(failures).toEqual([]);
    }
  });
}
