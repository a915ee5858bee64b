import type { SummaryContent, TextRange } from '@weft/domain';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createEntryReference } from './journal-schema';

export const entryAnalyses = sqliteTable('entry_analyses', {
  entryId: createEntryReference().primaryKey(),
  updatedAt: integer().notNull(),
  analysis: text().notNull(),
});

export const suggestions = sqliteTable('suggestions', {
  id: text().primaryKey(),
  subjectKey: text().notNull(),
  name: text().notNull(),
  emoji: text(),
  status: text({ enum: ['pending', 'accepted', 'dismissed'] }).notNull(),
  sortIndex: integer().notNull(),
  createdAt: integer().notNull(),
});

export const suggestionEntries = sqliteTable(
  'suggestion_entries',
  {
    suggestionId: text()
      .notNull()
      .references(() => suggestions.id, { onDelete: 'cascade' }),
    entryId: createEntryReference(),
    /** False for an entry of RelatedEntries.possibleEntryIds. */
    isMatched: integer({ mode: 'boolean' }).notNull(),
    evidence: text({ mode: 'json' }).$type<TextRange[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.suggestionId, table.entryId] }),
    index('suggestion_entries_entry').on(table.entryId),
  ],
);

export const summaries = sqliteTable('summaries', {
  month: text().primaryKey(),
  status: text({ enum: ['pending', 'ready', 'failed'] }).notNull(),
  /** Incremented whenever an entry of the month changes. */
  sourceVersion: integer().notNull().default(0),
  /** The sourceVersion from which `content` was generated. */
  contentVersion: integer().notNull().default(0),
  variantIndex: integer().notNull().default(0),
  entryCount: integer().notNull().default(0),
  generatedAt: integer(),
  isRead: integer({ mode: 'boolean' }).notNull().default(false),
  content: text({ mode: 'json' }).$type<SummaryContent>(),
});
