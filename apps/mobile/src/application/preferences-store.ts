import { type Preferences, preferencesSchema } from '@weft/domain';

import type { AppContext } from './app-context';
import { createPersistedStore } from './persisted-store';

const store = createPersistedStore('weft.preferences', preferencesSchema);

export const { useStore: usePreferences, loadState: loadPreferences } = store;

/** Applies `changes` at once. Never rejects: a storage failure is shown in a toast. */
export async function updatePreferences(
  context: AppContext,
  changes: Partial<Preferences>,
): Promise<void> {
  try {
    await store.updateState(changes);
  } catch (error) {
    context.crashReporter.reportError(error);
    context.events.emit(
      'actionFailed',
      'That setting couldn’t be saved. Check that your phone has free space.',
    );
  }
}
