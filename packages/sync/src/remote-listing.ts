import type { CloudChangePage } from '@weft/domain';

import { FILE_LOCATIONS, FILE_TYPES, parseFilePath, RECORD_FORMAT_VERSION } from './record-format';
import type { ListedFile, SyncRun, SyncTransaction } from './sync-storage';

async function savePage(transaction: SyncTransaction, page: CloudChangePage): Promise<void> {
  if (page.isReset) await transaction.clearRemoteRevisions(FILE_TYPES);
  let files: ListedFile[] = [];
  for (const { path, revision, modifiedAt } of page.changes) {
    const file = parseFilePath(path);
    const directoryType = FILE_TYPES.find((type) => FILE_LOCATIONS[type].directory === path);
    if (file) {
      files.push({ ...file, remoteRevision: revision, modifiedAt });
    } else if (directoryType && revision === null) {
      files = files.filter(({ type }) => type !== directoryType);
      await transaction.clearRemoteRevisions([directoryType]);
    }
  }
  await transaction.saveListedFiles(files);
  await transaction.updateSyncState({ cursor: page.cursor });
}

async function finishListing(transaction: SyncTransaction): Promise<{ isErased: boolean }> {
  const { acceptsErasures, formatVersion } = await transaction.getListingState();
  const erasureIds = await transaction.listChangedFileIds('erasure', Number.MAX_SAFE_INTEGER);
  if (erasureIds.length > 0 && !acceptsErasures) return { isErased: true };

  await transaction.queueMissingRecords();
  if (acceptsErasures) {
    await transaction.markFilesSynced('erasure', erasureIds);
    await transaction.updateSyncState({ acceptsErasures: false });
  }
  if (formatVersion !== RECORD_FORMAT_VERSION) {
    await transaction.resetUnreadableFiles();
    await transaction.updateSyncState({ formatVersion: RECORD_FORMAT_VERSION });
  }
  return { isErased: false };
}

/** Stores the current remote revisions. `isErased` reports a marker that the user has not accepted. */
export async function updateListing(run: SyncRun): Promise<{ isErased: boolean }> {
  let { cursor } = await run.runTransaction((transaction) => transaction.getListingState());
  for (;;) {
    const page = await run.cloudStore.list(cursor);
    const result = await run.runTransaction(async (transaction) => {
      await savePage(transaction, page);
      return page.hasMore ? null : finishListing(transaction);
    });
    if (result) return result;
    cursor = page.cursor;
  }
}
