import { StyleSheet } from 'react-native';

import { purgeEntries } from '@/application/entries/entry-use-cases';
import { useAction } from '@/application/query-hooks';
import { Button } from '@/shared/components/button';
import { requestConfirmation } from '@/shared/components/dialog';
import { Row } from '@/shared/components/layout';
import { showToast } from '@/shared/components/toast';
import { closeScreen } from '@/shared/navigation';

import { useRestoreEntry } from './use-delete-entry';

export function DeletedEntryActions({ entryId }: { entryId: string }) {
  const restoration = useRestoreEntry();
  const purge = useAction(purgeEntries, 'The entry couldn’t be deleted. Please try again.');

  function restoreAndClose() {
    restoration.mutate(entryId, {
      onSuccess() {
        showToast('Entry restored');
        closeScreen();
      },
    });
  }

  async function confirmPurge() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete for good?',
      message: 'Its text and photos will be erased. This can’t be undone.',
      confirmLabel: 'Delete now',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    purge.mutate([entryId]);
    closeScreen();
  }

  return (
    <Row>
      <Button label="Delete now" variant="secondary" onPress={confirmPurge} style={styles.button} />
      <Button
        label="Restore"
        isBusy={restoration.isPending}
        onPress={restoreAndClose}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
