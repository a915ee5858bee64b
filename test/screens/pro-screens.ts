import { expect } from '../support/app-driver';
import { openSample } from './screen-setup';

export default {
  insights: (app) => openSample(app, '/insights', { tier: 'pro' }),
  async 'insights-year'(app) {
    await openSample(app, '/insights', { tier: 'pro' });
    await app.page.getByRole('img', { name: /^Days of January 2027/ }).scrollIntoViewIfNeeded();
  },
  async 'insights-empty'(app) {
    await app.openJournal(undefined, { tier: 'pro' });
    await app.openTab('Insights');
  },
  'insights-locked': (app) => openSample(app, '/insights'),
  paywall: (app) => openSample(app, '/paywall'),
  async 'paywall-pending'(app) {
    await openSample(app, '/paywall', { feature: 'pdfExport', purchase: 'pending' });
    await app.pressButton('Subscribe');
    await expect(app.getText('Waiting for approval')).toBeVisible();
  },
  'paywall-subscriber': (app) => openSample(app, '/paywall', { tier: 'trial' }),
  terms: (app) => openSample(app, '/terms'),
  'journal-font': (app) => openSample(app, '/settings/font'),
  'mood-pack': (app) => openSample(app, '/settings/mood-pack', { tier: 'pro' }),
};
