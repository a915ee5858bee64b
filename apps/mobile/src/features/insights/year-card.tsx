import { addCalendarMonths, type CalendarDate, getMonth, getYear } from '@weft/domain';
import { spacing } from '@weft/tokens';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getYearRange, listYearMonths, YEAR_MONTH_COUNT } from '@/application/insights/mood-series';
import { useDayStatistics } from '@/application/statistics-queries';
import { useToday } from '@/application/today-store';
import { IconButton } from '@/shared/components/button';
import { Column, Row } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/formatting/date-format';
import { MoodLegend } from '@/shared/moods/mood-legend';

import { InsightCard } from './insight-card';
import { YearGridRow } from './year-grid-row';

/** Twelve months as a grid with one row per month and one cell per day. */
export function YearCard({ firstEntryDate }: { firstEntryDate: CalendarDate }) {
  const [yearOffset, setYearOffset] = useState(0);
  const today = useToday();
  const lastMonth = addCalendarMonths(getMonth(today), yearOffset * YEAR_MONTH_COUNT);
  const range = getYearRange(lastMonth);
  const daysByMonth = groupBy(useDayStatistics({ range }).data ?? [], ({ date }) => getMonth(date));
  return (
    <InsightCard title="Your year in colour">
      <Row gap="xs" style={styles.toolbar}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.period}>
          {[range.startDate, range.endDate]
            .map((date) => `${formatDate(date, 'shortMonth')}\u00a0${getYear(date)}`)
            .join(' – ')}
        </Text>
        <IconButton
          icon="chevronLeft"
          label="Previous year"
          disabled={firstEntryDate >= range.startDate}
          onPress={() => setYearOffset(yearOffset - 1)}
        />
        <IconButton
          icon="chevronRight"
          label="Next year"
          disabled={yearOffset === 0}
          onPress={() => setYearOffset(yearOffset + 1)}
        />
      </Row>
      <Column>
        {listYearMonths(lastMonth).map((month) => (
          <YearGridRow key={month} month={month} days={daysByMonth[month] ?? []} today={today} />
        ))}
      </Column>
      <MoodLegend />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.md, marginBottom: -spacing.xs, marginRight: -spacing.md },
  period: { flex: 1 },
});
