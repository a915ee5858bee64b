import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SuggestionDetails } from '@/application/model/suggestion-queries';
import { dismissSuggestion, renameSuggestion } from '@/application/model/suggestion-use-cases';
import { useAction } from '@/application/query-hooks';
import { useToday } from '@/application/today-store';
import { Button, IconButton } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { Column, Row } from '@/shared/components/layout';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { ThreadIdentity } from '@/shared/journal/thread-identity';
import { ThreadNameField } from '@/shared/journal/thread-name-field';
import { MoodLine } from '@/shared/moods/mood-line';
import { useThreadColours } from '@/shared/theme/appearance-context';

import { CandidateCitation } from './candidate-entries';
import { useSuggestionAcceptance } from './use-suggestion-acceptance';

const SAMPLE_ENTRY_COUNT = 2;

export function SuggestionCard({ suggestion }: { suggestion: SuggestionDetails }) {
  const { id, name } = suggestion;
  const today = useToday();
  const { foreground } = useThreadColours(suggestion.colour);
  const [isRenaming, setIsRenaming] = useState(false);
  const renaming = useAction(renameSuggestion, null);
  const dismissal = useAction(
    dismissSuggestion,
    'The suggestion couldn’t be dismissed. Please try again.',
  );
  const { acceptEntries, isAccepting } = useSuggestionAcceptance(suggestion);
  const isDisabled = isAccepting || dismissal.isPending || isRenaming;

  const matches = suggestion.candidates.filter(({ isMatched }) => isMatched);
  const strongestMatches = orderBy(matches, [({ evidence }) => evidence.length], ['desc']).slice(
    0,
    SAMPLE_ENTRY_COUNT,
  );
  const stopRenaming = () => setIsRenaming(false);

  return (
    <Card role="group" aria-label={name}>
      {isRenaming ? (
        <ThreadNameField
          initialName={name}
          submitLabel="Save name"
          submission={renaming}
          onSubmit={(nextName) =>
            renaming.mutate({ id, name: nextName }, { onSuccess: stopRenaming })
          }
          onCancel={stopRenaming}
        />
      ) : (
        <ThreadIdentity
          thread={suggestion}
          caption={`Mentioned in ${formatEntryCount(matches.length)}`}
          trailing={<IconButton icon="edit" label="Rename" onPress={() => setIsRenaming(true)} />}
        />
      )}
      <MoodLine
        startDate={matches.at(-1)?.entryDate ?? today}
        endDate={today}
        days={matches.map(({ entryDate, moodScore }) => ({
          date: entryDate,
          meanMoodScore: moodScore,
        }))}
        lineColour={foreground}
      />
      {matches
        .filter((candidate) => strongestMatches.includes(candidate))
        .map((candidate) => (
          <CandidateCitation key={candidate.id} candidate={candidate} />
        ))}
      <Column gap="xs" style={styles.actions}>
        <Button
          label={`Review all ${formatEntryCount(matches.length)}`}
          variant="text"
          size="inline"
          onPress={() => router.navigate(`/suggestions/${id}`)}
        />
        <Row>
          <Button
            label="Dismiss"
            variant="secondary"
            disabled={isDisabled}
            onPress={() => dismissal.mutate(id)}
            style={styles.button}
          />
          <Button
            label="Accept"
            disabled={isDisabled}
            onPress={() => acceptEntries(matches.map((candidate) => candidate.id))}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: -8 }, button: { flex: 1 } });
