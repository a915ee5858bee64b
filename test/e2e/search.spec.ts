import { buildJournal, expect, test } from '../support/app-driver';

test('search ignores accents, highlights matches, filters, and keeps the query out of the URL', async ({
  app,
  page,
}) => {
  const entries = [
    { body: 'Coffee at the Café', moodScore: 5 },
    { body: 'The cafe was shut', moodScore: 2 },
    { body: '100% 公园' },
  ];
  await app.openJournal(buildJournal(entries, { Outings: [1] }));
  await app.pressButton('Search');
  const searchField = page.getByLabel('Search your journal');

  await searchField.fill('CAFÉ');
  await expect(app.getRows()).toHaveCount(2);
  expect(new URL(page.url()).search).toBe('');
  await page.getByRole('checkbox', { name: 'Happy' }).click();
  await expect(app.getRows().getByTestId('highlight')).toHaveText(['Café']);
  await page.getByRole('checkbox', { name: 'Outings' }).click();
  await expect(app.getText('No entries match')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Happy' }).click();
  await expect(app.getRows()).toHaveText([/was shut/]);
  await page.getByRole('checkbox', { name: 'Outings' }).click();

  await searchField.fill('% 园');
  await expect(app.getRows().getByTestId('highlight')).toHaveText(['%', '园']);
});
