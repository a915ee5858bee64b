import {
  addCalendarMonths,
  getMonth,
  type ModelEntry,
  type ModelThread,
  SUMMARY_MIN_ENTRY_COUNT,
  type SummaryRequest,
} from '@weft/domain';
import { groupBy } from 'es-toolkit';

/** Returns a request for each month of `entries` that qualifies for a summary, oldest first. */
export function listSummaryRequests(
  entries: readonly ModelEntry[],
  threads: readonly ModelThread[] = [],
): SummaryRequest[] {
  const entriesByMonth = groupBy(entries, ({ entryDate }) => getMonth(entryDate));
  return Object.keys(entriesByMonth)
    .sort()
    .map((month) => ({
      month,
      entries: entriesByMonth[month] ?? [],
      previousMonthEntries: entriesByMonth[addCalendarMonths(month, -1)] ?? [],
      threads,
      variantIndex: 0,
    }))
    .filter((request) => request.entries.length >= SUMMARY_MIN_ENTRY_COUNT);
}
