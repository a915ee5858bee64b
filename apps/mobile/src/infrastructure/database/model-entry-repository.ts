import type { CalendarMonth, ModelEntry, SerializedAnalysis } from '@weft/domain';
import { and, type SQL, sql } from 'drizzle-orm';

import type { Executor } from './database';
import { type EntryCursor, isAfterCursor } from './entry-list-repository';
import { entries } from './schema/journal-schema';
import {
  entryThreadIds,
  hasThread,
  isInMonth,
  isLiveEntry,
  isLiveEntryAmong,
  NEWEST_FIRST,
} from './sql-expressions';

function selectModelEntries(executor: Executor, condition: SQL | undefined) {
  const { id, entryDate, entryTime, createdAt, updatedAt, body, moodScore } = entries;
  return executor
    .select({
      id,
      entryDate,
      entryTime,
      createdAt,
      updatedAt,
      body,
      moodScore,
      threadIds: entryThreadIds,
      photoCount: sql<number>`(select count(*) from photos where entry_id = entries.id)`,
      cachedAnalysis: sql<
        string | null
      >`(select analysis from entry_analyses where entry_id = entries.id and updated_at = entries.updated_at)`,
    })
    .from(entries)
    .where(condition)
    .orderBy(...NEWEST_FIRST);
}

export async function findModelEntries(
  executor: Executor,
  entryIds: readonly string[],
): Promise<ModelEntry[]> {
  return selectModelEntries(executor, isLiveEntryAmong(entryIds));
}

export async function listMonthModelEntries(
  executor: Executor,
  month: CalendarMonth,
): Promise<ModelEntry[]> {
  return selectModelEntries(executor, and(isLiveEntry, isInMonth(month)));
}

interface ModelEntryPageRequest {
  pageSize: number;
  cursor?: EntryCursor;
  threadId?: string;
}

/** Returns one page, newest first. Its last entry is the cursor of the next page. */
export async function listModelEntries(
  executor: Executor,
  { pageSize, cursor, threadId }: ModelEntryPageRequest,
): Promise<(ModelEntry & EntryCursor)[]> {
  const condition = and(
    isLiveEntry,
    cursor && isAfterCursor(cursor),
    threadId ? hasThread(threadId) : undefined,
  );
  return selectModelEntries(executor, condition).limit(pageSize);
}

/** Skips the analysis of an entry that was changed or deleted since it was read. */
export async function saveAnalyses(
  executor: Executor,
  analyses: readonly SerializedAnalysis[],
): Promise<void> {
  await executor.run(sql`
    insert or replace into entry_analyses (entry_id, updated_at, analysis)
    select entries.id, entries.updated_at, value ->> 'analysis'
    from json_each(${JSON.stringify(analyses)}) cross join entries
    where entries.id = value ->> 'entryId' and entries.updated_at = value ->> 'updatedAt' and +entries.deleted_at is null`);
}
