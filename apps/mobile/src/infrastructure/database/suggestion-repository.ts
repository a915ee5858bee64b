import {
  type DiscoveredThread,
  type Entry,
  getThreadNameKey,
  MIN_MATCHED_ENTRY_COUNT,
  type RelatedEntries,
  type TextRange,
} from '@weft/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Executor } from './database';
import { entries } from './schema/journal-schema';
import { suggestionEntries, suggestions } from './schema/model-schema';
import { insertInBatches, isLiveEntryAmong, NEWEST_FIRST, selectJson } from './sql-expressions';
import { listThreads } from './thread-repository';

export type Suggestion = typeof suggestions.$inferSelect;

/** An entry that the model proposes for a thread. */
export interface CandidateEntry extends Pick<Entry, 'id' | 'entryDate' | 'moodScore'> {
  isMatched: boolean;
  evidence: TextRange[];
}

/** Returns the live entries of `relatedEntries`, newest first. */
export async function resolveCandidateEntries(
  executor: Executor,
  { matchedEntryIds, possibleEntryIds, evidence }: RelatedEntries,
): Promise<CandidateEntry[]> {
  const matchedIds = new Set(matchedEntryIds);
  const rows = await executor
    .select({ id: entries.id, entryDate: entries.entryDate, moodScore: entries.moodScore })
    .from(entries)
    .where(isLiveEntryAmong([...matchedEntryIds, ...possibleEntryIds]))
    .orderBy(...NEWEST_FIRST);
  return rows.map((row) => ({
    ...row,
    isMatched: matchedIds.has(row.id),
    evidence: evidence[row.id] ?? [],
  }));
}

export async function listCandidateEntries(
  executor: Executor,
  suggestionId: string,
): Promise<CandidateEntry[]> {
  const rows = await executor
    .select()
    .from(suggestionEntries)
    .where(eq(suggestionEntries.suggestionId, suggestionId));
  const listEntryIds = (isMatched: boolean) =>
    rows.filter((row) => row.isMatched === isMatched).map(({ entryId }) => entryId);
  return resolveCandidateEntries(executor, {
    matchedEntryIds: listEntryIds(true),
    possibleEntryIds: listEntryIds(false),
    evidence: Object.fromEntries(rows.map(({ entryId, evidence }) => [entryId, evidence])),
  });
}

/** Omits a suggestion that has too few live entries left or whose name a thread has taken since. */
export async function listPendingSuggestions(executor: Executor): Promise<Suggestion[]> {
  const hasEnoughEntries = sql`exists (
    select 1 from suggestion_entries cross join entries
    where suggestion_id = suggestions.id and is_matched and entries.id = entry_id and +entries.deleted_at is null
    limit 1 offset ${MIN_MATCHED_ENTRY_COUNT - 1})`;
  const rows = await executor
    .select()
    .from(suggestions)
    .where(and(eq(suggestions.status, 'pending'), hasEnoughEntries))
    .orderBy(suggestions.sortIndex);
  const threadNameKeys = (await listThreads(executor)).map(({ name }) => getThreadNameKey(name));
  return rows.filter(({ name }) => !threadNameKeys.includes(getThreadNameKey(name)));
}

export async function listDismissedSuggestions(executor: Executor) {
  return executor
    .select({
      subjectKey: suggestions.subjectKey,
      name: suggestions.name,
      matchedEntryIds: selectJson<string[]>(sql`
        select json_group_array(entry_id) from suggestion_entries where suggestion_id = suggestions.id and is_matched`),
    })
    .from(suggestions)
    .where(eq(suggestions.status, 'dismissed'));
}

/** A subject that was already pending keeps its id and name; one dismissed meanwhile is skipped. */
export async function replacePendingSuggestions(
  executor: Executor,
  discoveredThreads: readonly (DiscoveredThread & Pick<Suggestion, 'id' | 'createdAt'>)[],
): Promise<void> {
  const previousSuggestions = await executor.select().from(suggestions);
  await executor.delete(suggestions).where(eq(suggestions.status, 'pending'));
  for (const [sortIndex, thread] of discoveredThreads.entries()) {
    const previous = previousSuggestions.find(
      ({ subjectKey, status }) => subjectKey === thread.subjectKey && status !== 'accepted',
    );
    const candidates = await resolveCandidateEntries(executor, thread);
    if (previous?.status === 'dismissed' || candidates.length === 0) continue;
    const { id, name } = previous ?? thread;
    await executor
      .insert(suggestions)
      .values({ ...thread, id, name, sortIndex, status: 'pending' });
    await insertInBatches(
      candidates.map((candidate) => ({ ...candidate, suggestionId: id, entryId: candidate.id })),
      (batch) => executor.insert(suggestionEntries).values(batch),
    );
  }
}

/** Rejects unless the suggestion is pending. Returns it with `changes` applied. */
export async function updatePendingSuggestion(
  executor: Executor,
  suggestionId: string,
  changes: Partial<Pick<Suggestion, 'name' | 'status'>>,
): Promise<Suggestion> {
  const [suggestion] = await executor
    .update(suggestions)
    .set(changes)
    .where(and(eq(suggestions.id, suggestionId), eq(suggestions.status, 'pending')))
    .returning();
  if (!suggestion) throw new Error(`Suggestion ${suggestionId} is not pending`);
  return suggestion;
}
