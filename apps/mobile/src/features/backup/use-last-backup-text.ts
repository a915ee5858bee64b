import { getYear, toCalendarDate } from '@weft/domain';

import { usePreferences } from '@/application/preferences-store';
import { useToday } from '@/application/today-store';
import { formatDate, formatRelativeDay } from '@/shared/formatting/date-format';

export function useLastBackupText(): string {
  const today = useToday();
  const lastBackupAt = usePreferences((preferences) => preferences.lastBackupAt);
  if (lastBackupAt === null) return 'No backup yet';
  const date = toCalendarDate(lastBackupAt);
  const dateText =
    formatRelativeDay(date, today)?.toLowerCase() ??
    formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYear');
  return `Last backup ${dateText}`;
}
