import { CloudError } from '@weft/domain';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useAppContext } from '@/application/app-context';
import { useAction } from '@/application/query-hooks';
import { useUnsyncedEntryCount } from '@/application/sync/sync-queries';
import { useSyncStatus } from '@/application/sync/sync-status-store';
import { deleteAllData, type ErasureScope } from '@/application/sync/sync-use-cases';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { NavigationHeader } from '@/shared/components/headers';
import { ListGroup, ListRow } from '@/shared/components/list-group';
import { Screen } from '@/shared/components/screen';
import { CheckIndicator } from '@/shared/components/selection-indicators';
import { Text } from '@/shared/components/text';
import { TextField } from '@/shared/components/text-field';
import { showToast } from '@/shared/components/toast';
import { formatCount } from '@/shared/formatting/number-format';

const CONFIRMATION_WORD = 'DELETE';

const SCOPE_OPTIONS = [
  {
    value: 'device',
    icon: 'phone',
    title: 'This device',
    subtitle: 'Signs you out of Dropbox. What has synced stays there.',
  },
  {
    value: 'deviceAndCloud',
    icon: 'cloud',
    title: 'This device and cloud storage',
    subtitle: 'Your other devices will ask before they upload or delete anything.',
  },
] as const;

function UnsyncedEntriesWarning() {
  const unsyncedCount = useUnsyncedEntryCount();
  if (unsyncedCount === 0) return null;
  return (
    <Banner
      tone="accent"
      icon="warning"
      title={`${formatCount(unsyncedCount, 'entry hasn’t', 'entries haven’t')} synced`}
      message="Anything that’s only on this device will be gone for good."
    />
  );
}

function ErasureErrorBanner({ error }: { error: Error }) {
  if (!(error instanceof CloudError)) {
    return (
      <Banner
        tone="error"
        icon="warning"
        title="Not everything could be deleted"
        message="Please try again."
      />
    );
  }
  const advice =
    error.code === 'quotaExceeded'
      ? 'Weft needs a little free space in Dropbox to tell your other devices.'
      : 'Check Sync in Settings, then try again.';
  return (
    <Banner
      tone="error"
      icon="cloudOff"
      title="Your Dropbox couldn’t be cleared"
      message={`Nothing was deleted from this device. ${advice}`}
    />
  );
}

export function DeleteDataScreen() {
  const { crashReporter } = useAppContext();
  const navigation = useNavigation();
  const { hasConnected, isConnected } = useSyncStatus();
  const [selectedScope, setSelectedScope] = useState<ErasureScope>('device');
  const [confirmation, setConfirmation] = useState('');
  const erasure = useAction(deleteAllData, null);
  const scope = isConnected ? selectedScope : 'device';

  // An entry written while cloud storage is being erased would be erased with the device.
  usePreventRemove(erasure.isPending, () => showToast('Still deleting. Keep Weft open.'));
  useEffect(() => {
    if (!erasure.isSuccess) return;
    showToast('All data deleted');
    // Remounts the first screen, so that no list keeps the layout of the erased journal.
    const routes = [{ name: navigation.getState()?.routeNames[0] }];
    navigation.dispatch({ type: 'RESET', payload: { routes } });
  }, [erasure.isSuccess, navigation]);

  function startErasure() {
    erasure.mutate(scope, {
      onError(error) {
        if (!(error instanceof CloudError)) crashReporter.reportError(error);
        // A failure can sign the user out, which changes the scope that they have confirmed.
        setConfirmation('');
      },
    });
  }

  return (
    <Screen
      header={<NavigationHeader title="Delete all data" />}
      footer={
        <Button
          label="Delete all data"
          variant="destructive"
          size="large"
          disabled={confirmation.trim() !== CONFIRMATION_WORD}
          isBusy={erasure.isPending}
          onPress={startErasure}
        />
      }
    >
      <Text variant="heading">This can’t be undone</Text>
      <Text colour="textSecondary">
        Every entry, draft, photo, thread and summary will be erased from this device
        {scope === 'deviceAndCloud' && ' and from your Dropbox'}. Your subscription is kept.
      </Text>
      {isConnected && (
        <ListGroup title="Delete from">
          {SCOPE_OPTIONS.map(({ value, ...option }) => (
            <ListRow
              key={value}
              {...option}
              role="radio"
              aria-checked={value === scope}
              disabled={erasure.isPending}
              trailing={<CheckIndicator isChecked={value === scope} />}
              onPress={() => setSelectedScope(value)}
            />
          ))}
        </ListGroup>
      )}
      {hasConnected && !isConnected && !erasure.isPending && (
        <Banner
          icon="cloud"
          title="What has synced stays in your Dropbox"
          message="To delete that too, connect again first."
          onPress={() => router.navigate('/settings/sync')}
        />
      )}
      {scope === 'device' ? (
        <UnsyncedEntriesWarning />
      ) : (
        <Text variant="caption" colour="textSecondary">
          Dropbox keeps deleted files for a while. You can remove them for good under Deleted files
          on dropbox.com.
        </Text>
      )}
      {erasure.error && <ErasureErrorBanner error={erasure.error} />}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmation}
        onChangeText={setConfirmation}
      />
    </Screen>
  );
}
