import type { CloudErrorCode } from '@weft/domain';
import { create } from 'zustand';

import {
  countPendingChanges,
  findSyncState,
  type PendingCounts,
} from '@/infrastructure/database/sync-state-repository';

import type { AppContext } from '../app-context';

export type SyncFailure = CloudErrorCode | 'cloudErased' | 'unexpected';

export interface SyncStatus extends PendingCounts {
  /** Null until the stored state has been read. */
  isConnected: boolean | null;
  /** True once an account has been connected, until the next erasure. */
  hasConnected: boolean;
  isRunning: boolean;
  /** The reason why the last run did not complete. */
  failure: SyncFailure | null;
  lastSyncedAt: number | null;
  /** The records and photos to upload or download. */
  pendingCount: number;
  /** The highest pendingCount of the current run. */
  peakPendingCount: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  isConnected: null,
  hasConnected: false,
  isRunning: false,
  failure: null,
  lastSyncedAt: null,
  pendingCount: 0,
  peakPendingCount: 0,
  recordUploadCount: 0,
  photoUploadCount: 0,
  downloadCount: 0,
  corruptCount: 0,
  newerFormatCount: 0,
}));

/** Returns null until the stored state has been read, shortly after the first frame. */
export function useIsSyncConnected(): boolean | null {
  return useSyncStatus(({ isConnected }) => isConnected);
}

/** Copies the connection state and the pending counts from the database into the store. */
export function refreshSyncStatus({ cloud, database }: AppContext): Promise<void> {
  return database.read(async (executor) => {
    const state = await findSyncState(executor);
    if (!cloud || !state?.deviceId) {
      return useSyncStatus.setState({ isConnected: false, hasConnected: state !== null });
    }

    const counts = await countPendingChanges(executor);
    const pendingCount = counts.recordUploadCount + counts.photoUploadCount + counts.downloadCount;
    useSyncStatus.setState(({ peakPendingCount }) => ({
      ...counts,
      isConnected: true,
      hasConnected: true,
      lastSyncedAt: state.lastSyncedAt,
      pendingCount,
      peakPendingCount: Math.max(peakPendingCount, pendingCount),
    }));
  });
}
