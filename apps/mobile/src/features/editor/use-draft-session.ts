import type { Draft } from '@weft/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/application/app-context';
import {
  createDraftSession,
  DRAFT_AUTOSAVE_INTERVAL_MS,
  type DraftSession,
} from '@/application/entries/draft-session';

export interface SessionProps {
  session: DraftSession;
}

/** Flushes the draft on a timer, on each app state change and when the editor loses focus. */
export function useDraftSession(initialDraft: Draft): DraftSession {
  const context = useAppContext();
  const [session] = useState(() => createDraftSession(context, initialDraft));
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(session.flushDraft, DRAFT_AUTOSAVE_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', session.flushDraft);
      return () => {
        clearInterval(timer);
        subscription.remove();
        void session.flushDraft();
      };
    }, [session]),
  );
  return session;
}

/** Subscribes to one field, so that a keystroke renders only the components that show the body. */
export function useDraftField<Field extends keyof Draft>(
  session: DraftSession,
  field: Field,
): Draft[Field] {
  return useStore(session.store, ({ draft }) => draft[field]);
}
