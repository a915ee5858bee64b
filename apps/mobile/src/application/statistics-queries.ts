import {
  calculateJournalTotals,
  calculateStreaks,
  type DayStatisticsFilter,
  listDayStatistics,
  listMonthStatistics,
} from '@/infrastructure/database/statistics-repository';

import { useJournalQuery } from './query-hooks';
import { useToday } from './today-store';

export function useStreaks() {
  const today = useToday();
  return useJournalQuery(['streaks', today], (executor) => calculateStreaks(executor, today));
}

export function useDayStatistics(filter: DayStatisticsFilter) {
  return useJournalQuery(['day-statistics', filter], (executor) =>
    listDayStatistics(executor, filter),
  );
}

export function useMonthStatistics() {
  return useJournalQuery(['month-statistics'], listMonthStatistics);
}

export function useJournalTotals() {
  return useJournalQuery(['totals'], calculateJournalTotals);
}
