import {
  createEntry,
  type Draft,
  type Entry,
  type EntryContent,
  getEntryContent,
  hasEntryContent,
  isBodyTooLong,
  MAX_BODY_LENGTH,
} from './entry';
import { RuleViolationError } from './errors';
import { createConflictCopy, getNextUpdatedAt, mergeSets } from './merge';

/** Fields that are merged as a unit. */
const FIELD_GROUPS = [
  ['entryDate', 'entryTime', 'utcOffsetMinutes'],
  ['moodId', 'moodScore'],
  ['body'],
] as const;

function validateDraft(draft: Draft): void {
  if (!hasEntryContent(draft) && (!draft.base || hasEntryContent(draft.base))) {
    throw new RuleViolationError('entryEmpty', `Entry ${draft.id} has a blank body and no photo`);
  }
  if (isBodyTooLong(draft)) {
    throw new RuleViolationError(
      'entryTooLong',
      `Entry ${draft.id} has a body of ${draft.body.length} code units, over ${MAX_BODY_LENGTH} graphemes`,
    );
  }
}

function hasEqualFields(
  first: EntryContent,
  second: EntryContent,
  fields: readonly (keyof EntryContent)[],
): boolean {
  return fields.every((field) => JSON.stringify(first[field]) === JSON.stringify(second[field]));
}

/**
 * Validates `draft` and returns the entries to store. `stored` may have changed since `draft.base`:
 * its changes to fields that the draft did not edit survive, and a body that the draft overwrites
 * unseen is returned as a conflict copy.
 */
export function applyDraft(draft: Draft, stored: Entry | null, now: number): Entry[] {
  validateDraft(draft);
  if (!stored) return [createEntry(draft.id, getEntryContent(draft), now)];

  const updatedAt = getNextUpdatedAt(stored.updatedAt, now);
  const entry: Entry = {
    ...stored,
    ...getEntryContent(draft),
    updatedAt,
    deletedAt: null,
    isPurged: false,
  };
  if (stored.isPurged) return [entry];

  const { base } = draft;
  const uneditedFields = FIELD_GROUPS.filter(
    (fields) => base && hasEqualFields(draft, base, fields),
  ).flat();
  for (const field of uneditedFields) Object.assign(entry, { [field]: stored[field] });
  entry.threadIds = mergeSets(base?.threadIds ?? [], draft.threadIds, stored.threadIds, String);
  entry.photos = mergeSets(base?.photos ?? [], draft.photos, stored.photos, ({ id }) => id);

  const isTagChangeOnly =
    stored.deletedAt === null && hasEqualFields(entry, stored, [...FIELD_GROUPS.flat(), 'photos']);
  if (isTagChangeOnly) entry.updatedAt = stored.updatedAt;

  const overwritesUnseenBody = ![base?.body, entry.body, ''].includes(stored.body);
  return overwritesUnseenBody ? [entry, createConflictCopy(stored)] : [entry];
}
