import { create } from 'zustand';

import type { AppContext } from './app-context';
import { updatePreferences, usePreferences } from './preferences-store';

/** After this long in a picker or permission prompt, the user is assumed to have left the app. */
const SYSTEM_PROMPT_TIMEOUT_MS = 5 * 60_000;

const useIsAuthenticated = create(() => false);

let systemPromptCount = 0;

export function useIsLocked(): boolean {
  const isAuthenticated = useIsAuthenticated();
  return usePreferences(({ appLockEnabled }) => appLockEnabled) && !isAuthenticated;
}

function waitForAuthentication(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useIsAuthenticated.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function deferLocking<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  systemPromptCount++;
  try {
    return await showPrompt();
  } finally {
    systemPromptCount--;
  }
}

/**
 * Runs `showPrompt`, which opens system UI that Android reports as leaving the app. While the app is
 * locked it waits, because a share sheet would appear above the lock screen.
 */
export async function runWithoutLocking<Result>(
  showPrompt: () => Promise<Result>,
): Promise<Result> {
  if (usePreferences.getState().appLockEnabled && !useIsAuthenticated.getState())
    await waitForAuthentication();
  return deferLocking(showPrompt);
}

export function watchAppLock({ clock, events }: AppContext): void {
  let lockTime = Infinity;
  const lockIfDue = () => clock.getTime() >= lockTime && useIsAuthenticated.setState(false, true);
  events.on('backgrounded', () => {
    lockTime = systemPromptCount > 0 ? clock.getTime() + SYSTEM_PROMPT_TIMEOUT_MS : -Infinity;
    lockIfDue();
  });
  events.on('foregrounded', () => {
    lockIfDue();
    lockTime = Infinity;
  });
}

/** Also unlocks when the device passcode has been removed, which itself required the passcode. */
export async function unlockApp({ deviceAuthenticator }: AppContext): Promise<void> {
  // A success can arrive after the user has left the app. The deferred lock then limits its duration.
  if ((await deferLocking(() => deviceAuthenticator.authenticate())) !== 'rejected')
    useIsAuthenticated.setState(true, true);
}

/** Changes the preference after authentication, and returns the result of the authentication. */
export async function setAppLockEnabled(context: AppContext, appLockEnabled: boolean) {
  const result = await runWithoutLocking(() => context.deviceAuthenticator.authenticate());
  if (result === 'authenticated' || (result === 'unsecured' && !appLockEnabled)) {
    useIsAuthenticated.setState(true, true);
    await updatePreferences(context, { appLockEnabled });
  }
  return result;
}
