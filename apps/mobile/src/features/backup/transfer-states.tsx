import { router } from 'expo-router';
import { type StoreApi, useStore } from 'zustand';

import { getRefusalExplanation } from '@/application/transfer/transfer-action';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';

import { TransferProgressBar } from './transfer-progress-bar';

const returnToBackupScreen = () => router.dismissTo('/settings/backup');
export const openJournal = () => router.dismissTo('/');

interface ProgressScreenProps {
  headerTitle: string;
  title: string;
  progressStore: StoreApi<number>;
  onCancel(): void;
}

export function ProgressScreen({
  headerTitle,
  title,
  progressStore,
  onCancel,
}: ProgressScreenProps) {
  const fraction = useStore(progressStore);
  return (
    <Screen header={<NavigationHeader title={headerTitle} />}>
      <EmptyState title={title} message="Keep Weft open until this finishes.">
        <TransferProgressBar label={title} fraction={fraction} />
        <Text variant="overline" colour="textSecondary" isCentred aria-hidden>
          {Math.round(fraction * 100)}%
        </Text>
        <Button label="Cancel" variant="text" onPress={onCancel} />
      </EmptyState>
    </Screen>
  );
}

interface FailureScreenProps {
  headerTitle: string;
  error: unknown;
  /** Replaces the advice for an unexpected error. */
  advice?: string;
  onRetry(): void;
}

export function FailureScreen({
  headerTitle,
  error,
  advice = 'Check that your phone has free space, then try again.',
  onRetry,
}: FailureScreenProps) {
  const explanation = getRefusalExplanation(error);
  return (
    <Screen header={<NavigationHeader title={headerTitle} />}>
      <EmptyState
        icon="warning"
        title={explanation ? 'This file can’t be used' : 'That didn’t finish'}
        message={explanation ?? advice}
      >
        {explanation ? (
          <Button label="Choose another file" onPress={returnToBackupScreen} />
        ) : (
          <Button label="Try again" onPress={onRetry} />
        )}
        <Text variant="caption" colour="textSecondary" isCentred role="alert">
          Your journal hasn’t been changed.
        </Text>
      </EmptyState>
    </Screen>
  );
}
