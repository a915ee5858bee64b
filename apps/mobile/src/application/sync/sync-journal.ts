import { CloudError, type CloudStore } from '@weft/domain';
import { runSync } from '@weft/sync';
import { throttle } from 'es-toolkit';

import { findSyncState, updateSyncState } from '@/infrastructure/database/sync-state-repository';
import { openSyncTransaction } from '@/infrastructure/database/sync-transaction';

import { type AppContext, invalidateJournalQueries, reportRejection } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { refreshSyncStatus, type SyncFailure, useSyncStatus } from './sync-status-store';

const STATUS_REFRESH_INTERVAL_MS = 500;
const QUERY_REFRESH_INTERVAL_MS = 2000;

interface SyncResult {
  failure: SyncFailure | null;
  retryAfterMs?: number;
}

async function runEngine(context: AppContext, cloudStore: CloudStore, deviceId: string) {
  const { clock, database, events, fileStore, queryClient } = context;
  const onProgress = throttle(
    () => void reportRejection(context, refreshSyncStatus(context)),
    STATUS_REFRESH_INTERVAL_MS,
    { edges: ['trailing'] },
  );
  const onJournalChanged = throttle(() => {
    void invalidateJournalQueries(context);
    events.emit('journalChanged');
  }, QUERY_REFRESH_INTERVAL_MS);

  try {
    return await runSync({
      deviceId,
      clock,
      cloudStore,
      fileStore,
      runTransaction: (operation) =>
        database.write(async (executor) =>
          operation(await openSyncTransaction(executor, deviceId)),
        ),
      onProgress,
      onJournalChanged,
      // An entry is shown before its photo has arrived.
      onPhotoDownloaded: (photoId) =>
        void queryClient.resetQueries({ queryKey: ['photo-uri', photoId] }),
    });
  } finally {
    onProgress.cancel();
    onJournalChanged.flush();
    onJournalChanged.cancel();
    // A downloaded tombstone leaves photo files and old pages in the write-ahead log.
    await reportRejection(context, deleteUnreferencedPhotos(context));
    await reportRejection(context, database.truncateLog());
  }
}

/** Stops sync and clears the token. The queue and the merge bases stay for a reconnection. */
export async function disconnectSync(context: AppContext): Promise<void> {
  await context.database.write((executor) => updateSyncState(executor, { deviceId: null }));
  await refreshSyncStatus(context);
  useSyncStatus.setState({ failure: null });
  await context.cloud?.auth.signOut();
}

async function handleError(
  context: AppContext,
  deviceId: string,
  error: unknown,
): Promise<SyncResult> {
  const isCancelled = (await context.database.read(findSyncState))?.deviceId !== deviceId;
  if (isCancelled) return { failure: null };
  if (!(error instanceof CloudError)) throw error;
  if (error.code === 'unauthorized') await disconnectSync(context);
  return { failure: error.code, retryAfterMs: error.retryAfterMs };
}

/** Runs one sync if an account is connected. Rejects only for errors other than CloudError. */
export async function syncJournal(context: AppContext): Promise<SyncResult | null> {
  const { clock, cloud, database } = context;
  const state = await database.read(findSyncState);
  if (!cloud || !state?.deviceId) return null;

  try {
    // The database moves to a new phone without the token.
    if ((await cloud.auth.getAccountId()) !== state.accountId) {
      throw new CloudError('unauthorized', 'No token is stored for the connected accountId');
    }
    const outcome = await runEngine(context, cloud.store, state.deviceId);
    if (outcome === 'cloudErased') return { failure: outcome };
    await database.write((executor) =>
      updateSyncState(executor, { lastSyncedAt: clock.getTime() }),
    );
    return { failure: null };
  } catch (error) {
    return handleError(context, state.deviceId, error);
  }
}
