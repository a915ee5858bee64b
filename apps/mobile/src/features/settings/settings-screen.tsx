import { DELETED_ENTRY_RETENTION_DAYS } from '@weft/domain';
import { router } from 'expo-router';

import { useAppContext } from '@/application/app-context';
import { updatePreferences, usePreferences } from '@/application/preferences-store';
import { AppearanceSettings } from '@/features/appearance';
import { BackupSettingsRow } from '@/features/backup';
import { SubscriptionSettings } from '@/features/paywall';
import { SyncSettingsRows } from '@/features/sync';
import { NavigationHeader } from '@/shared/components/headers';
import { ListGroup, ListRow, SwitchRow } from '@/shared/components/list-group';
import { Screen } from '@/shared/components/screen';

export function SettingsScreen() {
  const context = useAppContext();
  const preferences = usePreferences();
  return (
    <Screen header={<NavigationHeader title="Settings" />}>
      <AppearanceSettings />
      <ListGroup title="Your journal">
        <SyncSettingsRows />
        <BackupSettingsRow />
        <ListRow
          icon="lock"
          title="Privacy and app lock"
          subtitle={`App lock ${preferences.appLockEnabled ? 'on' : 'off'} · Analytics ${preferences.analyticsEnabled ? 'on' : 'off'}`}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <SwitchRow
          icon="calendar"
          title="On this day"
          subtitle="Memories from earlier years on Today"
          isOn={preferences.memoriesEnabled}
          onChange={(memoriesEnabled) => updatePreferences(context, { memoriesEnabled })}
        />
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
          icon="info"
          title="About"
          subtitle="Version, terms and licences"
          onPress={() => router.navigate('/settings/about')}
        />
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
