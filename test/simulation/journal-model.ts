import { difference } from 'es-toolkit';
import assert from 'node:assert';

const isLive = (record) => record?.deletedAt === null;
const listContent = (entry) =>
  isLive(entry) ? [entry.body, ...entry.photos.map(({ id }) => id)] : [];

/** Derives what must survive from the users' actions alone, without any of the merge code. */
export function createJournalModel() {
  let bodyCount = 0;
  /** The bodies and photo ids that no user has seen and then replaced or removed. */
  const expectedContent = new Set();
  /** Threads created under one name can be merged, so tags are compared by that name. */
  const initialThreadNames = new Map();
  const deletedThreadNames = new Set();
  const tagChanges = [];
  const latestVersions = new Map();
  const deletedEntryIds = new Set();
  const concurrentlyChangedIds = new Set();

  function recordTagChanges(device, entryId, threadIds, isAdded) {
    for (const threadId of threadIds) {
      tagChanges.push({ device, entryId, threadName: initialThreadNames.get(threadId), isAdded });
    }
  }

  /** A tag must survive unless its device removed it later, or another device did at any time. */
  function listExpectedTags() {
    return tagChanges.filter(
      ({ device, entryId, threadName, isAdded }, index) =>
        isAdded &&
        !deletedEntryIds.has(entryId) &&
        !deletedThreadNames.has(threadName) &&
        !tagChanges.some(
          (other, otherIndex) =>
            !other.isAdded &&
            other.entryId === entryId &&
            other.threadName === threadName &&
            (other.device !== device || otherIndex > index),
        ),
    );
  }

  return {
    createBody: () => `Body ${++bodyCount}.`,
    isExpected: (content) => expectedContent.has(content),
    recordThread: ({ id, name }) => initialThreadNames.set(id, name),
    recordThreadDeletion: (threadId) => deletedThreadNames.add(initialThreadNames.get(threadId)),

    /** `seen` is the version that the user acted on, and `saved` the result. */
    recordChange(device, seen, saved) {
      const seenContent = listContent(seen && { ...seen, deletedAt: null });
      for (const item of difference(listContent(seen), listContent(saved)))
        expectedContent.delete(item);
      for (const item of difference(listContent(saved), seenContent)) expectedContent.add(item);
      recordTagChanges(device, saved.id, difference(saved.threadIds, seen?.threadIds ?? []), true);
      recordTagChanges(device, saved.id, difference(seen?.threadIds ?? [], saved.threadIds), false);
      if (saved.updatedAt === seen?.updatedAt) return;

      if (!isLive(saved)) deletedEntryIds.add(saved.id);
      const latest = latestVersions.get(saved.id);
      if (latest && latest.updatedAt !== seen.updatedAt) concurrentlyChangedIds.add(saved.id);
      if (!latest || saved.updatedAt > latest.updatedAt) latestVersions.set(saved.id, saved);
    },

    assertNothingLost(entries) {
      assert.deepStrictEqual(difference([...expectedContent], entries.flatMap(listContent)), []);
      for (const { entryId, threadName } of listExpectedTags()) {
        const { threadIds } = entries.find(({ id }) => id === entryId);
        const hasTag = threadIds.some((id) => initialThreadNames.get(id) === threadName);
        assert(hasTag, `Entry ${entryId} lost the tag ${threadName}`);
      }
    },

    assertNothingReturned(entries) {
      for (const entry of entries.filter(isLive)) {
        assert(isLive(latestVersions.get(entry.id) ?? entry), `Deleted entry ${entry.id} returned`);
      }
    },

    assertNoFalseConflicts(entries) {
      for (const { conflictSourceId } of entries) {
        assert(
          conflictSourceId === null || concurrentlyChangedIds.has(conflictSourceId),
          `Entry ${conflictSourceId} has a conflict copy but no concurrent change`,
        );
      }
    },
  };
}
