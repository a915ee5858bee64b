import { DELETED_ENTRY_RETENTION_DAYS } from '@weft/domain';
import { router } from 'expo-router';

import { AppearanceSettings } from '@/features/appearance';
import { BackupSettingsRow } from '@/features/backup';
import { SubscriptionSettings } from '@/features/paywall';
import { SyncSettingsRows } from '@/features/sync';
import { NavigationHeader } from '@/shared/components/headers';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { Screen } from '@/shared/components/screen';

export function SettingsScreen() {
  return (
    <Screen header={<NavigationHeader title="Settings" />}>
      <AppearanceSettings />
      <ListGroup title="Your journal">
        <SyncSettingsRows />
        <BackupSettingsRow />
        <ListRow
          icon="history"
          title="Recently deleted"
          subtitle={`Kept for ${DELETED_ENTRY_RETENTION_DAYS} days`}
          onPress={() => router.navigate('/settings/recently-deleted')}
        />
      </ListGroup>
      <SubscriptionSettings />
      <ListGroup title="Weft">
        <ListRow
          icon="delete"
          title="Delete all data"
          isDestructive
          onPress={() => router.navigate('/settings/delete-data')}
        />
      </ListGroup>
    </Screen>
  );
}
