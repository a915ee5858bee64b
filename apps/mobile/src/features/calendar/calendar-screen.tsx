import { addCalendarMonths, type CalendarDate, type CalendarMonth, getMonth } from '@weft/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useEntryList } from '@/application/entries/entry-queries';
import { useDayStatistics, useStreaks } from '@/application/statistics-queries';
import { useToday } from '@/application/today-store';
import { EntryTimeline } from '@/features/entries';
import { Button } from '@/shared/components/button';
import { PageTitle, SectionHeading } from '@/shared/components/headers';
import { Column } from '@/shared/components/layout';
import { Screen } from '@/shared/components/screen';
import { StatisticsCard } from '@/shared/components/statistics-card';
import { SwipeDetector } from '@/shared/components/swipe-detector';
import { formatDate, formatRelativeDay } from '@/shared/formatting/date-format';
import { formatCount, formatEntryCount } from '@/shared/formatting/number-format';
import { MoodLegend } from '@/shared/moods/mood-legend';

import { MonthGrid } from './month-grid';
import { MonthNavigator } from './month-navigator';

export function CalendarScreen() {
  const today = useToday();
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const month = getMonth(selectedDate);
  const days = useDayStatistics({ month }).data;

  const showMonth = (nextMonth: CalendarMonth) =>
    setChosenDate(nextMonth >= getMonth(today) ? null : `${nextMonth}-01`);

  function getHeading({ entryDate }: { entryDate: CalendarDate }) {
    const entryCount = days?.find(({ date }) => date === entryDate)?.entryCount;
    return {
      title: formatRelativeDay(entryDate, today) ?? formatDate(entryDate, 'weekdayDayMonth'),
      detail: days && (entryCount ? formatEntryCount(entryCount) : 'No entries'),
    };
  }

  const header = (
    <>
      <PageTitle
        overline="Your days"
        title="Calendar"
        actions={
          selectedDate !== today && (
            <Button
              label="Today"
              accessibleName="Go to today"
              variant="tonal"
              size="pill"
              onPress={() => setChosenDate(null)}
            />
          )
        }
      />
      <StreakCard />
      <MonthNavigator month={month} onChange={showMonth} />
      <SwipeDetector onSwipe={(offset) => showMonth(addCalendarMonths(month, offset))}>
        <MonthGrid month={month} selectedDate={selectedDate} onSelect={setChosenDate} />
      </SwipeDetector>
      <MoodLegend />
    </>
  );
  const emptyState = (
    <Column gap="md">
      <SectionHeading {...getHeading({ entryDate: selectedDate })} />
      <Button
        label="Write for this day"
        icon="edit"
        variant="tonal"
        onPress={() =>
          router.navigate({ pathname: '/entry/new', params: { entryDate: selectedDate } })
        }
      />
    </Column>
  );

  return (
    <Screen isTab scrolls={false}>
      <EntryTimeline
        query={useEntryList({ entryDate: selectedDate })}
        header={header}
        emptyState={emptyState}
        grouping={{ getKey: ({ entryDate }) => entryDate, getHeading }}
      />
    </Screen>
  );
}

function StreakCard() {
  const streaks = useStreaks().data;
  const formatStreak = (dayCount: number | undefined) =>
    dayCount === undefined ? '–' : formatCount(dayCount, 'day');
  return (
    <StatisticsCard
      statistics={[
        { label: 'Current streak', value: formatStreak(streaks?.currentStreak) },
        { label: 'Longest streak', value: formatStreak(streaks?.longestStreak) },
      ]}
    />
  );
}
