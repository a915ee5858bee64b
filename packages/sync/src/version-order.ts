import { getNextUpdatedAt } from '@weft/domain';

export interface RecordVersion {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
}

/**
 * Orders two versions identically on every device: the later updatedAt wins, then a deletion, then
 * the greater result of `getTieBreaker`.
 */
export function orderVersions<Version extends RecordVersion>(
  first: Version,
  second: Version,
  getTieBreaker: (version: Version) => string,
): [winner: Version, loser: Version] {
  const difference =
    first.updatedAt - second.updatedAt ||
    Number(first.deletedAt !== null) - Number(second.deletedAt !== null) ||
    (getTieBreaker(first) >= getTieBreaker(second) ? 1 : -1);
  return difference > 0 ? [first, second] : [second, first];
}

/** If `restored` is live and `other` is deleted, returns `restored` with an updatedAt that wins. */
export function supersedeDeletion<Version extends RecordVersion>(
  restored: Version,
  other: RecordVersion | null,
): Version {
  if (restored.deletedAt !== null || !other || other.deletedAt === null) return restored;
  return { ...restored, updatedAt: getNextUpdatedAt(other.updatedAt, restored.updatedAt) };
}
