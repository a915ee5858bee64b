import { createThreadTombstone, type Entry } from '@weft/domain';
import {
  mergeDuplicateThreads,
  mergeThreads,
  resolveThreadIds,
  type ThreadRecord,
} from '@weft/sync';
import { eq, gt } from 'drizzle-orm';
import { memoize, omit } from 'es-toolkit';

import type { Executor } from './database';
import { findEntries } from './entry-repository';
import { entries, entryThreads, threads } from './schema/journal-schema';
import { threadMerges } from './schema/sync-schema';
import { insertInBatches } from './sql-expressions';
import { markForSync } from './sync-queue-repository';
import { upsertThread } from './thread-repository';

const indexById = (records: readonly ThreadRecord[]) =>
  new Map(records.map((record) => [record.id, record]));

/**
 * Returns up to `limit` entries whose id is greater than `afterId`, ascending by id. Includes
 * deleted entries and tombstones.
 */
export async function listEntryRecords(
  executor: Executor,
  afterId: string | null,
  limit: number,
): Promise<Entry[]> {
  const rows = await executor
    .select({ id: entries.id })
    .from(entries)
    .where(gt(entries.id, afterId ?? ''))
    .orderBy(entries.id)
    .limit(limit);
  const entryIds = rows.map(({ id }) => id);
  const page = await findEntries(executor, entryIds);
  return page.sort((first, second) => (first.id < second.id ? -1 : 1));
}

const getThreadRecordsQuery = memoize((executor: Executor) =>
  executor
    .select({ thread: threads, mergedIntoId: threadMerges.mergedIntoId })
    .from(threads)
    .leftJoin(threadMerges, eq(threadMerges.threadId, threads.id))
    .orderBy(threads.id)
    .prepare(),
);

/** Returns every thread, tombstones included, ascending by id. */
export async function listThreadRecords(executor: Executor): Promise<ThreadRecord[]> {
  const rows = await getThreadRecordsQuery(executor).all();
  return rows.map(({ thread, mergedIntoId }) => ({
    ...omit(thread, ['nameKey']),
    ...(mergedIntoId !== null && thread.deletedAt !== null && { mergedIntoId }),
  }));
}

async function upsertThreadRecord(
  executor: Executor,
  { mergedIntoId, ...thread }: ThreadRecord,
): Promise<void> {
  await upsertThread(executor, thread);
  await executor.delete(threadMerges).where(eq(threadMerges.threadId, thread.id));
  if (mergedIntoId) {
    await executor.insert(threadMerges).values({ threadId: thread.id, mergedIntoId });
  }
}

/** Moves the tags of `threadId` to `targetId`, or removes them without one, and queues their entries. */
async function moveTags(executor: Executor, threadId: string, targetId?: string): Promise<void> {
  const tags = await executor
    .delete(entryThreads)
    .where(eq(entryThreads.threadId, threadId))
    .returning();
  const entryIds = tags.map(({ entryId }) => entryId);
  await markForSync(executor, 'entry', entryIds);
  if (!targetId) return;
  await insertInBatches(
    entryIds.map((entryId) => ({ entryId, threadId: targetId })),
    (batch) => executor.insert(entryThreads).values(batch).onConflictDoNothing(),
  );
}

/**
 * Merges each of `incomingThreads` with its stored version, then merges threads with duplicate
 * names, with their tags. Ignores the tier's limit. Returns the changed threads and queues them.
 * Related threads belong in one call, so that a name that moved between two is not a duplicate.
 */
export async function storeIncomingThreads(
  executor: Executor,
  incomingThreads: readonly ThreadRecord[],
): Promise<ThreadRecord[]> {
  const storedThreads = indexById(await listThreadRecords(executor));
  const latestThreads = new Map(storedThreads);
  for (const thread of incomingThreads) {
    latestThreads.set(thread.id, mergeThreads(latestThreads.get(thread.id) ?? null, thread));
  }
  const mergedThreads = mergeDuplicateThreads([...latestThreads.values()]);
  const changedThreads = mergedThreads.filter((thread) => thread !== storedThreads.get(thread.id));

  // The unique index on nameKey is checked per statement, so every changed name is released first.
  for (const thread of changedThreads) {
    await upsertThread(executor, createThreadTombstone(thread, thread.updatedAt));
  }
  const threadsById = indexById(mergedThreads);
  for (const thread of changedThreads) {
    await upsertThreadRecord(executor, thread);
    if (thread.deletedAt !== null) {
      await moveTags(executor, thread.id, resolveThreadIds([thread.id], threadsById)[0]);
    }
    await markForSync(executor, 'thread', [thread.id]);
  }
  return changedThreads;
}

/** Returns `incomingEntries` with tags of merged threads redirected and of deleted threads removed. */
export async function resolveEntryTags(
  executor: Executor,
  incomingEntries: readonly Entry[],
): Promise<Entry[]> {
  const threadsById = indexById(await listThreadRecords(executor));
  return incomingEntries.map((entry) => ({
    ...entry,
    threadIds: resolveThreadIds(entry.threadIds, threadsById),
  }));
}
