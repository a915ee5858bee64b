import type { Draft } from '@weft/domain';
import { PAGE_PADDING, spacing } from '@weft/tokens';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAction } from '@/application/query-hooks';
import { highlightEntry } from '@/features/entries';
import { Column, Row } from '@/shared/components/layout';
import { Screen } from '@/shared/components/screen';
import { playSuccessHaptic } from '@/shared/haptics';
import { closeScreen } from '@/shared/navigation';

import { BodyInput } from './body-input';
import { DateTimeButton } from './date-time-button';
import { EditorHeader } from './editor-header';
import { EditorMenu } from './editor-menu';
import { EditorNotice } from './editor-notice';
import { EditorToolbar } from './editor-toolbar';
import { MoodPicker } from './mood-picker';
import { ThreadPicker } from './thread-picker';
import { useDraftSession } from './use-draft-session';

export function EntryEditor({ initialDraft }: { initialDraft: Draft }) {
  const session = useDraftSession(initialDraft);
  const saving = useAction(() => session.saveDraft(), null);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isCollapsed = useKeyboardState(({ isVisible }) => isVisible) && isBodyFocused;

  function saveAndClose() {
    saving.mutate(undefined, {
      onSuccess() {
        playSuccessHaptic();
        highlightEntry(initialDraft.id);
        closeScreen();
      },
    });
  }

  return (
    <Screen
      scrolls={false}
      background="surface"
      header={
        <EditorHeader
          session={session}
          isSaving={saving.isPending || saving.isSuccess}
          onSave={saveAndClose}
        />
      }
    >
      <Column gap="sm" style={styles.top}>
        <Row style={styles.topRow}>
          <DateTimeButton session={session} />
          <EditorMenu session={session} />
        </Row>
        <EditorNotice session={session} saveError={saving.error} />
      </Column>
      <BodyInput
        session={session}
        autoFocus={initialDraft.base === null}
        onFocusChange={setIsBodyFocused}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.details, isCollapsed && styles.hidden]}
        contentContainerStyle={styles.detailsContent}
      >
        <MoodPicker session={session} />
        <ThreadPicker session={session} />
      </ScrollView>
      <EditorToolbar session={session} showsDetails={isCollapsed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: PAGE_PADDING, paddingTop: spacing.sm },
  topRow: { justifyContent: 'space-between', marginRight: -spacing.sm },
  details: { flexGrow: 0, maxHeight: '58%' },
  detailsContent: { gap: spacing.lg, paddingHorizontal: PAGE_PADDING, paddingTop: spacing.md },
  hidden: { display: 'none' },
});
