import {
  createEntry,
  type Entry,
  getThreadNameKey,
  ImageDecodingError,
  type Photo,
  selectThreadColour,
  TEMPORARY_DIRECTORY,
} from '@weft/domain';
import { supersedeDeletion } from '@weft/sync';
import type {
  ImportChoices,
  ImportedEntry,
  ImportedPhoto,
  JournalExport,
  ProgressReporter,
  SkippedItem,
} from '@weft/transfer';
import { chunk, keyBy, sumBy, union } from 'es-toolkit';

import type { Executor } from '@/infrastructure/database/database';
import { findEntries, saveEntries } from '@/infrastructure/database/entry-repository';
import { listThreads } from '@/infrastructure/database/thread-repository';

import { type AppContext, reportRejection } from '../app-context';
import { storePhoto } from '../photos/photo-files';
import { createThreadInTransaction } from '../threads/thread-use-cases';
import { createDateRangeTracker } from './date-range-tracker';
import { writeJournalWithPhotos } from './photo-transaction';
import { loadTransferModule } from './transfer-loader';

export type { ImportChoices, SkippedItem };
export type ImportPreview = Awaited<ReturnType<typeof previewImport>>;

const ENTRY_BATCH_SIZE = 250;
const ORIGINAL_PHOTO_DIRECTORY = `${TEMPORARY_DIRECTORY}/import`;
/** The share of progress of a photo relative to an entry. */
const PHOTO_WEIGHT = 500;

/**
 * Omits the entries that the journal already has. One that is unedited and has no photo still
 * receives its photos, because it can have come from a JSON file without them.
 */
async function listPendingEntries(executor: Executor, sources: readonly ImportedEntry[]) {
  const entryIds = sources.map(({ id }) => id);
  const localEntriesById = keyBy(await findEntries(executor, entryIds), ({ id }) => id);
  return sources.flatMap((source) => {
    const local = localEntriesById[source.id] ?? null;
    const isPresent = local?.deletedAt === null;
    const acceptsPhotos =
      !local?.photos.length && (!isPresent || local.updatedAt === local.createdAt);
    const photos = acceptsPhotos ? source.photos : [];
    return isPresent && photos.length === 0 ? [] : { source, local, photos, isPresent };
  });
}

export async function previewImport(
  { database }: AppContext,
  reportProgress: ProgressReporter,
  journalExport: JournalExport,
) {
  const { summarizeLabels } = await loadTransferModule();
  const dateRangeTracker = createDateRangeTracker();
  const newEntries: ImportedEntry[] = [];
  let photoCount = 0;
  let undeletedEntryCount = 0;
  const batches = chunk(journalExport.entries, ENTRY_BATCH_SIZE);
  for (const [batchIndex, sources] of batches.entries()) {
    for (const { entryDate } of sources) dateRangeTracker.addDate(entryDate);
    const pendingEntries = await database.read((executor) => listPendingEntries(executor, sources));
    for (const { source, local, photos, isPresent } of pendingEntries) {
      if (!isPresent) newEntries.push(source);
      if (!isPresent && local) undeletedEntryCount++;
      photoCount += photos.length;
    }
    await reportProgress(batchIndex / batches.length);
  }
  return {
    type: 'import' as const,
    journalExport,
    dateRange: dateRangeTracker.getRange(),
    newEntryCount: newEntries.length,
    undeletedEntryCount,
    photoCount,
    hasUnsupportedMetadata: newEntries.some((entry) => entry.hasUnsupportedMetadata),
    skippedItems: journalExport.skippedRecords.concat(journalExport.skippedDetails),
    ...summarizeLabels(newEntries),
  };
}

/** Creates a thread for each chosen group of tags, unless one has its name. */
async function createThreadsForTags(
  context: AppContext,
  executor: Executor,
  { threadTagGroups }: ImportChoices,
): Promise<Map<string, string>> {
  const threads = await listThreads(executor);
  const threadIdsByTag = new Map<string, string>();
  for (const { name, nameKey, tags } of threadTagGroups) {
    let thread = threads.find((candidate) => getThreadNameKey(candidate.name) === nameKey);
    if (!thread) {
      const input = { name, colour: selectThreadColour(threads), emoji: null, description: null };
      thread = await createThreadInTransaction(context, executor, input);
      threads.push(thread);
    }
    for (const tag of tags) threadIdsByTag.set(tag, thread.id);
  }
  return threadIdsByTag;
}

/** Returns null when the image cannot be decoded. No copy of the original remains. */
async function importPhoto(context: AppContext, photo: ImportedPhoto): Promise<Photo | null> {
  const { fileStore } = context;
  // Image loaders cache by URI, so each original has its own path.
  const path = `${ORIGINAL_PHOTO_DIRECTORY}/${photo.id}.jpg`;
  try {
    await fileStore.writeBytes(path, await photo.readBytes());
    return await storePhoto(context, await fileStore.getUri(path), photo.id);
  } catch (error) {
    if (error instanceof ImageDecodingError) return null;
    throw error;
  } finally {
    await reportRejection(context, fileStore.deletePath(path));
    await reportRejection(context, fileStore.clearCache());
  }
}

/** A stored entry keeps its content, also when it returns from Recently deleted. */
function mergeImportedEntry(local: Entry | null, imported: Entry): Entry {
  if (!local || local.isPurged) return supersedeDeletion(imported, local);
  const entry = {
    ...local,
    deletedAt: null,
    updatedAt: local.deletedAt === null ? local.updatedAt : imported.updatedAt,
    threadIds: union(local.threadIds, imported.threadIds),
    photos: [...local.photos, ...imported.photos],
  };
  return supersedeDeletion(entry, local);
}

/** Stores the entries that the journal lacks, with their photos and threads, in one transaction. */
export async function importJournal(
  context: AppContext,
  reportProgress: ProgressReporter,
  { journalExport, choices }: { journalExport: JournalExport; choices: ImportChoices },
) {
  const { buildEntryContent } = await loadTransferModule();
  const photoIds = journalExport.entries.flatMap(({ photos }) => photos.map(({ id }) => id));
  const totalWeight = journalExport.entries.length + photoIds.length * PHOTO_WEIGHT;
  let completedWeight = 0;
  const advanceProgress = (weight: number) =>
    reportProgress((completedWeight += weight) / totalWeight);

  return writeJournalWithPhotos(context, photoIds, async (executor) => {
    const importedAt = context.clock.getTime();
    const threadIdsByTag = await createThreadsForTags(context, executor, choices);
    const result = { entryCount: 0, photoCount: 0, unreadablePhotos: [] as SkippedItem[] };

    for (const sources of chunk(journalExport.entries, ENTRY_BATCH_SIZE)) {
      const pendingEntries = await listPendingEntries(executor, sources);
      const entries: Entry[] = [];
      for (const { source, local, photos } of pendingEntries) {
        const content = buildEntryContent(source, choices, threadIdsByTag);
        for (const sourcePhoto of photos) {
          const photo = await importPhoto(context, sourcePhoto);
          const reason = 'A photo was left out: it couldn’t be opened.';
          if (photo) content.photos.push(photo);
          else result.unreadablePhotos.push({ location: source.location, reason });
          await advanceProgress(PHOTO_WEIGHT);
        }
        entries.push(mergeImportedEntry(local, createEntry(source.id, content, importedAt)));
        result.photoCount += content.photos.length;
      }
      await saveEntries(executor, entries);
      result.entryCount += sumBy(pendingEntries, ({ isPresent }) => Number(!isPresent));
      await advanceProgress(sources.length);
    }
    return result;
  });
}
