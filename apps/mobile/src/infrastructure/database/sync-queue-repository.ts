import { sql } from 'drizzle-orm';

import type { Executor } from './database';
import { syncQueue } from './schema/sync-schema';
import { insertInBatches } from './sql-expressions';

type RecordType = typeof syncQueue.$inferSelect.recordType;

/** Queues the records for upload. Called in the transaction that changes them. */
export async function markForSync(
  executor: Executor,
  recordType: RecordType,
  recordIds: readonly string[],
): Promise<void> {
  await insertInBatches(recordIds, (batch) =>
    executor
      .insert(syncQueue)
      .values(batch.map((recordId) => ({ recordType, recordId })))
      .onConflictDoUpdate({
        target: [syncQueue.recordType, syncQueue.recordId],
        set: { changeCount: sql`${syncQueue.changeCount} + 1` },
      }),
  );
}
