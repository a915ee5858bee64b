import type { Preferences } from '@weft/domain';

import { reportRejection } from './app-context';
import { usePreferences } from './preferences-store';
import type { Services } from './services';

/** Passes the privacy preferences to their adapters, now and whenever one of them changes. */
export function watchPrivacyPreferences(services: Services): () => void {
  const { crashReporter, systemBackup } = services;

  function applyChanges(
    { analyticsEnabled, systemBackupEnabled }: Preferences,
    previous?: Preferences,
  ) {
    crashReporter.setEnabled(analyticsEnabled);
    if (systemBackup && systemBackupEnabled !== previous?.systemBackupEnabled) {
      void reportRejection(services, systemBackup.setJournalIncluded(systemBackupEnabled === true));
    }
  }

  applyChanges(usePreferences.getState());
  return usePreferences.subscribe(applyChanges);
}
