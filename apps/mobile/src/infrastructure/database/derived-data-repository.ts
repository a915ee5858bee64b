import { addCalendarMonths, type CalendarMonth, type Entry, getMonth } from '@weft/domain';
import { and, eq, notExists, or, sql } from 'drizzle-orm';
import { isEqual, uniq } from 'es-toolkit';

import type { Executor } from './database';
import { entryAnalyses, suggestionEntries, suggestions, summaries } from './schema/model-schema';
import { isOneOf } from './sql-expressions';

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

  const deleted = previousEntries.filter(
    ({ id, deletedAt }) => deletedAt === null && nextById.get(id)?.deletedAt !== null,
  );
  if (deleted.length > 0) await clearSummaries(executor, deleted);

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
    .set({ sourceVersion: sql`${summaries.sourceVersion} + 1` })
    .where(isOneOf(summaries.month, months));
}

/** Also clears the following month, whose summary can name a theme that has faded since. */
async function clearSummaries(executor: Executor, deletedEntries: readonly Entry[]): Promise<void> {
  const months = listMonths(deletedEntries);
  const citesDeletedEntry = sql`exists (
    select 1 from json_each(${JSON.stringify(listIds(deletedEntries))}) where instr(${summaries.content}, value))`;
  const isFollowingMonth = isOneOf(
    summaries.month,
    months.map((month) => addCalendarMonths(month, 1)),
  );
  await executor
    .update(summaries)
    .set({ status: 'pending', content: null })
    .where(or(isOneOf(summaries.month, months), and(isFollowingMonth, citesDeletedEntry)));
}

async function removeFromSuggestions(
  executor: Executor,
  entryIds: readonly string[],
): Promise<void> {
  await executor.delete(suggestionEntries).where(isOneOf(suggestionEntries.entryId, entryIds));
  await executor
    .delete(suggestions)
    .where(
      notExists(
        executor
          .select()
          .from(suggestionEntries)
          .where(eq(suggestionEntries.suggestionId, suggestions.id)),
      ),
    );
}
