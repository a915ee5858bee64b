import type { MoodScore } from '@weft/domain';
import { PAGE_PADDING, spacing } from '@weft/tokens';
import { ScrollView, View } from 'react-native';

import { useThreads } from '@/application/threads/thread-queries';
import { ThreadChipButton } from '@/shared/journal/thread-chip';
import { MoodScoreToggles } from '@/shared/moods/mood-score-toggles';
import { createStyleHook } from '@/shared/theme/appearance-context';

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
        <MoodScoreToggles
          role="checkbox"
          selectedScore={filter.moodScore}
          onToggle={(score) => toggleValue('moodScore', score)}
        />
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
}));
