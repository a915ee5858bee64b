import type { SystemBackup } from '@weft/domain';

import { devicePrivacyModule } from '../../../modules/device-privacy';

/** Returns null on Android, where the manifest always excludes the journal from cloud backup. */
export function createSystemBackup(): SystemBackup | null {
  const nativeModule = devicePrivacyModule;
  return (
    nativeModule && {
      setJournalIncluded: (isIncluded) => nativeModule.setDocumentsExcludedFromBackup(!isIncluded),
    }
  );
}
