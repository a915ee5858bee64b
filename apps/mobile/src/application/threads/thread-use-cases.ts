import { getNextUpdatedAt, type Thread, type ThreadInput, threadInputSchema } from '@weft/domain';

import type { Executor } from '@/infrastructure/database/database';
import {
  findThread,
  insertThread,
  removeThread,
  saveThread,
} from '@/infrastructure/database/thread-repository';

import { type AppContext, writeJournal } from '../app-context';
import { getTier } from '../subscription/entitlement-store';

/** Every path that creates a thread calls this, so each is subject to the tier's limit. */
export async function createThreadInTransaction(
  context: AppContext,
  executor: Executor,
  input: ThreadInput,
  source: Thread['source'] = 'manual',
): Promise<Thread> {
  const now = context.clock.getTime();
  const thread = {
    ...threadInputSchema.parse(input),
    id: context.createId(),
    archived: false,
    source,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  await insertThread(executor, thread, getTier());
  return thread;
}

export function createThread(context: AppContext, input: ThreadInput): Promise<Thread> {
  return writeJournal(context, (executor) => createThreadInTransaction(context, executor, input));
}

/** Passes the thread, with its next updatedAt, to `operation` in a transaction. */
function changeThread(
  context: AppContext,
  threadId: string,
  operation: (executor: Executor, thread: Thread) => Promise<void>,
): Promise<void> {
  return writeJournal(context, async (executor) => {
    const thread = await findThread(executor, threadId);
    if (!thread || thread.deletedAt !== null) throw new Error(`Thread ${threadId} does not exist`);
    await operation(executor, {
      ...thread,
      updatedAt: getNextUpdatedAt(thread.updatedAt, context.clock.getTime()),
    });
  });
}

export function updateThread(
  context: AppContext,
  { id, ...input }: ThreadInput & Pick<Thread, 'id'>,
): Promise<void> {
  return changeThread(context, id, (executor, thread) =>
    saveThread(executor, { ...thread, ...threadInputSchema.parse(input) }),
  );
}

export function setThreadArchived(
  context: AppContext,
  { id, archived }: Pick<Thread, 'id' | 'archived'>,
): Promise<void> {
  return changeThread(context, id, (executor, thread) =>
    saveThread(executor, { ...thread, archived }),
  );
}

export function deleteThread(context: AppContext, threadId: string): Promise<void> {
  return changeThread(context, threadId, (executor, thread) =>
    removeThread(executor, thread, thread.updatedAt),
  );
}
