import { createFakeLocalModel } from '@test/fakes/fake-local-model';
import { buildEntry, createTestContext, storeEntries } from '@test/support/test-context';

import {
  findSummary,
  listSummaries,
  scheduleSummaries,
} from '@/infrastructure/database/summary-repository';

import { deleteEntry } from '../entries/entry-use-cases';
import { useEntitlement } from '../subscription/entitlement-store';
import { generateDueSummaries, generateSummary } from './summary-use-cases';

const ENTRY_COUNTS = { '2026-10': 3, '2026-11': 2, '2026-12': 4, '2027-01': 5 };

async function setUpJournal() {
  useEntitlement.setState({ tier: 'pro' });
  const model = createFakeLocalModel();
  const context = await createTestContext({ loadLocalModel: jest.fn(async () => model) });
  const entries = Object.entries(ENTRY_COUNTS).flatMap(([month, length]) =>
    Array.from({ length }, (_, index) =>
      buildEntry({ entryDate: `${month}-0${index + 1}`, body: `${month}/${index}` }),
    ),
  );
  await storeEntries(context, entries);
  return {
    context,
    model,
    decemberEntry: entries.find(({ body }) => body === '2026-12/0'),
    readDecember: () => context.database.read((executor) => findSummary(executor, '2026-12')),
  };
}

it('summarizes each finished month with 3 or more entries once, newest first', async () => {
  const { context, model } = await setUpJournal();
  await Promise.all([generateDueSummaries(context), generateDueSummaries(context)]);
  expect(model.summarizeMonth.mock.calls.map(([{ month }]) => month)).toEqual([
    '2026-12',
    '2026-10',
  ]);
});

it('creates no summary on the free tier', async () => {
  const { context } = await setUpJournal();
  useEntitlement.setState({ tier: 'free' });
  await generateDueSummaries(context);
  expect(await context.database.read(listSummaries)).toEqual([]);
});

it('completes a summary that a killed process left pending', async () => {
  const { context, readDecember } = await setUpJournal();
  await context.database.write((executor) => scheduleSummaries(executor, '2027-01'));
  await generateDueSummaries(context);
  expect(await readDecember()).toMatchObject({ status: 'ready', entryCount: 4 });
});

it('marks a summary failed when the model cannot load, and loads it again on retry', async () => {
  const { context, readDecember } = await setUpJournal();
  context.loadLocalModel.mockRejectedValueOnce(new Error('Model unavailable'));
  await generateDueSummaries(context);
  expect(await readDecember()).toMatchObject({ status: 'failed', content: null });
  await generateSummary(context, '2026-12');
  expect(await readDecember()).toMatchObject({ status: 'ready' });
});

it('clears a summary in the transaction that deletes one of its entries', async () => {
  const { context, decemberEntry, readDecember } = await setUpJournal();
  await generateDueSummaries(context);
  await deleteEntry(context, decemberEntry.id);
  expect(await readDecember()).toMatchObject({ status: 'pending', content: null });
  await generateDueSummaries(context);
  expect((await readDecember()).content.text).toBe('2026-12/3 2026-12/2 2026-12/1');
});

it('discards the result of a run during which an entry was deleted', async () => {
  const { context, model, decemberEntry, readDecember } = await setUpJournal();
  model.summarizeMonth.mockImplementationOnce((request) =>
    deleteEntry(context, decemberEntry.id).then(() => model.summarizeMonth(request)),
  );
  await generateDueSummaries(context);
  expect((await readDecember()).content.text).toBe('2026-12/3 2026-12/2 2026-12/1');
});
