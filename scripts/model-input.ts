import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import {
  type ModelEntry,
  type ModelJournal,
  type ModelScheduler,
  type ModelThread,
  toInstant,
} from '@weft/domain';
import { chunk, orderBy } from 'es-toolkit';
import { z } from 'zod';

import { journalFileSchema } from '../dev/journal/journal-file';

const PAGE_SIZE = 200;

type ParsedJournalFile = z.output<typeof journalFileSchema>;

export const nodeScheduler: ModelScheduler = {
  getTime: () => performance.now(),
  yieldToEventLoop: () => setImmediate(),
};

function readJson(path: string): unknown {
  const text = new TextDecoder().decode(readFileSync(path));
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the file's content, so it is not passed on.
    throw new Error(`${path} is not valid JSON`);
  }
}

/** Throws an error that names `path` and each invalid field when the file is no journal. */
export function readJournalFile(path: string): ParsedJournalFile {
  const result = journalFileSchema.safeParse(readJson(path));
  if (result.success) return result.data;
  throw new Error(`${path} is not a journal file:\n${z.prettifyError(result.error)}`);
}

/** Returns the entries of `journalFile`, untagged: its `threads` are not read. */
export function toModelEntries(journalFile: Pick<ParsedJournalFile, 'entries'>): ModelEntry[] {
  return journalFile.entries.map(({ id, entryDate, entryTime, body, moodScore }) => ({
    id,
    entryDate,
    updatedAt: toInstant(entryDate, entryTime).getTime(),
    body,
    moodScore,
    threadIds: [],
    photoCount: 0,
    cachedAnalysis: null,
  }));
}

/** Returns a journal over `entries` that keeps saved analyses in memory. */
export function createMemoryJournal(
  entries: readonly ModelEntry[],
  threads: readonly ModelThread[] = [],
): ModelJournal {
  const sortedEntries = orderBy(entries, ['entryDate', 'updatedAt'], ['desc', 'desc']);
  const entriesById = new Map(sortedEntries.map((entry) => [entry.id, entry]));
  return {
    threads,
    entryCount: entriesById.size,
    async scanEntries(visitPage) {
      for (const page of chunk([...entriesById.values()], PAGE_SIZE)) await visitPage(page);
    },
    async readEntries(entryIds) {
      return entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
    },
    async saveAnalyses(analyses) {
      for (const { entryId, analysis } of analyses) {
        const entry = entriesById.get(entryId);
        if (entry) entriesById.set(entryId, { ...entry, cachedAnalysis: analysis });
      }
    },
  };
}
