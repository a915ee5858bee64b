import {
  canUseFeature,
  DAY_MS,
  DISCOVERY_MIN_DAY_COUNT,
  DISCOVERY_MIN_ENTRY_COUNT,
  type Thread,
  threadInputSchema,
} from '@weft/domain';
import { create } from 'zustand';

import {
  calculateJournalTotals,
  type JournalTotals,
} from '@/infrastructure/database/statistics-repository';
import {
  listDismissedSuggestions,
  replacePendingSuggestions,
  updatePendingSuggestion,
} from '@/infrastructure/database/suggestion-repository';
import { assertThreadNameAvailable, tagEntries } from '@/infrastructure/database/thread-repository';

import { type AppContext, invalidateJournalQueries, writeJournal } from '../app-context';
import { updatePreferences, usePreferences } from '../preferences-store';
import { getTier } from '../subscription/entitlement-store';
import { createThreadInTransaction } from '../threads/thread-use-cases';
import { openModelJournal, runModel } from './model-runner';

export const SUGGESTIONS_QUERY_KEY = 'suggestions';
const AUTOMATIC_DISCOVERY_INTERVAL_MS = 7 * DAY_MS;

export const useDiscoveryState = create<{
  status: 'idle' | 'running' | 'failed';
  fraction: number;
}>(() => ({ status: 'idle', fraction: 0 }));

export function meetsDiscoveryThreshold({ entryCount, dayCount }: JournalTotals): boolean {
  return entryCount >= DISCOVERY_MIN_ENTRY_COUNT && dayCount >= DISCOVERY_MIN_DAY_COUNT;
}

/** Replaces the pending suggestions. Does nothing on the free tier or below the threshold. */
export async function discoverThreads(context: AppContext): Promise<void> {
  const { clock, database, events } = context;
  if (!canUseFeature(getTier(), 'discovery')) return;
  if (!meetsDiscoveryThreshold(await database.read(calculateJournalTotals))) return;
  if (useDiscoveryState.getState().status === 'running') return;

  const erasure = new AbortController();
  const abortRun = () => erasure.abort();
  events.on('dataErased', abortRun);
  useDiscoveryState.setState({ status: 'running', fraction: 0 });
  try {
    const request = {
      journal: await openModelJournal(context),
      dismissedSuggestions: await database.read(listDismissedSuggestions),
    };
    const threads = await runModel(
      context,
      (model, options) => model.discoverThreads(request, options),
      {
        signal: erasure.signal,
        onProgress: (fraction) => useDiscoveryState.setState({ fraction }),
      },
    );
    const createdAt = clock.getTime();
    await database.write((executor) =>
      replacePendingSuggestions(
        executor,
        threads.map((thread) => ({ ...thread, id: context.createId(), createdAt })),
      ),
    );
    await invalidateJournalQueries(context, SUGGESTIONS_QUERY_KEY);
    if (!erasure.signal.aborted) await updatePreferences(context, { lastSuggestionRun: createdAt });
    useDiscoveryState.setState({ status: 'idle' });
  } catch (error) {
    if (!erasure.signal.aborted) context.crashReporter.reportError(error);
    useDiscoveryState.setState({ status: erasure.signal.aborted ? 'idle' : 'failed' });
  } finally {
    events.off('dataErased', abortRun);
  }
}

export async function discoverThreadsIfDue(context: AppContext): Promise<void> {
  const { lastSuggestionRun } = usePreferences.getState();
  // The absolute value keeps a lastSuggestionRun from a wrong clock from suspending discovery.
  const elapsedMs = Math.abs(context.clock.getTime() - (lastSuggestionRun ?? 0));
  if (elapsedMs >= AUTOMATIC_DISCOVERY_INTERVAL_MS) await discoverThreads(context);
}

export interface SuggestionAcceptance {
  suggestionId: string;
  entryIds: readonly string[];
  colour: string;
}

/** Creates the thread and tags those of `entryIds` that are still live, in one transaction. */
export function acceptSuggestion(
  context: AppContext,
  { suggestionId, entryIds, colour }: SuggestionAcceptance,
): Promise<{ thread: Thread; taggedCount: number }> {
  return writeJournal(context, async (executor) => {
    const { name, emoji } = await updatePendingSuggestion(executor, suggestionId, {
      status: 'accepted',
    });
    const input = { name, emoji, description: null, colour };
    const thread = await createThreadInTransaction(context, executor, input, 'suggestion');
    return { thread, taggedCount: await tagEntries(executor, thread.id, entryIds) };
  });
}

export async function dismissSuggestion(context: AppContext, suggestionId: string): Promise<void> {
  await context.database.write((executor) =>
    updatePendingSuggestion(executor, suggestionId, { status: 'dismissed' }),
  );
  await invalidateJournalQueries(context, SUGGESTIONS_QUERY_KEY);
}

export async function renameSuggestion(
  context: AppContext,
  input: Pick<Thread, 'id' | 'name'>,
): Promise<void> {
  const { name } = threadInputSchema.pick({ name: true }).parse(input);
  await context.database.write(async (executor) => {
    await assertThreadNameAvailable(executor, { id: input.id, name });
    await updatePendingSuggestion(executor, input.id, { name });
  });
  await invalidateJournalQueries(context, SUGGESTIONS_QUERY_KEY);
}
