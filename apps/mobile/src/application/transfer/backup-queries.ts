import { countJournalRows } from '@/infrastructure/database/backup-repository';
import { calculateJournalTotals } from '@/infrastructure/database/statistics-repository';
import { listThreads } from '@/infrastructure/database/thread-repository';

import { useJournalQuery } from '../query-hooks';

export function useBackupContents() {
  return useJournalQuery(['backup-contents'], async (executor) => ({
    entryCount: (await calculateJournalTotals(executor)).entryCount,
    threadCount: (await listThreads(executor)).length,
    photoCount: (await countJournalRows(executor)).photoCount,
  }));
}
