import {
  canCreateThread,
  createThreadTombstone,
  getThreadNameKey,
  RuleViolationError,
  type Thread,
  type Tier,
} from '@weft/domain';
import { eq, getTableColumns, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Executor } from './database';
import { entries, entryThreads, threads } from './schema/journal-schema';
import { buildReplacementSet, insertInBatches, isLiveEntryAmong } from './sql-expressions';
import { markForSync } from './sync-queue-repository';

const THREAD_SELECTION = omit(getTableColumns(threads), ['nameKey']);

/** Returns the threads that are not deleted, archived ones included, oldest first. */
export async function listThreads(executor: Executor): Promise<Thread[]> {
  return executor
    .select(THREAD_SELECTION)
    .from(threads)
    .where(isNull(threads.deletedAt))
    .orderBy(threads.createdAt, threads.id);
}

/** Includes tombstones. */
export async function findThread(executor: Executor, threadId: string): Promise<Thread | null> {
  const [thread] = await executor
    .select(THREAD_SELECTION)
    .from(threads)
    .where(eq(threads.id, threadId));
  return thread ?? null;
}

/** Stores a thread that the user creates. This is the only check of the free tier's limit. */
export async function insertThread(executor: Executor, thread: Thread, tier: Tier): Promise<void> {
  const threadCount = (await listThreads(executor)).length;
  if (!canCreateThread(tier, threadCount)) {
    throw new RuleViolationError(
      'threadLimitReached',
      `tier ${tier} allows no new thread at threadCount ${threadCount}`,
    );
  }
  await saveThread(executor, thread);
}

export async function assertThreadNameAvailable(
  executor: Executor,
  thread: Pick<Thread, 'id' | 'name'>,
): Promise<void> {
  const nameKey = getThreadNameKey(thread.name);
  const duplicate = (await listThreads(executor)).find(
    ({ id, name }) => id !== thread.id && getThreadNameKey(name) === nameKey,
  );
  if (duplicate) {
    throw new RuleViolationError(
      'threadNameTaken',
      `Thread ${thread.id} has the nameKey of thread ${duplicate.id}`,
    );
  }
}

/** Stores a local change and queues it for sync. Rejects the name of another thread. */
export async function saveThread(executor: Executor, thread: Thread): Promise<void> {
  if (thread.deletedAt === null) await assertThreadNameAvailable(executor, thread);
  await upsertThread(executor, thread);
  await markForSync(executor, 'thread', [thread.id]);
}

/** Replaces the thread without checking the limit or queueing it for sync. */
export async function upsertThread(executor: Executor, thread: Thread): Promise<void> {
  await executor
    .insert(threads)
    .values({ ...thread, nameKey: getThreadNameKey(thread.name) })
    .onConflictDoUpdate({ target: threads.id, set: buildReplacementSet(threads) });
}

/** Replaces the thread with a tombstone and removes its tags. Its entries remain. */
export async function removeThread(
  executor: Executor,
  thread: Thread,
  deletedAt: number,
): Promise<void> {
  await saveThread(executor, createThreadTombstone(thread, deletedAt));
  await executor.delete(entryThreads).where(eq(entryThreads.threadId, thread.id));
}

/** Tags those of `entryIds` that are live, without changing their updatedAt. Returns their count. */
export async function tagEntries(
  executor: Executor,
  threadId: string,
  entryIds: readonly string[],
): Promise<number> {
  const liveEntries = await executor
    .select({ entryId: entries.id })
    .from(entries)
    .where(isLiveEntryAmong(entryIds));
  await insertInBatches(liveEntries, (batch) =>
    executor
      .insert(entryThreads)
      .values(batch.map(({ entryId }) => ({ entryId, threadId })))
      .onConflictDoNothing(),
  );
  await markForSync(
    executor,
    'entry',
    liveEntries.map(({ entryId }) => entryId),
  );
  return liveEntries.length;
}
