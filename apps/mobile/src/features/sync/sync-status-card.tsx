import { router } from 'expo-router';

import { useAction } from '@/application/query-hooks';
import { useSyncStatus } from '@/application/sync/sync-status-store';
import { requestSync, uploadAfterCloudErasure } from '@/application/sync/sync-use-cases';
import { Button } from '@/shared/components/button';
import { FeatureCard } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon';
import { Column } from '@/shared/components/layout';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Text } from '@/shared/components/text';
import { formatNumber } from '@/shared/formatting/number-format';

import { describeSyncStatus } from './sync-status-text';

const START_ERROR_TEXT = 'Sync couldn’t start. Please try again.';
/** A shorter run ends before a progress bar could be read. */
const MIN_PROGRESS_COUNT = 10;

export function SyncStatusCard() {
  const status = useSyncStatus();
  const { failure, isRunning, pendingCount, peakPendingCount } = status;
  const { icon, title, message } = describeSyncStatus(status);
  const sync = useAction(requestSync, START_ERROR_TEXT);
  const completedCount = peakPendingCount - pendingCount;

  return (
    <FeatureCard>
      <Column gap="lg">
        <IconBadge name={icon} size={52} isDestructive={icon === 'warning'} />
        <Column gap="xs" aria-live="polite">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text colour="textSecondary">{message}</Text>
        </Column>
        {isRunning && peakPendingCount >= MIN_PROGRESS_COUNT ? (
          <Column gap="sm">
            <ProgressBar label="Sync progress" fraction={completedCount / peakPendingCount} />
            <Text variant="caption" colour="textSecondary">
              {formatNumber(completedCount)} of {formatNumber(peakPendingCount)} synced
            </Text>
          </Column>
        ) : failure === 'cloudErased' ? (
          <ErasureChoices />
        ) : (
          <Button label="Sync now" icon="refresh" isBusy={isRunning} onPress={sync.mutate} />
        )}
      </Column>
    </FeatureCard>
  );
}

function ErasureChoices() {
  const upload = useAction(uploadAfterCloudErasure, START_ERROR_TEXT);
  return (
    <Column gap="sm">
      <Button label="Upload it again" onPress={upload.mutate} />
      <Button
        label="Delete it here too"
        variant="secondary"
        onPress={() => router.navigate('/settings/delete-data')}
      />
    </Column>
  );
}
