import { selectThreadColour, type Thread } from '@weft/domain';
import { spacing } from '@weft/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThreads } from '@/application/threads/thread-queries';
import { Button, IconButton } from '@/shared/components/button';
import { TextField } from '@/shared/components/text-field';

import { getThreadFormErrors } from './thread-form-errors';
import { useThreadCreation, useThreadLimitGuard } from './use-thread-creation';

/** A "New thread" button that expands to a name field. */
export function InlineThreadCreator({ onCreated }: { onCreated(thread: Thread): void }) {
  const colour = selectThreadColour(useThreads());
  const [name, setName] = useState<string | null>(null);
  const openField = useThreadLimitGuard(() => setName(''));
  const { creation, submitThread } = useThreadCreation((thread) => {
    setName(null);
    onCreated(thread);
  });

  if (name === null)
    return (
      <Button label="New thread" icon="add" variant="text" size="inline" onPress={openField} />
    );

  const errors = getThreadFormErrors(creation.error);
  const submitName = () => submitThread({ name, colour, emoji: null, description: null });
  function changeName(nextName: string | null) {
    if (creation.isError) creation.reset();
    setName(nextName);
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Thread name"
        placeholder="A person, a plan…"
        autoFocus
        returnKeyType="done"
        value={name}
        errorMessage={errors.name ?? errors.form}
        onChangeText={changeName}
        onSubmitEditing={submitName}
        actions={
          <>
            <IconButton
              icon="close"
              label="Cancel new thread"
              variant="secondary"
              onPress={() => changeName(null)}
            />
            <IconButton
              icon="check"
              label="Create thread"
              variant="primary"
              isBusy={creation.isPending}
              onPress={submitName}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { width: '100%', paddingTop: spacing.sm } });
