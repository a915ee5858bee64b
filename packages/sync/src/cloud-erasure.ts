import type { CloudStore } from '@weft/domain';

import { FILE_LOCATIONS, getFilePath, serializeRecord } from './record-format';

/**
 * Deletes the journal from cloud storage. The marker is written first, so that no device takes the
 * missing files for an accident and uploads them again.
 */
export async function eraseCloudJournal(
  cloudStore: CloudStore,
  marker: { id: string; erasedAt: number },
): Promise<void> {
  await cloudStore.put([
    {
      path: getFilePath('erasure', marker.id),
      bytes: serializeRecord(marker),
      expectedRevision: null,
      modifiedAt: marker.erasedAt,
    },
  ]);
  for (const type of ['entry', 'thread', 'photo'] as const) {
    await cloudStore.delete(FILE_LOCATIONS[type].directory, null);
  }
}
