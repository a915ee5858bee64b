import { addCalendarMonths, type CalendarMonth, type Entry, getMonth } from '@weft/domain';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { isEqual, uniq } from 'es-toolkit';

import type { Executor } from './database';
import { entryAnalyses, suggestionEntries, suggestions, summaries } from './schema/model-schema';
import { isOneOf } from './sql-expressions';

const NEXT_SOURCE_VERSION = sql`${summaries.sourceVersion} + 1`;

const listIds = (entries: readonly Entry[]) => entries.map(({ id }) => id);
const listMonths = (entries: readonly Entry[]) =>
  uniq(entries.map(({ entryDate }) => getMonth(entryDate)));

/** Returns the fields of `entry` that the model reads, or null when the model ignores it. */
function getModelInput(entry: Entry | undefined) {
  if (!entry || entry.deletedAt !== null) return null;
  return [
    entry.entryDate,
    entry.body,
    entry.moodScore,
    [...entry.threadIds].sort(),
    entry.photos.length,
  ];
}

/** Updates analyses, suggestions and summaries in the transaction that replaces `previousEntries`. */
export async function invalidateDerivedData(
  executor: Executor,
  previousEntries: readonly Entry[],
  nextEntries: readonly Entry[],
): Promise<void> {
  const previousById = new Map(previousEntries.map((entry) => [entry.id, entry]));
  const nextById = new Map(nextEntries.map((entry) => [entry.id, entry]));
  const isChanged = ({ id }: Entry) =>
    !isEqual(getModelInput(previousById.get(id)), getModelInput(nextById.get(id)));

  await markSummariesOutdated(
    executor,
    listMonths([...previousEntries, ...nextEntries].filter(isChanged)),
  );

  // An entry that moves to another month leaves its summary too: a later deletion would miss it.
  const removedEntries = previousEntries.filter(({ id, entryDate, deletedAt }) => {
    const next = nextById.get(id);
    return (
      deletedAt === null &&
      (next?.deletedAt !== null || getMonth(next.entryDate) !== getMonth(entryDate))
    );
  });
  if (removedEntries.length > 0) await clearSummaries(executor, listMonths(removedEntries));

  const rewrittenIds = listIds(
    previousEntries.filter(({ id, body }) => nextById.get(id)?.body !== body),
  );
  if (rewrittenIds.length > 0) {
    await executor.delete(entryAnalyses).where(isOneOf(entryAnalyses.entryId, rewrittenIds));
    await executor
      .update(suggestionEntries)
      .set({ evidence: [] })
      .where(isOneOf(suggestionEntries.entryId, rewrittenIds));
  }

  const purgedIds = listIds(nextEntries.filter(({ isPurged }) => isPurged));
  if (purgedIds.length > 0) await removeFromSuggestions(executor, purgedIds);
}

async function markSummariesOutdated(
  executor: Executor,
  months: readonly CalendarMonth[],
): Promise<void> {
  await executor
    .update(summaries)
    .set({ sourceVersion: NEXT_SOURCE_VERSION })
    .where(isOneOf(summaries.month, months));
}

/** Also clears the following month, whose summary can name a theme that has faded since. */
async function clearSummaries(executor: Executor, months: readonly CalendarMonth[]): Promise<void> {
  await executor
    .update(summaries)
    .set({ status: 'pending', content: null, sourceVersion: NEXT_SOURCE_VERSION })
    .where(
      isOneOf(
        summaries.month,
        months.flatMap((month) => [month, addCalendarMonths(month, 1)]),
      ),
    );
}

async function removeFromSuggestions(
  executor: Executor,
  entryIds: readonly string[],
): Promise<void> {
  await executor.delete(suggestionEntries).where(isOneOf(suggestionEntries.entryId, entryIds));
  await executor.delete(suggestions).where(
    notExists(
      executor
        .select()
        .from(suggestionEntries)
        .where(
          and(
            eq(suggestionEntries.suggestionId, suggestions.id),
            eq(suggestionEntries.isMatched, true),
          ),
        ),
    ),
  );
}
