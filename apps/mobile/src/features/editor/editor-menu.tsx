import { router, useNavigation } from 'expo-router';
import { memo } from 'react';
import { useStore } from 'zustand';

import { hasUnsavedChanges } from '@/application/entries/draft-session';
import { useAction } from '@/application/query-hooks';
import { useDeleteEntry } from '@/features/entries';
import { ActionMenu } from '@/shared/components/action-menu';
import { closeScreen } from '@/shared/navigation';

import { confirmDraftDiscard, DISCARD_ERROR_MESSAGE } from './discard-confirmation';
import { type SessionProps, useDraftField } from './use-draft-session';

export const EditorMenu = memo(function EditorMenu({ session }: SessionProps) {
  const navigation = useNavigation();
  const isSavedEntry = useDraftField(session, 'base') !== null;
  const hasChanges = useStore(session.store, ({ draft }) => hasUnsavedChanges(draft));
  const discarding = useAction(() => session.closeWithoutSaving(), DISCARD_ERROR_MESSAGE);
  const confirmDeletion = useDeleteEntry(useDraftField(session, 'id'), () => {
    discarding.mutate();
    const routes = navigation.getState()?.routes ?? [];
    const isAboveReadingView = routes.length > 2 && routes.at(-2)?.name === 'entry/[id]/index';
    if (isAboveReadingView) router.dismiss(2);
    else closeScreen();
  });

  async function confirmDiscard() {
    if (await confirmDraftDiscard(session.store.getState().draft))
      discarding.mutate(undefined, { onSuccess: closeScreen });
  }

  return (
    <ActionMenu
      title="Entry options"
      actions={[
        hasChanges && {
          icon: 'restore',
          title: isSavedEntry ? 'Discard changes' : 'Discard draft',
          onPress: confirmDiscard,
        },
        isSavedEntry && {
          icon: 'delete',
          title: 'Delete entry',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
});
