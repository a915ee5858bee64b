import { buildJournal, expect, test } from '../support/app-driver';

test('On this day can be dismissed for the day or switched off', async ({ app, page }) => {
  await app.openJournal(
    buildJournal([
      { entryDate: '2024-01-21', body: 'First snow' },
      { entryDate: '1969-01-22', body: 'Long ago' },
    ]),
  );
  await expect(app.getButton('On this day · 3 years ago: First snow')).toBeVisible();
  await app.pressButton('Memory options');
  await app.pressButton('Dismiss for today');
  await app.reloadPage();
  await expect(app.getRows()).toHaveCount(2);
  await expect(app.getButton(/^On this day/)).toHaveCount(0);

  await app.configure({ today: '2027-01-22' });
  await expect(app.getButton('On this day · 58 years ago: Long ago')).toBeVisible();
  await app.pressButton('Settings');
  await page.getByRole('switch', { name: 'On this day' }).click();
  await app.pressButton('Back');
  await expect(app.getRows()).toHaveCount(2);
  await expect(app.getButton(/^On this day/)).toHaveCount(0);
});
