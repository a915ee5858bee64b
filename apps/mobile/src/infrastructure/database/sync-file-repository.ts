import { type FileType, type ListedFile, type TrackedFile, UNKNOWN_REVISION } from '@weft/sync';
import { and, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { memoize, pick } from 'es-toolkit';

import type { Executor } from './database';
import { syncFiles } from './schema/sync-schema';
import { buildReplacementSet, insertInBatches, isOneOf } from './sql-expressions';
import { markForSync } from './sync-queue-repository';

type FileRow = typeof syncFiles.$inferInsert;

/** The condition of the partial index sync_files_changed. */
const hasChanged = sql`${syncFiles.remoteRevision} is not ${syncFiles.syncedRevision}`;
export const needsDownload = and(hasChanged, isNotNull(syncFiles.remoteRevision));

const isFileAmong = (type: FileType, ids: readonly string[]) =>
  and(eq(syncFiles.type, type), isOneOf(syncFiles.id, ids));

/** Inserts `rows`. Of an existing row, replaces only `columns`. */
export async function upsertFiles(
  executor: Executor,
  rows: readonly FileRow[],
  columns: readonly (keyof FileRow)[],
): Promise<void> {
  await insertInBatches(rows, (batch) =>
    executor
      .insert(syncFiles)
      .values(batch)
      .onConflictDoUpdate({
        target: [syncFiles.type, syncFiles.id],
        set: pick(buildReplacementSet(syncFiles), columns),
      }),
  );
}

export function saveListedFiles(executor: Executor, files: readonly ListedFile[]): Promise<void> {
  return upsertFiles(executor, files, ['remoteRevision', 'modifiedAt']);
}

export function saveTrackedFiles(executor: Executor, files: readonly TrackedFile[]): Promise<void> {
  return upsertFiles(executor, files, ['remoteRevision', 'syncedRevision', 'problem', 'history']);
}

export async function findTrackedFiles(
  executor: Executor,
  type: FileType,
  ids: readonly string[],
): Promise<TrackedFile[]> {
  return executor.select().from(syncFiles).where(isFileAmong(type, ids));
}

const getChangedFilesQuery = memoize((executor: Executor) =>
  executor
    .select({ id: syncFiles.id })
    .from(syncFiles)
    .where(and(eq(syncFiles.type, sql.placeholder('type')), needsDownload))
    .orderBy(desc(syncFiles.modifiedAt))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export async function listChangedFileIds(
  executor: Executor,
  type: FileType,
  limit: number,
): Promise<string[]> {
  const rows = await getChangedFilesQuery(executor).all({ type, limit });
  return rows.map(({ id }) => id);
}

export async function markFilesSynced(
  executor: Executor,
  type: FileType,
  ids: readonly string[],
): Promise<void> {
  await executor
    .update(syncFiles)
    .set({ syncedRevision: syncFiles.remoteRevision })
    .where(isFileAmong(type, ids));
}

export async function clearRemoteRevisions(
  executor: Executor,
  types: readonly FileType[],
): Promise<void> {
  await executor
    .update(syncFiles)
    .set({ remoteRevision: null })
    .where(inArray(syncFiles.type, types));
}

const getMissingFilesUpdate = memoize((executor: Executor) =>
  executor
    .update(syncFiles)
    .set({ syncedRevision: null, problem: null })
    .where(and(hasChanged, isNull(syncFiles.remoteRevision)))
    .returning({ type: syncFiles.type, id: syncFiles.id })
    .prepare(),
);

export async function queueMissingRecords(executor: Executor): Promise<void> {
  const missingFiles = await getMissingFilesUpdate(executor).all();
  for (const recordType of ['thread', 'entry'] as const) {
    const recordIds = missingFiles.flatMap(({ type, id }) => (type === recordType ? id : []));
    await markForSync(executor, recordType, recordIds);
  }
}

export async function resetUnreadableFiles(executor: Executor): Promise<void> {
  await executor
    .update(syncFiles)
    .set({ syncedRevision: UNKNOWN_REVISION })
    .where(isNotNull(syncFiles.problem));
}

/** Makes each file count as changed if another account has it, and as missing otherwise. */
export async function resetSyncedRevisions(executor: Executor): Promise<void> {
  await executor.update(syncFiles).set({ remoteRevision: null, syncedRevision: UNKNOWN_REVISION });
}
