import { deleteRemotePhotos, PHOTO_BATCH_SIZE, uploadPhotos } from './photo-transfer';
import { entryCodec, threadCodec } from './record-codecs';
import { uploadRecords } from './record-upload';
import type { SyncRun, SyncTransaction } from './sync-storage';

const RECORD_BATCH_SIZE = 200;

/**
 * Returns a function that sends the next batch of writes, or null when there is none. The order
 * keeps cloud storage complete after an interruption: threads and photos precede the entries that
 * refer to them, a conflict copy precedes the version that replaces its body, and photos are
 * deleted last.
 */
export async function selectOutgoingBatch(
  run: SyncRun,
  transaction: SyncTransaction,
): Promise<(() => Promise<void>) | null> {
  const { skippedIds } = run;

  async function selectPhotoUpload(entryIds: readonly string[] | null) {
    const photoIds = await transaction.listPhotosToUpload(entryIds, skippedIds, PHOTO_BATCH_SIZE);
    return photoIds.length > 0 ? () => uploadPhotos(run, photoIds) : null;
  }

  const { type, records } = await transaction.findQueuedBatch(skippedIds, RECORD_BATCH_SIZE);
  if (type === 'thread') return () => uploadRecords(run, threadCodec, records);
  if (type === 'entry') {
    const photoUpload = await selectPhotoUpload(records.map(({ id }) => id));
    return photoUpload ?? (() => uploadRecords(run, entryCodec, records));
  }

  const obsoletePhotos = await transaction.listObsoletePhotos(PHOTO_BATCH_SIZE);
  if (obsoletePhotos.length > 0) return () => deleteRemotePhotos(run, obsoletePhotos);
  return selectPhotoUpload(null);
}
