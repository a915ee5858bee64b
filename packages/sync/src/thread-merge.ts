import { createThreadTombstone, getThreadNameKey } from '@weft/domain';
import { sortBy, uniq } from 'es-toolkit';

import { calculateHash } from './entry-merge';
import { serializeThread, type ThreadRecord } from './record-format';
import { orderVersions } from './version-order';

/** Returns a hash that differs between any two versions of a thread. */
export function hashThread(thread: ThreadRecord): string {
  return calculateHash([new TextDecoder().decode(serializeThread(thread))]);
}

/** Returns the version with the later updatedAt. Threads have no conflict copies. */
export function mergeThreads(local: ThreadRecord | null, incoming: ThreadRecord): ThreadRecord {
  return local ? orderVersions(local, incoming, hashThread)[0] : incoming;
}

function inheritDetails(survivor: ThreadRecord, duplicate: ThreadRecord): ThreadRecord {
  const emoji = survivor.emoji ?? duplicate.emoji;
  const description = survivor.description ?? duplicate.description;
  if (emoji === survivor.emoji && description === survivor.description) return survivor;
  return { ...survivor, emoji, description, updatedAt: survivor.updatedAt + 1 };
}

/**
 * Among live threads with the same name, keeps the oldest and replaces the others with tombstones
 * that point to it. Unchanged threads are returned by reference.
 */
export function mergeDuplicateThreads(threads: readonly ThreadRecord[]): ThreadRecord[] {
  const survivors = new Map<string, ThreadRecord>();
  const tombstones: ThreadRecord[] = [];
  for (const thread of sortBy(threads, ['createdAt', 'id'])) {
    const nameKey = getThreadNameKey(thread.name);
    const survivor = survivors.get(nameKey);
    if (thread.deletedAt !== null) {
      tombstones.push(thread);
    } else if (survivor) {
      const tombstone = createThreadTombstone(thread, thread.updatedAt + 1);
      tombstones.push({ ...tombstone, mergedIntoId: survivor.id });
      survivors.set(nameKey, inheritDetails(survivor, thread));
    } else {
      survivors.set(nameKey, thread);
    }
  }
  return [...tombstones, ...survivors.values()];
}

/** Redirects the ids of merged threads and drops those of deleted threads. Unknown ids are kept. */
export function resolveThreadIds(
  threadIds: readonly string[],
  threadsById: ReadonlyMap<string, ThreadRecord>,
): string[] {
  function resolveId(threadId: string, visitedIds: readonly string[]): string[] {
    const thread = threadsById.get(threadId);
    if (!thread || thread.deletedAt === null) return [threadId];
    if (!thread.mergedIntoId || visitedIds.includes(threadId)) return [];
    return resolveId(thread.mergedIntoId, [...visitedIds, threadId]);
  }
  return uniq(threadIds.flatMap((threadId) => resolveId(threadId, [])));
}
