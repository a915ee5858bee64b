import { countWords, type Entry, foldSearchText, type Photo } from '@weft/domain';
import { and, eq, getTableColumns, lte, notExists, sql } from 'drizzle-orm';
import { differenceBy, omit } from 'es-toolkit';

import type { Executor } from './database';
import { invalidateDerivedData } from './derived-data-repository';
import {
  detachedPhotos,
  entries,
  entrySearch,
  entryThreads,
  photos,
} from './schema/journal-schema';
import {
  buildReplacementSet,
  entryThreadIds,
  insertInBatches,
  isOneOf,
  selectJson,
} from './sql-expressions';
import { markForSync } from './sync-queue-repository';

const ENTRY_SELECTION = {
  ...omit(getTableColumns(entries), ['wordCount']),
  threadIds: entryThreadIds,
  photos: selectJson<Photo[]>(sql`
    select json_group_array(json_object('id', id, 'width', width, 'height', height, 'createdAt', created_at))
    from (select * from photos where entry_id = entries.id order by sort_index)`),
};

const listPhotos = (sourceEntries: readonly Entry[]) =>
  sourceEntries.flatMap((entry) => entry.photos);

/** Includes deleted entries and tombstones. The order is unspecified. */
export async function findEntries(
  executor: Executor,
  entryIds: readonly string[],
): Promise<Entry[]> {
  return executor.select(ENTRY_SELECTION).from(entries).where(isOneOf(entries.id, entryIds));
}

export async function findEntry(executor: Executor, entryId: string): Promise<Entry | null> {
  return (await findEntries(executor, [entryId]))[0] ?? null;
}

/** Stores local changes and queues them for sync. */
export async function saveEntries(
  executor: Executor,
  changedEntries: readonly Entry[],
): Promise<void> {
  await upsertEntries(executor, changedEntries);
  await markForSync(
    executor,
    'entry',
    changedEntries.map(({ id }) => id),
  );
}

/** Replaces each entry with its tags, photos and search text, without queueing it for sync. */
export async function upsertEntries(
  executor: Executor,
  changedEntries: readonly Entry[],
): Promise<void> {
  const entryIds = changedEntries.map(({ id }) => id);
  const previousEntries = await findEntries(executor, entryIds);
  if (previousEntries.length > 0) await deleteChildRows(executor, entryIds);
  await markPhotosDetached(
    executor,
    differenceBy(listPhotos(previousEntries), listPhotos(changedEntries), ({ id }) => id),
  );

  // SQLite bindings end text at U+0000, which would drop the rest of the body.
  const rows = changedEntries.map((entry) => ({
    ...entry,
    body: entry.body.replaceAll('\0', ''),
    wordCount: countWords(entry.body),
  }));
  await insertInBatches(rows, (batch) =>
    executor
      .insert(entries)
      .values(batch)
      .onConflictDoUpdate({ target: entries.id, set: buildReplacementSet(entries) }),
  );
  await insertInBatches(
    rows.map(({ id, body }) => ({ entryId: id, foldedBody: foldSearchText(body) })),
    (batch) => executor.insert(entrySearch).values(batch),
  );
  await insertInBatches(
    rows.flatMap(({ id, threadIds }) => threadIds.map((threadId) => ({ entryId: id, threadId }))),
    (batch) => executor.insert(entryThreads).values(batch).onConflictDoNothing(),
  );
  await insertInBatches(
    rows.flatMap((entry) =>
      entry.photos.map((photo, sortIndex) => ({ ...photo, entryId: entry.id, sortIndex })),
    ),
    (batch) => executor.insert(photos).values(batch).onConflictDoNothing(),
  );
  await invalidateDerivedData(executor, previousEntries, changedEntries);
}

async function deleteChildRows(executor: Executor, entryIds: readonly string[]): Promise<void> {
  for (const table of [entrySearch, entryThreads, photos]) {
    await executor.delete(table).where(isOneOf(table.entryId, entryIds));
  }
}

/** Returns the ids of entries that were deleted at or before `deletedBefore` and still have content. */
export async function listPurgeableEntryIds(
  executor: Executor,
  deletedBefore: number,
): Promise<string[]> {
  const rows = await executor
    .select({ id: entries.id })
    .from(entries)
    .where(and(lte(entries.deletedAt, deletedBefore), eq(entries.isPurged, false)));
  return rows.map(({ id }) => id);
}

export async function markPhotosDetached(
  executor: Executor,
  detached: readonly Pick<Photo, 'id'>[],
): Promise<void> {
  await insertInBatches(detached, (batch) =>
    executor.insert(detachedPhotos).values(batch).onConflictDoNothing(),
  );
}

/** Returns the ids of detached photos that no entry refers to. */
export async function listUnreferencedPhotoIds(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select()
    .from(detachedPhotos)
    .where(notExists(executor.select().from(photos).where(eq(photos.id, detachedPhotos.id))));
  return rows.map(({ id }) => id);
}

export async function deleteDetachedPhotos(
  executor: Executor,
  photoIds: readonly string[],
): Promise<void> {
  await executor.delete(detachedPhotos).where(isOneOf(detachedPhotos.id, photoIds));
}
