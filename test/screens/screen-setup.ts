import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '../support/app-driver';

/** Merges the `*-screens.ts` files, each of which maps screen names to functions that open them. */
export function listScreens() {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('-screens.ts'))
    .flatMap((fileName) => Object.entries(require(join(__dirname, fileName)).default));
}

export async function openSample(app, path = '/', parameters = {}) {
  await app.openPath(path, { seed: 'sample', ...parameters });
}

/** Waits until nothing is loading and two consecutive screenshots are equal. */
export async function waitUntilStable(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  let previousImage = await page.screenshot();
  await expect
    .poll(async () => previousImage.equals((previousImage = await page.screenshot())), {
      intervals: [150],
    })
    .toBe(true);
}
