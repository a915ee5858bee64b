import { useEffect } from 'react';

import { reportRejection, useAppContext } from '@/application/app-context';
import { useSuggestionDetails } from '@/application/model/suggestion-queries';
import {
  discoverThreads,
  discoverThreadsIfDue,
  meetsDiscoveryThreshold,
  useDiscoveryState,
} from '@/application/model/suggestion-use-cases';
import { usePreferences } from '@/application/preferences-store';
import { useAction } from '@/application/query-hooks';
import { useJournalTotals } from '@/application/statistics-queries';
import { useFeatureAccess } from '@/application/subscription/entitlement-store';
import { LockedFeature } from '@/features/paywall';
import { IconButton } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { NavigationHeader } from '@/shared/components/headers';
import { Column } from '@/shared/components/layout';
import { PrivacyNote } from '@/shared/components/privacy-note';
import { QueryContent } from '@/shared/components/query-content';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';

import { RunningState, ThresholdState, UnavailableState } from './discovery-states';
import { SuggestionCard } from './suggestion-card';

export function SuggestionsScreen() {
  const hasAccess = useFeatureAccess('discovery');
  const totalsQuery = useJournalTotals();
  const isRunning = useDiscoveryState(({ status }) => status === 'running');
  const { mutate: startDiscovery } = useAction(
    discoverThreads,
    'Your entries couldn’t be read. Please try again.',
  );
  const canRun = hasAccess && totalsQuery.data && meetsDiscoveryThreshold(totalsQuery.data);

  return (
    <Screen
      header={
        <NavigationHeader
          title="Suggestions"
          actions={
            canRun && (
              <IconButton
                icon="refresh"
                label="Look again"
                isBusy={isRunning}
                onPress={startDiscovery}
              />
            )
          }
        />
      }
    >
      {hasAccess ? (
        <QueryContent query={totalsQuery}>
          {(totals) =>
            canRun ? <SuggestionList onRetry={startDiscovery} /> : <ThresholdState {...totals} />
          }
        </QueryContent>
      ) : (
        <LockedFeature
          feature="discovery"
          title="Find the stories you keep telling"
          message="Weft Pro spots the people and topics that recur in your entries and offers them as threads, all on this device."
        />
      )}
    </Screen>
  );
}

function SuggestionList({ onRetry }: { onRetry(): void }) {
  const context = useAppContext();
  const query = useSuggestionDetails();
  const status = useDiscoveryState((state) => state.status);
  const hasRun = usePreferences(({ lastSuggestionRun }) => lastSuggestionRun !== null);
  useEffect(() => void reportRejection(context, discoverThreadsIfDue(context)), [context]);

  if (status === 'running' || (status === 'idle' && !hasRun)) return <RunningState />;
  return (
    <>
      {status === 'failed' && <UnavailableState onRetry={onRetry} />}
      <QueryContent query={query}>
        {(suggestions) =>
          suggestions.length > 0 ? (
            <>
              <Column gap="sm">
                <Text variant="heading" role="heading">
                  These keep coming up
                </Text>
                <PrivacyNote>Found on this device. Nothing was sent anywhere.</PrivacyNote>
              </Column>
              {suggestions.map((suggestion) => (
                <SuggestionCard key={suggestion.id} suggestion={suggestion} />
              ))}
            </>
          ) : (
            status === 'idle' && (
              <EmptyState
                title="Nothing new for now"
                message="No other story stands out in your entries yet. Weft looks again each week."
              />
            )
          )
        }
      </QueryContent>
    </>
  );
}
