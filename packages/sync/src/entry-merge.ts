import {
  createConflictCopy,
  createEntryTombstone,
  deriveId,
  type Entry,
  hasEntryContent,
  mergeSets,
  type Photo,
} from '@weft/domain';
import { isEqual, pick } from 'es-toolkit';

import { orderVersions } from './version-order';

/** What a three-way merge needs of the last synced version: hashes and ids, but no content. */
export interface EntryBase {
  bodyHash: string;
  dateTimeHash: string;
  moodHash: string;
  threadIds: string[];
  photoIds: string[];
}

export interface EntryMergeResult {
  entry: Entry;
  /** Holds a losing body. It must not replace a stored entry with the same id. */
  conflictCopy: Entry | null;
}

const HASHED_FIELDS = {
  bodyHash: ['body'],
  dateTimeHash: ['entryDate', 'entryTime', 'utcOffsetMinutes'],
  moodHash: ['moodId', 'moodScore'],
} as const;
type HashName = keyof typeof HASHED_FIELDS;

const getPhotoIds = ({ photos }: Entry) => photos.map(({ id }) => id);
const sortTags = (entry: Entry): Entry => ({ ...entry, threadIds: [...entry.threadIds].sort() });

/** Returns 62 bits of the SHA-1 digest of `values`. */
export function calculateHash(values: readonly (string | number | null)[]): string {
  return deriveId(...values).slice(-17);
}

function hashFields(entry: Entry, hashName: HashName): string {
  return calculateHash([entry.id, ...HASHED_FIELDS[hashName].map((field) => entry[field])]);
}

export function createEntryBase(entry: Entry): EntryBase {
  return {
    bodyHash: hashFields(entry, 'bodyHash'),
    dateTimeHash: hashFields(entry, 'dateTimeHash'),
    moodHash: hashFields(entry, 'moodHash'),
    threadIds: sortTags(entry).threadIds,
    photoIds: getPhotoIds(entry),
  };
}

/** Ignores the order of threadIds. */
export function areEntriesEqual(first: Entry, second: Entry): boolean {
  return isEqual(sortTags(first), sortTags(second));
}

/** Returns a hash that differs between any two versions of an entry. */
export function hashEntry(entry: Entry, base = createEntryBase(entry)): string {
  const { createdAt, updatedAt, deletedAt, isPurged, conflictSourceId } = entry;
  return calculateHash([
    JSON.stringify([base, createdAt, updatedAt, deletedAt, isPurged, conflictSourceId]),
  ]);
}

/** A copy that preserves `photos` has another id than a copy of the body alone. */
function createCopyWithPhotos(loser: Entry, photos: Photo[]): Entry {
  const copy = { ...createConflictCopy(loser), photos, deletedAt: loser.deletedAt };
  return photos.length > 0 ? { ...copy, id: deriveId(copy.id, ...getPhotoIds(copy)) } : copy;
}

/** Several devices can derive the same conflict copy. Its unedited version is their common base. */
function findConflictCopyBase(versions: readonly Entry[]): EntryBase | null {
  const original = versions.find(
    (version) =>
      version.conflictSourceId !== null &&
      createCopyWithPhotos({ ...version, id: version.conflictSourceId }, version.photos).id ===
        version.id,
  );
  return original ? createEntryBase({ ...original, threadIds: [] }) : null;
}

function mergePhotos(winner: Entry, loser: Entry, basePhotoIds: readonly string[]): Photo[] {
  const photos = [...winner.photos, ...loser.photos];
  return mergeSets(basePhotoIds, getPhotoIds(winner), getPhotoIds(loser), String).flatMap(
    (photoId) => photos.find(({ id }) => id === photoId) ?? [],
  );
}

/** Returns `winner` with the changes that only `loser` made since `base`. */
function mergeContent(winner: Entry, loser: Entry, base: EntryBase | null): Entry {
  const selectFields = (hashName: HashName) =>
    pick(
      base?.[hashName] === hashFields(winner, hashName) ? loser : winner,
      HASHED_FIELDS[hashName],
    );
  return {
    ...winner,
    ...selectFields('bodyHash'),
    ...selectFields('dateTimeHash'),
    ...selectFields('moodHash'),
    threadIds: mergeSets(base?.threadIds ?? [], winner.threadIds, loser.threadIds, String),
    photos: mergePhotos(winner, loser, base?.photoIds ?? []),
  };
}

/** Returns a copy of `loser` if `entry` lacks a body or a photo that `loser` added since `base`. */
function preserveLosingContent(entry: Entry, loser: Entry, base: EntryBase | null): Entry | null {
  const knownPhotoIds = [...(base?.photoIds ?? []), ...getPhotoIds(entry)];
  const photos = loser.photos.filter(({ id }) => !knownPhotoIds.includes(id));
  const isBodyLost = loser.body !== entry.body && hashFields(loser, 'bodyHash') !== base?.bodyHash;
  return hasEntryContent({ body: isBodyLost ? loser.body : '', photos })
    ? createCopyWithPhotos(loser, photos)
    : null;
}

/**
 * Merges two versions of an entry. The result does not depend on their order. `syncedBase`
 * describes their last common version. When it is null, the later updatedAt decides every field,
 * tags and photos are united, and a different losing body becomes a conflict copy.
 */
export function mergeEntries(
  local: Entry | null,
  incoming: Entry,
  syncedBase: EntryBase | null = null,
): EntryMergeResult {
  if (!local || areEntriesEqual(local, incoming)) return { entry: incoming, conflictCopy: null };

  const base = syncedBase ?? findConflictCopyBase([local, incoming]);
  const [winner, loser] = orderVersions(local, incoming, hashEntry);
  const buildResult = (entry: Entry, replacedVersion: Entry) => ({
    entry,
    conflictCopy: preserveLosingContent(entry, replacedVersion, base),
  });

  // A purge keeps updatedAt, so it also applies to a version that was deleted later.
  if (loser.isPurged && winner.deletedAt !== null) {
    return buildResult(createEntryTombstone(winner), winner);
  }
  if (winner.isPurged || loser.isPurged) return buildResult(winner, loser);

  const merged = mergeContent(winner, loser, base);
  if (winner.deletedAt === null || loser.deletedAt !== null) return buildResult(merged, loser);

  // The body and the photos of a live version stay out of a deleted entry, which will be purged.
  const photos = merged.photos.filter((photo) => winner.photos.includes(photo));
  return buildResult({ ...merged, body: winner.body, photos }, loser);
}
