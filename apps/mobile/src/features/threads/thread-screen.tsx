import { getDayOfMonth, getMonth } from '@weft/domain';
import { sumBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';

import { useEntryList } from '@/application/entries/entry-queries';
import { useDayStatistics } from '@/application/statistics-queries';
import { type ThreadOverview, useThreadOverview } from '@/application/threads/thread-queries';
import { EntryTimeline } from '@/features/entries';
import { ExportPdfButton } from '@/features/pdf-export';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import { RecordLoader } from '@/shared/components/missing-content-screen';
import { Screen } from '@/shared/components/screen';
import { formatDate } from '@/shared/formatting/date-format';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { useThreadColours } from '@/shared/theme/appearance-context';

import { ThreadMenu } from './thread-menu';
import { ThreadOverviewCard } from './thread-overview-card';

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useThreadOverview(id)} recordName="thread">
      {(thread) => <ThreadTimeline thread={thread} />}
    </RecordLoader>
  );
}

function ThreadTimeline({ thread }: { thread: ThreadOverview }) {
  const threadId = thread.id;
  const entriesQuery = useEntryList({ threadId });
  const days = useDayStatistics({ threadId }).data;
  const actions = (
    <>
      <ExportPdfButton threadId={threadId} />
      <ThreadMenu thread={thread} />
    </>
  );
  return (
    <Screen
      scrolls={false}
      header={<NavigationHeader title="Thread" actions={actions} />}
      footer={
        <Button
          label="Write in this thread"
          icon="edit"
          size="large"
          onPress={() => router.navigate({ pathname: '/entry/new', params: { threadId } })}
        />
      }
    >
      <EntryTimeline
        query={entriesQuery}
        header={<ThreadOverviewCard thread={thread} days={days} />}
        emptyState={
          <EmptyState
            title="This story starts here"
            message="Entries you tag to this thread appear as its timeline."
          />
        }
        railColour={useThreadColours(thread.colour).foreground}
        hiddenThreadId={threadId}
        grouping={{
          getKey: ({ entryDate }) => getMonth(entryDate),
          getDayLabel: ({ entryDate }) =>
            `${formatDate(entryDate, 'shortWeekday')} ${getDayOfMonth(entryDate)}`,
          getHeading: ({ entryDate }) => ({
            title: formatDate(entryDate, 'monthYear'),
            detail:
              days &&
              formatEntryCount(
                sumBy(days, ({ date, entryCount }) =>
                  getMonth(date) === getMonth(entryDate) ? entryCount : 0,
                ),
              ),
          }),
        }}
      />
    </Screen>
  );
}
