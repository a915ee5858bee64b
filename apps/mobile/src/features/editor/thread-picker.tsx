import { PAGE_PADDING, spacing } from '@weft/tokens';
import { xor } from 'es-toolkit';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { DraftSession } from '@/application/entries/draft-session';
import { useThreadHints } from '@/application/model/thread-hints';
import { useThreads } from '@/application/threads/thread-queries';
import { InlineThreadCreator } from '@/features/threads';
import { Column, Row } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';
import { playSelectionHaptic } from '@/shared/haptics';
import { ThreadChipButton } from '@/shared/journal/thread-chip';

import { useDebouncedBody } from './use-debounced-body';
import { type SessionProps, useDraftField } from './use-draft-session';

const HINT_DELAY_MS = 700;

/** Returns the props of a ThreadChipButton for each thread that the draft can be tagged to. */
function useThreadChips(session: DraftSession) {
  const threadIds = useDraftField(session, 'threadIds');
  const savedThreadIds = useDraftField(session, 'base')?.threadIds ?? [];
  const hintedThreadIds = useThreadHints(useDebouncedBody(session, HINT_DELAY_MS));
  return useThreads()
    .filter(
      ({ id, archived }) => !archived || threadIds.includes(id) || savedThreadIds.includes(id),
    )
    .map((thread) => ({
      thread,
      isSelected: threadIds.includes(thread.id),
      isHinted: hintedThreadIds.includes(thread.id),
      onPress: () => toggleThread(session, thread.id),
    }));
}

function toggleThread(session: DraftSession, threadId: string): void {
  playSelectionHaptic();
  session.updateDraft({ threadIds: xor(session.store.getState().draft.threadIds, [threadId]) });
}

export const ThreadPicker = memo(function ThreadPicker({ session }: SessionProps) {
  return (
    <Column gap="xs">
      <Text variant="overline" colour="textSecondary">
        Threads
      </Text>
      <Row wraps style={styles.chips}>
        {useThreadChips(session).map((chip) => (
          <ThreadChipButton key={chip.thread.id} {...chip} />
        ))}
        <InlineThreadCreator onCreated={({ id }) => toggleThread(session, id)} />
      </Row>
    </Column>
  );
});

/** Shows the hinted threads above the toolbar while the keyboard hides the ThreadPicker. */
export function ThreadHintBar({ session }: SessionProps) {
  const chips = useThreadChips(session).filter(({ isHinted }) => isHinted);
  if (chips.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.hintBar}
      contentContainerStyle={styles.hints}
    >
      {chips.map((chip) => (
        <ThreadChipButton key={chip.thread.id} {...chip} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  hintBar: { flexGrow: 0, flexShrink: 0, marginBottom: -spacing.sm },
  hints: { gap: spacing.sm, paddingHorizontal: PAGE_PADDING },
});
