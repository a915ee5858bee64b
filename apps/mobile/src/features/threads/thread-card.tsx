import { addCalendarDays, type CalendarDate } from '@weft/domain';
import { router } from 'expo-router';

import { useDayStatistics } from '@/application/statistics-queries';
import type { ThreadOverview } from '@/application/threads/thread-queries';
import { useToday } from '@/application/today-store';
import { Card } from '@/shared/components/card';
import { Icon } from '@/shared/components/icon';
import { Touchable } from '@/shared/components/touchable';
import { formatRelativeDay, formatShortDate } from '@/shared/formatting/date-format';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { ThreadIdentity } from '@/shared/journal/thread-identity';
import { MoodLine } from '@/shared/moods/mood-line';
import { useThreadColours } from '@/shared/theme/appearance-context';

const MOOD_LINE_DAY_COUNT = 90;

function describeActivity(
  { entryCount, lastEntryDate }: ThreadOverview,
  today: CalendarDate,
): string {
  if (!lastEntryDate) return 'No entries yet';
  const day =
    formatRelativeDay(lastEntryDate, today)?.toLowerCase() ?? formatShortDate(lastEntryDate, today);
  return `${formatEntryCount(entryCount)} · Last written ${day}`;
}

export function ThreadCard({ thread }: { thread: ThreadOverview }) {
  const activity = describeActivity(thread, useToday());
  return (
    <Touchable
      testID="thread-row"
      label={`${thread.name}, ${activity}`}
      onPress={() => router.navigate(`/thread/${thread.id}`)}
    >
      <Card>
        <ThreadIdentity
          thread={thread}
          caption={activity}
          trailing={<Icon name="chevronRight" size={20} colour="textSecondary" />}
        />
        {thread.lastEntryDate !== null && !thread.archived && (
          <RecentMoods thread={thread} lastEntryDate={thread.lastEntryDate} />
        )}
      </Card>
    </Touchable>
  );
}

/** The last MOOD_LINE_DAY_COUNT days, or those up to `lastEntryDate` when that is earlier. */
function RecentMoods({
  thread,
  lastEntryDate,
}: {
  thread: ThreadOverview;
  lastEntryDate: CalendarDate;
}) {
  const today = useToday();
  const isRecent = lastEntryDate >= addCalendarDays(today, -MOOD_LINE_DAY_COUNT);
  const endDate = isRecent ? today : lastEntryDate;
  const range = { startDate: addCalendarDays(endDate, -MOOD_LINE_DAY_COUNT), endDate };
  const days = useDayStatistics({ range, threadId: thread.id }).data ?? [];
  const labels = isRecent
    ? [`${MOOD_LINE_DAY_COUNT} days ago`, 'Today']
    : [range.startDate, endDate].map((date) => formatShortDate(date, today));
  return (
    <MoodLine
      {...range}
      days={days}
      axisLabels={labels}
      lineColour={useThreadColours(thread.colour).foreground}
    />
  );
}
