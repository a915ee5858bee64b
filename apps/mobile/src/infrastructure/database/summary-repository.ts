import { type CalendarMonth, SUMMARY_MIN_ENTRY_COUNT } from '@weft/domain';
import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Executor } from './database';
import { summaries } from './schema/model-schema';
import { insertInBatches, isOneOf } from './sql-expressions';
import { listMonthStatistics } from './statistics-repository';

export type MonthlySummary = typeof summaries.$inferSelect;

/** Newest first. */
export async function listSummaries(executor: Executor): Promise<MonthlySummary[]> {
  return executor.select().from(summaries).orderBy(desc(summaries.month));
}

export async function findSummary(
  executor: Executor,
  month: CalendarMonth,
): Promise<MonthlySummary | null> {
  const [summary] = await executor.select().from(summaries).where(eq(summaries.month, month));
  return summary ?? null;
}

/**
 * Keeps exactly one summary per month before `currentMonth` that has SUMMARY_MIN_ENTRY_COUNT
 * entries, and clears those that name a deleted thread. Returns the pending months, newest first.
 */
export async function scheduleSummaries(
  executor: Executor,
  currentMonth: CalendarMonth,
): Promise<CalendarMonth[]> {
  const months = (await listMonthStatistics(executor)).filter(
    ({ entryCount }) => entryCount >= SUMMARY_MIN_ENTRY_COUNT,
  );
  await executor.delete(summaries).where(
    not(
      isOneOf(
        summaries.month,
        months.map(({ month }) => month),
      ),
    ),
  );
  await insertInBatches(
    months
      .filter(({ month }) => month < currentMonth)
      .map((statistics) => ({ ...statistics, status: 'pending' as const })),
    (batch) => executor.insert(summaries).values(batch).onConflictDoNothing(),
  );
  const namesDeletedThread = sql`exists (
    select 1 from threads where threads.deleted_at is not null and instr(${summaries.content}, json_quote(threads.id)))`;
  await executor
    .update(summaries)
    .set({ status: 'pending', content: null })
    .where(namesDeletedThread);
  const rows = await executor
    .select({ month: summaries.month })
    .from(summaries)
    .where(eq(summaries.status, 'pending'))
    .orderBy(desc(summaries.month));
  return rows.map(({ month }) => month);
}

/** Returns false, and stores nothing, when an entry of the month changed after `summary` was read. */
export async function saveGeneratedSummary(
  executor: Executor,
  summary: MonthlySummary,
): Promise<boolean> {
  const rows = await executor
    .update(summaries)
    .set({ ...omit(summary, ['isRead']), status: 'ready', contentVersion: summary.sourceVersion })
    .where(
      and(eq(summaries.month, summary.month), eq(summaries.sourceVersion, summary.sourceVersion)),
    )
    .returning({ month: summaries.month });
  return rows.length > 0;
}

/** A summary that has content keeps it and stays ready. */
export async function markSummaryFailed(executor: Executor, month: CalendarMonth): Promise<void> {
  await executor
    .update(summaries)
    .set({ status: 'failed' })
    .where(and(eq(summaries.month, month), isNull(summaries.content)));
}

export async function markSummaryRead(executor: Executor, month: CalendarMonth): Promise<void> {
  await executor.update(summaries).set({ isRead: true }).where(eq(summaries.month, month));
}
