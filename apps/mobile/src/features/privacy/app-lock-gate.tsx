import { type ReactNode, useEffect } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useAppContext } from '@/application/app-context';
import { unlockApp, useIsLocked } from '@/application/app-lock';
import { useAction } from '@/application/query-hooks';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Column } from '@/shared/components/layout';
import { Screen } from '@/shared/components/screen';

/** Hides `children` while the app is locked. They stay mounted, so no draft or navigation state is lost. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const isLocked = useIsLocked();
  return (
    <>
      <Column
        isFlexible
        collapsable={false}
        aria-hidden={isLocked}
        style={isLocked && styles.hidden}
      >
        {children}
      </Column>
      {isLocked && <LockScreen />}
    </>
  );
}

function LockScreen() {
  const { events } = useAppContext();
  const { mutate: requestUnlock, isPending, isError } = useAction(unlockApp, null);

  // Prompts once per lock: closing the prompt also counts as foregrounding.
  useEffect(() => {
    Keyboard.dismiss();
    function promptOnce() {
      events.off('foregrounded', promptOnce);
      requestUnlock();
    }
    if (AppState.currentState === 'active') promptOnce();
    else events.on('foregrounded', promptOnce);
    return () => events.off('foregrounded', promptOnce);
  }, [events, requestUnlock]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <EmptyState
          icon="lock"
          title="Your journal is locked"
          message={
            isError
              ? 'Your phone couldn’t check that it’s you. Please try again.'
              : 'Unlock it the way you unlock your phone.'
          }
        >
          <Button label="Unlock" size="large" isBusy={isPending} onPress={requestUnlock} />
        </EmptyState>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a phone, display: 'none' would destroy the native views and their scroll positions.
  hidden: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
