import { getMonth } from '@weft/domain';

import { findFirstEntryDate, listMoodCounts } from '@/infrastructure/database/insights-repository';

import { useJournalQuery } from '../query-hooks';
import { useToday } from '../today-store';
import { listMonthMoods, listThreadMoods, listWeekdayMoods } from './mood-series';

/** The data of the charts at the top of Insights. */
export function useMoodSeries(firstWeekday: number) {
  const month = getMonth(useToday());
  return useJournalQuery(['mood-series', month, firstWeekday], async (executor) => ({
    weekdays: await listWeekdayMoods(executor, firstWeekday),
    months: await listMonthMoods(executor, month),
  }));
}

/** The data of the cards below the charts, read separately so that it does not delay them. */
export function useMoodBreakdown() {
  return useJournalQuery(['mood-breakdown'], async (executor) => ({
    moodCounts: await listMoodCounts(executor),
    threads: await listThreadMoods(executor),
    firstEntryDate: await findFirstEntryDate(executor),
  }));
}
