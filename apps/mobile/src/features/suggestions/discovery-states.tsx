import { DISCOVERY_MIN_DAY_COUNT, DISCOVERY_MIN_ENTRY_COUNT } from '@weft/domain';

import { useDiscoveryState } from '@/application/model/suggestion-use-cases';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Column } from '@/shared/components/layout';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Text } from '@/shared/components/text';

export function ThresholdState({ entryCount, dayCount }: { entryCount: number; dayCount: number }) {
  const requirements = [
    { count: entryCount, minimum: DISCOVERY_MIN_ENTRY_COUNT, unit: 'entries' },
    { count: dayCount, minimum: DISCOVERY_MIN_DAY_COUNT, unit: 'different days' },
  ];
  return (
    <EmptyState
      title="Stories take a little time"
      message="Keep writing, and Weft will start looking for the people and topics you return to."
    >
      {requirements.map(({ count, minimum, unit }) => (
        <Column key={unit} gap="xs">
          <Text variant="captionStrong">{`${Math.min(count, minimum)} of ${minimum} ${unit}`}</Text>
          <ProgressBar label={unit} fraction={count / minimum} />
        </Column>
      ))}
    </EmptyState>
  );
}

export function RunningState() {
  const fraction = useDiscoveryState((state) => state.fraction);
  return (
    <EmptyState
      icon="sparkles"
      title="Reading your entries"
      message="This happens on your phone. You can leave this page while it works."
    >
      <ProgressBar label="Reading your entries" fraction={fraction} />
    </EmptyState>
  );
}

export function UnavailableState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon="warning"
      title="Suggestions unavailable on this device"
      message="The on-device model couldn’t run. Your entries are unchanged."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
