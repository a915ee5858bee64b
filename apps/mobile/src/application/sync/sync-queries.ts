import { countUnsyncedEntries } from '@/infrastructure/database/sync-state-repository';

import { useAppContext } from '../app-context';
import { useJournalQuery } from '../query-hooks';
import { findConflict } from './conflict-use-cases';
import { useSyncStatus } from './sync-status-store';

/** False when the build has no cloud storage configuration. */
export function useIsSyncAvailable(): boolean {
  return useAppContext().cloud !== null;
}

export function useConflict(copyId: string) {
  return useJournalQuery(['conflict', copyId], (executor) => findConflict(executor, copyId));
}

export function useUnsyncedEntryCount(): number {
  // Uploads do not invalidate journal queries, so the key changes with the sync status.
  const { pendingCount, lastSyncedAt, failure } = useSyncStatus();
  const queryKey = ['unsyncedEntryCount', pendingCount, lastSyncedAt, failure];
  return useJournalQuery(queryKey, countUnsyncedEntries).data ?? 0;
}
