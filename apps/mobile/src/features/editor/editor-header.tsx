import { useNavigation } from 'expo-router';
import { useStore } from 'zustand';

import { Button } from '@/shared/components/button';
import { NavigationHeader } from '@/shared/components/headers';
import { closeScreen } from '@/shared/navigation';
import { useExitConfirmation } from '@/shared/use-exit-confirmation';

import { type SessionProps, useDraftField } from './use-draft-session';

const SUBTITLES = { absent: undefined, stored: 'Draft saved', failed: 'Draft not saved' };

interface EditorHeaderProps extends SessionProps {
  isBusy: boolean;
  onSave(): void;
}

export function EditorHeader({ session, isBusy, onSave }: EditorHeaderProps) {
  const navigation = useNavigation();
  const isNewEntry = useDraftField(session, 'base') === null;
  const fileStatus = useStore(session.store, (state) => state.fileStatus);
  useExitConfirmation(
    fileStatus === 'failed' && !isBusy,
    'Your draft couldn’t be saved, so your latest writing will be lost if you leave now.',
  );

  async function flushAndClose() {
    const nextFileStatus = await session.flushDraft();
    // A second tap during the write would otherwise also close the screen below.
    if (!navigation.isFocused()) return;
    // After a first failure the editor stays open and shows it. Closing again asks for confirmation.
    if (nextFileStatus !== 'failed' || fileStatus === 'failed') closeScreen();
  }

  return (
    <NavigationHeader
      isModal
      title={isNewEntry ? 'New entry' : 'Edit entry'}
      subtitle={SUBTITLES[fileStatus]}
      onBack={flushAndClose}
      actions={<Button label="Save" size="pill" disabled={isBusy} onPress={onSave} />}
    />
  );
}
