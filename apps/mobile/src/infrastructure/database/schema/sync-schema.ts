import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Records with local changes that cloud storage does not have yet. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    recordType: text({ enum: ['entry', 'thread'] }).notNull(),
    recordId: text().notNull(),
    /** Incremented by each change, so that an edit during an upload stays queued. */
    changeCount: integer().notNull().default(1),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.recordId] })],
);

/** The `mergedIntoId` of thread tombstones. */
export const threadMerges = sqliteTable('thread_merges', {
  threadId: text().primaryKey(),
  mergedIntoId: text().notNull(),
});
