import { findNearestMood, MOOD_SCORES, type MoodScore } from '@weft/domain';
import { MIN_TOUCH_SIZE, PAGE_PADDING, radius, spacing } from '@weft/tokens';
import { ScrollView, View } from 'react-native';

import { useThreads } from '@/application/threads/thread-queries';
import { Touchable } from '@/shared/components/touchable';
import { ThreadChipButton } from '@/shared/journal/thread-chip';
import { MoodIcon } from '@/shared/moods/mood-icon';
import { createStyleHook, useAppearance } from '@/shared/theme/appearance-context';

export interface SearchFilter {
  threadId?: string;
  moodScore?: MoodScore;
}

export function SearchFilters({
  filter,
  onChange,
}: {
  filter: SearchFilter;
  onChange(filter: SearchFilter): void;
}) {
  const styles = useStyles();
  const { moodPack } = useAppearance();
  const threads = useThreads();

  function toggleValue<Field extends keyof SearchFilter>(field: Field, value: SearchFilter[Field]) {
    onChange({ ...filter, [field]: filter[field] === value ? undefined : value });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="group" aria-label="Filter by mood" style={styles.moods}>
        {MOOD_SCORES.map((score) => {
          const mood = findNearestMood(moodPack, score);
          const isSelected = score === filter.moodScore;
          return (
            <Touchable
              key={score}
              role="checkbox"
              label={mood.label}
              aria-checked={isSelected}
              onPress={() => toggleValue('moodScore', score)}
              style={[styles.mood, isSelected && styles.selectedMood]}
            >
              <MoodIcon mood={mood} size={32} />
            </Touchable>
          );
        })}
      </View>
      {threads.map((thread) => (
        <ThreadChipButton
          key={thread.id}
          thread={thread}
          isSelected={thread.id === filter.threadId}
          onPress={() => toggleValue('threadId', thread.id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colours) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colours.border },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: PAGE_PADDING,
    paddingBottom: spacing.sm,
  },
  moods: { flexDirection: 'row' },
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
