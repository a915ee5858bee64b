import { type CalendarDate, toLocalDateTime } from '@weft/domain';

import { useAction } from '@/application/query-hooks';
import { disconnectSync } from '@/application/sync/sync-journal';
import { useSyncStatus } from '@/application/sync/sync-status-store';
import { useToday } from '@/application/today-store';
import { Banner } from '@/shared/components/banner';
import { requestConfirmation } from '@/shared/components/dialog';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { Text } from '@/shared/components/text';
import { formatRelativeDay, formatShortDate, formatTime } from '@/shared/formatting/date-format';
import { formatCount } from '@/shared/formatting/number-format';

import { SyncStatusCard } from './sync-status-card';

function formatSyncTime(syncedAt: number, today: CalendarDate): string {
  const { entryDate, entryTime } = toLocalDateTime(syncedAt);
  const day = formatRelativeDay(entryDate, today) ?? formatShortDate(entryDate, today);
  return `${day} at ${formatTime(entryTime)}`;
}

export function SyncOverview() {
  const { corruptCount, lastSyncedAt, newerFormatCount, pendingCount } = useSyncStatus();
  const today = useToday();
  const disconnection = useAction(
    disconnectSync,
    'Dropbox couldn’t be disconnected. Please try again.',
  );
  const pendingChanges = formatCount(pendingCount, 'change');

  async function confirmDisconnection() {
    const pendingText =
      pendingCount > 0 ? ` ${pendingChanges} will wait until you connect again.` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Disconnect Dropbox?',
      message: `Nothing is deleted from this device or from Dropbox, but they’ll stop syncing.${pendingText}`,
      confirmLabel: 'Disconnect',
    });
    if (isConfirmed) disconnection.mutate();
  }

  return (
    <>
      <SyncStatusCard />
      {newerFormatCount > 0 && (
        <Banner
          tone="accent"
          icon="download"
          title="Update Weft to sync everything"
          message={`${formatCount(newerFormatCount, 'file')} came from a newer version of the app.`}
        />
      )}
      {corruptCount > 0 && (
        <Banner
          tone="accent"
          icon="warning"
          title={`${formatCount(corruptCount, 'file')} couldn’t be read`}
          message="Weft never overwrites a damaged file. Restore an earlier version in Dropbox and it will sync again."
        />
      )}
      <ListGroup title="Activity">
        <ListRow
          icon="clock"
          title="Last synced"
          subtitle={lastSyncedAt === null ? 'Not yet' : formatSyncTime(lastSyncedAt, today)}
        />
        <ListRow
          icon="cloud"
          title="Waiting to sync"
          subtitle={pendingCount > 0 ? pendingChanges : 'Nothing'}
        />
      </ListGroup>
      <ListGroup title="Dropbox">
        <ListRow
          icon="signOut"
          title="Disconnect"
          subtitle="Your journal stays on this device"
          onPress={confirmDisconnection}
        />
      </ListGroup>
      <Text variant="caption" colour="textSecondary">
        Entries, threads and photos are kept in Weft’s own folder in your Dropbox. Drafts, summaries
        and settings stay on this device.
      </Text>
    </>
  );
}
