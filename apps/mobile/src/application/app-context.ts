import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { RuleViolationError } from '@weft/domain';
import mitt, { type Emitter } from 'mitt';
import { createContext, use } from 'react';

import type { Database, DatabaseOperation } from '@/infrastructure/database/database';

import type { Services } from './services';

type AppEvents = {
  /** A transaction of `writeJournal` has committed. */
  journalChanged: undefined;
  foregrounded: undefined;
  backgrounded: undefined;
  dataErased: undefined;
  /** Carries the `errorMessage` of a failed `useAction`. */
  actionFailed: string;
};

/** The first parameter of every use case. */
export interface AppContext extends Services {
  database: Database;
  events: Emitter<AppEvents>;
  queryClient: QueryClient;
}

export const JOURNAL_QUERY_KEY = 'journal';

export function createAppContext(services: Services, database: Database): AppContext {
  const events = mitt<AppEvents>();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: (error) => services.crashReporter.reportError(error) }),
    mutationCache: new MutationCache({
      onError(error, _input, _result, { meta }) {
        if (error instanceof RuleViolationError || typeof meta?.errorMessage !== 'string') return;
        services.crashReporter.reportError(error);
        events.emit('actionFailed', meta.errorMessage);
      },
    }),
  });
  return { ...services, database, events, queryClient };
}

/** Marks the journal queries under `queryKey` as stale and refetches those on the focused screen. */
export function invalidateJournalQueries(
  { queryClient }: AppContext,
  ...queryKey: readonly unknown[]
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [JOURNAL_QUERY_KEY, ...queryKey] });
}

/** Runs `operation` in a transaction, then invalidates queries and emits `journalChanged`. */
export async function writeJournal<Result>(
  context: AppContext,
  operation: DatabaseOperation<Result>,
): Promise<Result> {
  const result = await context.database.write(operation);
  void invalidateJournalQueries(context);
  context.events.emit('journalChanged');
  return result;
}

/** Reports a rejection of `task` instead of propagating it. */
export async function reportRejection(
  { crashReporter }: Services,
  task: Promise<unknown>,
): Promise<void> {
  await task.catch((error: unknown) => crashReporter.reportError(error));
}

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext requires an AppContextProvider ancestor');
  return context;
}
