import { PAGE_PADDING, spacing } from '@weft/tokens';
import { StyleSheet } from 'react-native';

import { TextInput } from '@/shared/components/text-field';

import { type SessionProps, useDraftField } from './use-draft-session';

interface BodyInputProps extends SessionProps {
  autoFocus: boolean;
  onFocus(): void;
  onBlur(): void;
  onCaretMove(offset: number): void;
}

/** Scrolls its own text, which keeps the caret above the keyboard. */
export function BodyInput({ session, onCaretMove, ...props }: BodyInputProps) {
  return (
    <TextInput
      {...props}
      testID="entry-body-input"
      label="Entry text"
      placeholder="What happened today?"
      variant="editor"
      multiline
      value={useDraftField(session, 'body')}
      onChangeText={(body) => session.updateDraft({ body })}
      onSelectionChange={({ nativeEvent }) => onCaretMove(nativeEvent.selection.end)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 80,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
});
