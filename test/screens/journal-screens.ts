import { expect } from '../support/app-driver';
import { openSample } from './screen-setup';

async function openThread(app) {
  await openSample(app, '/threads');
  await app.pressButton(/^Pottery/);
  await expect(app.getRows().first()).toBeVisible();
}

async function openEntry(app) {
  await openSample(app);
  await app.getRows().first().click();
}

async function openOnboardingPanel(app, panelIndex) {
  await app.openPath();
  for (let index = 0; index < panelIndex; index++) await app.pressButton('Continue');
}

export default {
  'onboarding-threads': (app) => openOnboardingPanel(app, 0),
  'onboarding-moods': (app) => openOnboardingPanel(app, 1),
  'onboarding-privacy': (app) => openOnboardingPanel(app, 2),
  'today-empty': (app) => app.openJournal(),
  today: (app) => openSample(app),
  entry: openEntry,
  async editor(app) {
    await openEntry(app);
    await app.pressButton('Edit entry');
  },
  async 'editor-date'(app) {
    await openSample(app, '/entry/new');
    await app.pressButton('New thread');
    await app.pressButton('Subscribe');
    await app.pressButton(/^Date and time/);
  },
  async 'entry-delete'(app) {
    await openEntry(app);
    await app.pressButton('Delete entry');
  },
  async 'recently-deleted'(app) {
    await openEntry(app);
    await app.pressButton('Delete entry');
    await app.confirmDialog('Delete');
    await app.pressButton('Settings');
    await app.pressButton(/^Recently deleted/);
  },
  async 'threads-empty'(app) {
    await app.openJournal();
    await app.openTab('Threads');
  },
  threads: (app) => openSample(app, '/threads'),
  thread: openThread,
  async 'thread-menu'(app) {
    await openThread(app);
    await app.pressButton('Thread options');
  },
  async 'thread-editor'(app) {
    await openThread(app);
    await app.pressButton('Thread options');
    await app.pressButton('Edit thread');
  },
  calendar: (app) => openSample(app, '/calendar'),
  async 'calendar-picker'(app) {
    await openSample(app, '/calendar');
    await app.pressButton('Previous month');
    await app.pressButton(/choose a month/);
  },
  settings: (app) => openSample(app, '/settings'),
  'not-found': (app) => app.openPath('/unknown'),
  async recovery(app) {
    await app.page.goto('/?storageFault=unreadable');
    await expect(app.getButton('Try again')).toBeVisible();
  },
};
