import type { DayStatistics } from '@weft/domain';
import { compact } from 'es-toolkit';

import type { ThreadOverview } from '@/application/threads/thread-queries';
import { Card } from '@/shared/components/card';
import { Column } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { formatDateRange } from '@/shared/formatting/date-format';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { ThreadIdentity } from '@/shared/journal/thread-identity';
import { MoodLine } from '@/shared/moods/mood-line';
import { useThreadColours } from '@/shared/theme/appearance-context';

interface ThreadOverviewCardProps {
  thread: ThreadOverview;
  /** Undefined while loading, during which the chart keeps its space. */
  days: readonly DayStatistics[] | undefined;
}

export function ThreadOverviewCard({ thread, days }: ThreadOverviewCardProps) {
  const { entryCount, firstEntryDate: startDate, lastEntryDate: endDate } = thread;
  const hasMoods = days?.some(({ meanMoodScore }) => meanMoodScore !== null) ?? true;
  const { foreground } = useThreadColours(thread.colour);
  const range = startDate !== null && endDate !== null && { startDate, endDate };
  const caption = compact([
    thread.archived && 'Archived',
    formatEntryCount(entryCount),
    range && formatDateRange(range.startDate, range.endDate),
  ]).join(' · ');
  return (
    <Card>
      <ThreadIdentity isLarge thread={thread} caption={caption} />
      {thread.description ? (
        <Text variant="italic" colour="textSecondary">
          {thread.description}
        </Text>
      ) : null}
      {range && hasMoods && (
        <Column gap="sm">
          <Text variant="overline" colour="textSecondary">
            Mood over time
          </Text>
          <MoodLine isChart {...range} days={days ?? []} lineColour={foreground} />
        </Column>
      )}
    </Card>
  );
}
