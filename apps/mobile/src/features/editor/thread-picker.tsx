import { xor } from 'es-toolkit';
import { StyleSheet } from 'react-native';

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

export function ThreadPicker({ session }: SessionProps) {
  const threadIds = useDraftField(session, 'threadIds');
  const savedThreadIds = useDraftField(session, 'base')?.threadIds ?? [];
  const threads = useThreads().filter(
    ({ id, archived }) => !archived || threadIds.includes(id) || savedThreadIds.includes(id),
  );

  const hintedThreadIds = useThreadHints(useDebouncedBody(session, HINT_DELAY_MS));

  function toggleThread(threadId: string) {
    playSelectionHaptic();
    session.updateDraft({ threadIds: xor(session.store.getState().draft.threadIds, [threadId]) });
  }

  return (
    <Column gap="xs">
      <Text variant="overline" colour="textSecondary">
        Threads
      </Text>
      <Row wraps style={styles.chips}>
        {threads.map((thread) => (
          <ThreadChipButton
            key={thread.id}
            thread={thread}
            isSelected={threadIds.includes(thread.id)}
            isHinted={hintedThreadIds.includes(thread.id)}
            onPress={() => toggleThread(thread.id)}
          />
        ))}
        <InlineThreadCreator onCreated={({ id }) => toggleThread(id)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
