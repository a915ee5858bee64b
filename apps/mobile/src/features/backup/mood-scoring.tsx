import { findNearestMood, MOOD_SCORES, type MoodScore } from '@weft/domain';
import { MIN_TOUCH_SIZE, radius, spacing } from '@weft/tokens';
import { View } from 'react-native';

import type { ImportPreview } from '@/application/transfer/import-use-cases';
import { Row } from '@/shared/components/layout';
import { ListRow } from '@/shared/components/list-group';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatEntryCount } from '@/shared/formatting/number-format';
import { playSelectionHaptic } from '@/shared/haptics';
import { MoodIcon } from '@/shared/moods/mood-icon';
import { createStyleHook, useAppearance } from '@/shared/theme/appearance-context';

import { ExpandableGroup } from './expandable-group';

interface MoodScoringProps {
  unknownMoods: ImportPreview['unknownMoods'];
  scores: ReadonlyMap<string, MoodScore>;
  onChange(scores: ReadonlyMap<string, MoodScore>): void;
}

export function MoodScoring({ unknownMoods, scores, onChange }: MoodScoringProps) {
  const styles = useStyles();
  const { moodPack } = useAppearance();
  const moods = MOOD_SCORES.map((score) => findNearestMood(moodPack, score));

  function toggleScore(label: string, score: MoodScore) {
    playSelectionHaptic();
    const nextScores = new Map(scores).set(label, score);
    if (scores.get(label) === score) nextScores.delete(label);
    onChange(nextScores);
  }

  return (
    <ExpandableGroup
      title="How did these moods feel?"
      items={unknownMoods}
      renderItem={({ label, entryCount }) => {
        const selectedMood = moods.find(({ score }) => score === scores.get(label));
        return (
          <View key={label}>
            <ListRow
              title={`“${label}”`}
              subtitle={formatEntryCount(entryCount)}
              trailing={
                <Text variant="captionStrong" colour={selectedMood ? 'primary' : 'accentText'}>
                  {selectedMood?.label ?? 'Choose'}
                </Text>
              }
            />
            <Row role="radiogroup" aria-label={label} gap="xs" style={styles.moods}>
              {moods.map((mood) => (
                <Touchable
                  key={mood.id}
                  role="radio"
                  label={mood.label}
                  aria-checked={mood === selectedMood}
                  onPress={() => toggleScore(label, mood.score)}
                  style={[styles.mood, mood === selectedMood && styles.selectedMood]}
                >
                  <MoodIcon mood={mood} size={36} />
                </Touchable>
              ))}
            </Row>
          </View>
        );
      }}
    />
  );
}

const useStyles = createStyleHook((colours) => ({
  moods: { justifyContent: 'space-between', paddingBottom: spacing.md },
  mood: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  selectedMood: { borderColor: colours.primary },
}));
