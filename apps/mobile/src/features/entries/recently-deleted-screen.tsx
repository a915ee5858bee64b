import {
  DAY_MS,
  DELETED_ENTRY_RETENTION_DAYS,
  DELETED_ENTRY_RETENTION_MS,
  type EntryPreview,
} from '@weft/domain';

import { useAppContext } from '@/application/app-context';
import { useEntryList } from '@/application/entries/entry-queries';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/formatting/date-format';
import { formatCount } from '@/shared/formatting/number-format';

import { EntryTimeline } from './entry-timeline';

const RETENTION_MESSAGE = `Deleted entries stay here for ${DELETED_ENTRY_RETENTION_DAYS} days, then they are erased.`;

export function RecentlyDeletedScreen() {
  const { clock } = useAppContext();
  const query = useEntryList({ isDeleted: true });

  function getHeading({ entryDate, deletedAt }: EntryPreview) {
    const remainingMs = (deletedAt ?? 0) + DELETED_ENTRY_RETENTION_MS - clock.getTime();
    return {
      title: formatDate(entryDate, 'dayMonthYear'),
      detail: `${formatCount(Math.max(1, Math.ceil(remainingMs / DAY_MS)), 'day')} left`,
    };
  }

  return (
    <Screen scrolls={false} header={<NavigationHeader title="Recently deleted" />}>
      <EntryTimeline
        query={query}
        grouping={{ getKey: ({ id }) => id, getHeading }}
        header={
          Boolean(query.data?.length) && (
            <Text colour="textSecondary">
              {RETENTION_MESSAGE} Open one to restore it or delete it now.
            </Text>
          )
        }
        emptyState={
          <EmptyState icon="delete" title="Nothing deleted lately" message={RETENTION_MESSAGE} />
        }
      />
    </Screen>
  );
}
