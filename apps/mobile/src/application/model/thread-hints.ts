import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import type { Executor } from '@/infrastructure/database/database';
import { listModelEntries } from '@/infrastructure/database/model-entry-repository';
import { listThreads } from '@/infrastructure/database/thread-repository';

import { type AppContext, JOURNAL_QUERY_KEY, useAppContext } from '../app-context';
import { runModel } from './model-runner';

const THREAD_SAMPLE_SIZE = 25;
const JOURNAL_SAMPLE_SIZE = 80;
const NO_HINTS: string[] = [];

async function readHintSample(executor: Executor) {
  const threads = (await listThreads(executor)).filter(({ archived }) => !archived);
  const entries = await listModelEntries(executor, { pageSize: JOURNAL_SAMPLE_SIZE });
  for (const { id } of threads)
    entries.push(
      ...(await listModelEntries(executor, { pageSize: THREAD_SAMPLE_SIZE, threadId: id })),
    );
  return { threads, entries: uniqBy(entries, ({ id }) => id) };
}

async function findThreadHints(
  context: AppContext,
  text: string,
  signal: AbortSignal,
): Promise<string[]> {
  const sample = await context.queryClient.fetchQuery({
    queryKey: [JOURNAL_QUERY_KEY, 'hint-sample'],
    queryFn: () => context.database.read(readHintSample),
  });
  if (sample.threads.length === 0) return NO_HINTS;
  return runModel(
    context,
    (model, options) => model.findThreadHints({ ...sample, text }, options),
    { signal },
  );
}

/**
 * Returns the ids of the threads that fit `text`, or none when the model is unavailable. It also
 * runs for empty text, so that the model loads when the editor opens and not between keystrokes.
 */
export function useThreadHints(text: string): string[] {
  const context = useAppContext();
  const { data } = useQuery({
    queryKey: ['thread-hints', text],
    queryFn: ({ signal }) => findThreadHints(context, text, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? NO_HINTS;
}
