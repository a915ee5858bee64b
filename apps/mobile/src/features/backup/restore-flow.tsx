import { toCalendarDate } from '@weft/domain';

import { restoreBackup, type RestorePreview } from '@/application/transfer/restore-use-cases';
import { useTransferAction } from '@/application/transfer/transfer-action';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import type { IconName } from '@/shared/components/icon';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { PrivacyNote } from '@/shared/components/privacy-note';
import { Screen } from '@/shared/components/screen';
import { formatDate } from '@/shared/formatting/date-format';
import { formatCount, formatEntryCount } from '@/shared/formatting/number-format';
import { closeScreen } from '@/shared/navigation';

import { FileHeading, type FlowProps } from './file-heading';
import { FailureScreen, openJournal, ProgressScreen } from './transfer-states';
import { useStopConfirmation } from './use-stop-confirmation';

const HEADER_TITLE = 'Restore';

type ChangeRow = [
  change: keyof RestorePreview['changeCounts'],
  icon: IconName,
  formatTitle: (count: number) => string,
  subtitle: string,
];

const CHANGE_ROWS: readonly ChangeRow[] = [
  ['added', 'add', formatEntryCount, 'Added to your journal'],
  ['undeleted', 'restore', formatEntryCount, 'Brought back from deletion'],
  ['updated', 'refresh', formatEntryCount, 'Updated from the backup'],
  [
    'conflictCopy',
    'copy',
    (count) => formatCount(count, 'earlier version'),
    'Kept as a conflict copy, beside the newer text',
  ],
  ['addedAsDeleted', 'delete', formatEntryCount, 'Added to Recently deleted'],
  ['thread', 'thread', (count) => formatCount(count, 'thread'), 'Added or updated'],
  ['photo', 'image', (count) => formatCount(count, 'photo'), 'Copied to this phone'],
  [
    'summary',
    'book',
    (count) => formatCount(count, 'monthly summary', 'monthly summaries'),
    'Added as written',
  ],
  [
    'dismissal',
    'sparkles',
    (count) => formatCount(count, 'dismissed suggestion'),
    'Won’t be offered again',
  ],
];

export function RestoreFlow({ preview, fileName, onFinish }: FlowProps<RestorePreview>) {
  const { backup, changeCounts, dateRange, unchangedEntryCount } = preview;
  const restore = useTransferAction(restoreBackup);
  useStopConfirmation(restore.isPending, 'Stop restoring?');

  const changeRows = CHANGE_ROWS.filter(([change]) => changeCounts[change] > 0).map(
    ([change, icon, formatTitle, subtitle]) => (
      <ListRow
        key={change}
        icon={icon}
        title={formatTitle(changeCounts[change])}
        subtitle={subtitle}
      />
    ),
  );
  const hasChanges = changeRows.length > 0;
  const header = <NavigationHeader title={HEADER_TITLE} subtitle={fileName} />;
  const startRestore = () =>
    restore.mutate(backup, { onSuccess: (result) => result && onFinish() });

  if (restore.isPending) {
    return (
      <ProgressScreen
        headerTitle={HEADER_TITLE}
        title="Restoring your journal"
        progressStore={restore.progressStore}
        onCancel={restore.cancelAction}
      />
    );
  }
  if (restore.isError) {
    return (
      <FailureScreen headerTitle={HEADER_TITLE} error={restore.error} onRetry={startRestore} />
    );
  }
  if (restore.data) {
    return (
      <Screen
        header={header}
        footer={<Button label="Open your journal" size="large" onPress={openJournal} />}
      >
        <EmptyState title="Your journal is restored" message="Pick up right where you left off." />
        <ListGroup title="Restored">{changeRows}</ListGroup>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={hasChanges ? 'Restore' : 'Done'}
          size="large"
          onPress={hasChanges ? startRestore : closeScreen}
        />
      }
    >
      <FileHeading
        overline={`Backup of ${formatDate(toCalendarDate(backup.createdAt), 'dayMonthYear')}`}
        title={hasChanges ? 'Ready to restore' : 'Nothing to restore'}
        dateRange={dateRange}
      />
      {hasChanges && <ListGroup title="What will change">{changeRows}</ListGroup>}
      {unchangedEntryCount > 0 && (
        <Banner
          icon="check"
          title={`${formatEntryCount(unchangedEntryCount)} already up to date`}
          message="Your journal has the same version, or a newer one."
        />
      )}
      <PrivacyNote>Restoring never deletes anything, and your newer edits are kept.</PrivacyNote>
    </Screen>
  );
}
