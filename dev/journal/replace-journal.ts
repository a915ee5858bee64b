import {
  createEntry,
  createLocalDateTime,
  DEFAULT_MOOD_PACK,
  deriveId,
  findNearestMood,
  selectThreadColour,
  type Thread,
} from '@weft/domain';
import { chunk } from 'es-toolkit';

import { type AppContext, writeJournal } from '@/application/app-context';
import { eraseDeviceData } from '@/application/erase-device-data';
import { updatePreferences } from '@/application/preferences-store';
import { saveEntries } from '@/infrastructure/database/entry-repository';
import { saveThread } from '@/infrastructure/database/thread-repository';

import { type JournalFile, journalFileSchema } from './journal-file';

const ENTRY_BATCH_SIZE = 1_000;

export async function replaceJournal(context: AppContext, journalFile: JournalFile): Promise<void> {
  const journal = journalFileSchema.parse(journalFile);
  const now = context.clock.getTime();

  const threads: (Thread & { entryIds: Set<string> })[] = [];
  for (const [index, { name, emoji, description, entryIds }] of journal.threads.entries()) {
    threads.push({
      id: deriveId(journal.id, 'thread', name),
      name,
      emoji,
      description,
      colour: selectThreadColour(threads),
      archived: false,
      source: 'manual',
      createdAt: now + index,
      updatedAt: now,
      deletedAt: null,
      entryIds: new Set(entryIds),
    });
  }

  const entries = journal.entries.map(({ id, entryDate, entryTime, body, moodScore }) =>
    createEntry(
      deriveId(journal.id, 'entry', id),
      {
        ...createLocalDateTime(entryDate, entryTime),
        body,
        moodScore,
        moodId: moodScore && findNearestMood(DEFAULT_MOOD_PACK, moodScore).id,
        threadIds: threads.filter(({ entryIds }) => entryIds.has(id)).map((thread) => thread.id),
        photos: [],
      },
      now,
    ),
  );

  await eraseDeviceData(context);
  await writeJournal(context, async (executor) => {
    for (const thread of threads) await saveThread(executor, thread);
    for (const batch of chunk(entries, ENTRY_BATCH_SIZE)) await saveEntries(executor, batch);
  });
  await updatePreferences(context, { hasCompletedOnboarding: true });
}
