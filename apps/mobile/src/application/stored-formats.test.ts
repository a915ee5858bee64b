import { createLibsqlDriver } from '@test/fakes/libsql-driver';
import { readStoredState, storeBackupJournal } from '@test/support/backup-journal';
import { createTestContext, readPreviews } from '@test/support/test-context';
import { readFileSync } from 'node:fs';

import { loadDraft } from './entries/draft-use-cases';

const FIXTURE_DIRECTORY = 'test/fixtures/formats';

it('opens a version 1 database with all of its content', async () => {
  const sqlDriver = createLibsqlDriver();
  await (
    await sqlDriver.open()
  ).execute(readFileSync(`${FIXTURE_DIRECTORY}/database-v1.sql`, 'utf8'));
  const context = await createTestContext({ sqlDriver });

  const expectedContext = await createTestContext({ fileStore: context.fileStore });
  await storeBackupJournal(expectedContext);
  expect(await readStoredState(context)).toEqual(await readStoredState(expectedContext));
  expect(await readPreviews(context, { searchTerms: ['cafe'] })).toHaveLength(1);
});

it('opens a version 1 draft with all of its fields', async () => {
  const bytes = readFileSync(`${FIXTURE_DIRECTORY}/draft-v1.json`);
  const expectedDraft = JSON.parse(bytes);
  const context = await createTestContext();
  await context.fileStore.writeBytes(`drafts/${expectedDraft.id}.json`, bytes);
  expect(await loadDraft(context, expectedDraft.id)).toEqual(expectedDraft);
});
