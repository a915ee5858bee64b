import { type Entry, getNextUpdatedAt } from '@weft/domain';

import { type EntryMergeResult, mergeEntries } from './entry-merge';
import { supersedeDeletion } from './version-order';

const isEdited = ({ createdAt, updatedAt }: Entry) => updatedAt !== createdAt;

/** An import sets updatedAt to its own time, which can be later than an edit of an earlier import. */
function supersedeUneditedVersion(version: Entry, other: Entry): Entry {
  if (!isEdited(version) || isEdited(other)) return version;
  return { ...version, updatedAt: getNextUpdatedAt(other.updatedAt, version.updatedAt) };
}

/**
 * Merges `restored`, a live entry from a backup or an import, with the `existing` version on this
 * device or in cloud storage. The result is live. A losing body becomes a conflict copy unless the
 * winning body contains it.
 */
export function mergeRestoredEntry(existing: Entry, restored: Entry): EntryMergeResult {
  if (existing.isPurged)
    return { entry: supersedeDeletion(restored, existing), conflictCopy: null };

  // A deleted entry still has its edits, which can be newer than `restored`.
  const { entry, conflictCopy } = mergeEntries(
    supersedeUneditedVersion({ ...existing, deletedAt: null }, restored),
    supersedeUneditedVersion(restored, existing),
  );
  const isBodyLost = conflictCopy && !entry.body.includes(conflictCopy.body);
  return {
    entry: supersedeDeletion(entry, existing),
    conflictCopy: isBodyLost ? conflictCopy : null,
  };
}
