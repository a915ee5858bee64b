import { selectThreadColour, type Thread } from '@weft/domain';
import { spacing } from '@weft/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThreads } from '@/application/threads/thread-queries';
import { Button } from '@/shared/components/button';
import { ThreadNameField } from '@/shared/journal/thread-name-field';

import { useThreadCreation, useThreadLimitGuard } from './use-thread-creation';

/** A "New thread" button that expands to a name field. */
export function InlineThreadCreator({ onCreated }: { onCreated(thread: Thread): void }) {
  const colour = selectThreadColour(useThreads());
  const [isOpen, setIsOpen] = useState(false);
  const openField = useThreadLimitGuard(() => setIsOpen(true));
  const { creation, submitThread } = useThreadCreation((thread) => {
    setIsOpen(false);
    onCreated(thread);
  });

  if (!isOpen)
    return (
      <Button label="New thread" icon="add" variant="text" size="inline" onPress={openField} />
    );
  return (
    <View style={styles.field}>
      <ThreadNameField
        submitLabel="Create thread"
        submission={creation}
        onSubmit={(name) => submitThread({ name, colour, emoji: null, description: null })}
        onCancel={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { width: '100%', paddingTop: spacing.sm } });
