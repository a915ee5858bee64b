import {
  addCalendarMonths,
  type CalendarMonth,
  canUseFeature,
  getMonth,
  toCalendarDate,
} from '@weft/domain';
import { Mutex } from 'async-mutex';

import { listMonthModelEntries } from '@/infrastructure/database/model-entry-repository';
import {
  findSummary,
  markSummaryFailed,
  markSummaryRead,
  saveGeneratedSummary,
  scheduleSummaries,
} from '@/infrastructure/database/summary-repository';
import { listThreads } from '@/infrastructure/database/thread-repository';

import { type AppContext, invalidateJournalQueries, reportRejection } from '../app-context';
import { getTier } from '../subscription/entitlement-store';
import { runModel } from './model-runner';

export const SUMMARIES_QUERY_KEY = 'summaries';

const backlogMutex = new Mutex();

/** Returns false when an entry changed during the run and the result was discarded. */
async function tryGenerateSummary(context: AppContext, month: CalendarMonth): Promise<boolean> {
  const { summary, ...input } = await context.database.read(async (executor) => ({
    summary: await findSummary(executor, month),
    entries: await listMonthModelEntries(executor, month),
    previousMonthEntries: await listMonthModelEntries(executor, addCalendarMonths(month, -1)),
    threads: await listThreads(executor),
  }));
  if (!summary) return true;
  const variantIndex = summary.variantIndex + (summary.content ? 1 : 0);
  const content = await runModel(context, (model, options) =>
    model.summarizeMonth({ ...input, month, variantIndex }, options),
  );
  return context.database.write((executor) =>
    saveGeneratedSummary(executor, {
      ...summary,
      content,
      variantIndex,
      entryCount: content.entryCount,
      generatedAt: context.clock.getTime(),
    }),
  );
}

/** Generates or regenerates the summary of `month`. On failure any previous text is kept. */
export async function generateSummary(context: AppContext, month: CalendarMonth): Promise<void> {
  try {
    let isStored = false;
    while (!isStored) isStored = await tryGenerateSummary(context, month);
  } catch (error) {
    await context.database.write((executor) => markSummaryFailed(executor, month));
    throw error;
  } finally {
    await invalidateJournalQueries(context, SUMMARIES_QUERY_KEY);
  }
}

/** Generates each missing or pending summary, newest first, including any that a kill interrupted. */
export function generateDueSummaries(context: AppContext): Promise<void> {
  return backlogMutex.runExclusive(async () => {
    if (!canUseFeature(getTier(), 'summaries')) return;
    const currentMonth = getMonth(toCalendarDate(context.clock.getTime()));
    const months = await context.database.write((executor) =>
      scheduleSummaries(executor, currentMonth),
    );
    await invalidateJournalQueries(context, SUMMARIES_QUERY_KEY);
    for (const month of months) await reportRejection(context, generateSummary(context, month));
  });
}

export async function acknowledgeSummary(context: AppContext, month: CalendarMonth): Promise<void> {
  await context.database.write((executor) => markSummaryRead(executor, month));
  await invalidateJournalQueries(context, SUMMARIES_QUERY_KEY);
}
