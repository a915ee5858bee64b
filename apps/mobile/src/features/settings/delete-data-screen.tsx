import { router } from 'expo-router';
import { useState } from 'react';

import { eraseDeviceData } from '@/application/erase-device-data';
import { useAction } from '@/application/query-hooks';
import { Button } from '@/shared/components/button';
import { NavigationHeader } from '@/shared/components/headers';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { TextField } from '@/shared/components/text-field';
import { showToast } from '@/shared/components/toast';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteDataScreen() {
  const [confirmation, setConfirmation] = useState('');
  const erasure = useAction(eraseDeviceData, 'Not everything could be deleted. Please try again.');

  function eraseAndClose() {
    erasure.mutate(undefined, {
      onSuccess() {
        showToast('All data deleted');
        router.dismissTo('/');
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
          onPress={eraseAndClose}
        />
      }
    >
      <Text variant="heading">This can’t be undone</Text>
      <Text colour="textSecondary">
        Every entry, draft, photo, thread and summary will be erased from this device. Your
        subscription is kept.
      </Text>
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
