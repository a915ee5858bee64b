import { router } from 'expo-router';

import { useAction } from '@/application/query-hooks';
import { pickFile } from '@/application/transfer/picked-file';
import { NavigationHeader } from '@/shared/components/headers';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { PrivacyNote } from '@/shared/components/privacy-note';
import { Screen } from '@/shared/components/screen';

import { BackupCard } from './backup-card';

export function BackupScreen() {
  const picker = useAction(
    pickFile,
    'That file couldn’t be opened. Check that your phone has free space.',
  );
  // The format is detected by content, so every row accepts every supported file.
  const pickerProps = {
    disabled: picker.isPending,
    onPress: () =>
      picker.mutate(undefined, {
        onSuccess: (isPicked) => isPicked && router.navigate('/settings/backup/file'),
      }),
  };

  return (
    <Screen header={<NavigationHeader title="Backup" />}>
      <BackupCard />
      <ListGroup title="Restore">
        <ListRow
          {...pickerProps}
          icon="restore"
          title="Restore a backup"
          subtitle="Adds what’s missing and keeps your newer edits"
        />
      </ListGroup>
      <ListGroup title="Bring your journal with you">
        <ListRow
          {...pickerProps}
          icon="book"
          title="Import from Day One"
          subtitle="Export as JSON in Day One, then choose the ZIP file. Photos come too."
        />
        <ListRow
          {...pickerProps}
          icon="mood"
          title="Import from Daylio"
          subtitle="Export as CSV in Daylio, then choose the file. Moods come too."
        />
      </ListGroup>
      <PrivacyNote>
        Files are read on this phone only. A backup isn’t encrypted, so keep it somewhere private.
      </PrivacyNote>
    </Screen>
  );
}
