import { buildJournal, expect, test } from '../support/app-driver';
import { POTTERY_JOURNAL } from '../support/model-journals';

const getPotteryCard = (page) => page.getByRole('group', { name: /pottery/i });

async function openSuggestions(app, parameters = {}) {
  await app.openJournal(POTTERY_JOURNAL, { tier: 'pro', ...parameters });
  await app.openTab('Threads');
  await app.pressButton(/^Suggestions|found in your entries/);
}

test('acceptance 10: Suggestions lists pottery offline, and Accept tags its 4 entries', async ({
  app,
  page,
}) => {
  await app.openJournal(POTTERY_JOURNAL);
  await app.goOffline();
  await app.setTier('pro');
  await app.pressButton(/found in your entries/);
  await expect(getPotteryCard(page)).toContainText('Mentioned in 4 entries');
  await expect(getPotteryCard(page).getByTestId('highlight').first()).toHaveText(/pottery/i);
  await getPotteryCard(page).getByRole('button', { name: 'Accept' }).click();

  await app.pressButton('Open');
  await expect(app.getRows()).toHaveText(Array(4).fill(/pottery/i));
});

test('a suggestion can be renamed and accepted with fewer entries', async ({ app, page }) => {
  await openSuggestions(app);
  await getPotteryCard(page).getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Thread name').fill('Clay nights');
  await app.pressButton('Save name');
  await page
    .getByRole('group', { name: 'Clay nights' })
    .getByRole('button', { name: /^Review all/ })
    .click();
  await page.getByRole('checkbox', { name: /Pottery again/ }).click();
  await app.pressButton('Accept with 3 entries');
  await expect(page.getByRole('heading', { name: 'Suggestions' })).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton(/^Clay nights, 3 entries/)).toBeVisible();
});

test('a dismissed suggestion does not return', async ({ app, page }) => {
  await openSuggestions(app);
  await getPotteryCard(page).getByRole('button', { name: 'Dismiss' }).click();
  await app.pressButton('Look again');
  await expect(app.getButton('Look again')).toBeEnabled();
  await app.reloadPage();
  await expect(app.getText('Nothing new for now')).toBeVisible();
});

test('an unavailable model offers Retry', async ({ app, page }) => {
  await openSuggestions(app, { model: 'unavailable' });
  await expect(app.getText('Suggestions unavailable on this device')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await app.configure({ model: 'available' });
  await app.pressButton('Look again');
  await expect(getPotteryCard(page)).toBeVisible();
});

test('Suggestions is locked on the free tier and then shows progress to the threshold', async ({
  app,
}) => {
  await app.openJournal(buildJournal([{}, {}]));
  await app.openPath('/suggestions');
  await expect(app.getButton(/^Try Pro/)).toBeVisible();
  await app.setTier('trial');
  await expect(app.getText('2 of 20 entries')).toBeVisible();
  await expect(app.getText('1 of 14 different days')).toBeVisible();
});

test('on the free tier a new thread offers its earlier entries and is then hinted, never applied', async ({
  app,
  page,
}) => {
  await app.openJournal(POTTERY_JOURNAL);
  await app.openTab('Threads');
  await app.pressButton('New thread');
  await page.getByLabel('Name').fill('Pottery');
  await app.pressButton('Save');
  await app.pressButton(/^Add earlier entries to Pottery/);
  await app.pressButton('Add 4 entries');
  await expect(app.getButton(/^Pottery, 4 entries/)).toBeVisible();

  await app.pressButton('New entry');
  await app.getBodyInput().fill('The glaze ran in the kiln.');
  await expect(page.getByRole('checkbox', { name: 'Pottery, suggested' })).not.toBeChecked();
});
