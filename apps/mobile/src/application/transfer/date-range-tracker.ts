import type { CalendarDate, DateRange } from '@weft/domain';

/** Finds the earliest and the latest of a stream of dates. */
export function createDateRangeTracker() {
  let range: DateRange | null = null;
  return {
    addDate(date: CalendarDate): void {
      range ??= { startDate: date, endDate: date };
      if (date < range.startDate) range.startDate = date;
      if (date > range.endDate) range.endDate = date;
    },
    /** Returns null before the first date. */
    getRange: () => range,
  };
}
