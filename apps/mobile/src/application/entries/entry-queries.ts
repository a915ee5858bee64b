import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { CalendarDate } from '@weft/domain';
import { useIsFocused } from 'expo-router';

import {
  type EntryCursor,
  type EntryFilter,
  type EntryPage,
  findAnniversaryEntry,
  listEntries,
} from '@/infrastructure/database/entry-list-repository';
import { findEntry } from '@/infrastructure/database/entry-repository';

import { JOURNAL_QUERY_KEY, useAppContext } from '../app-context';
import { useJournalQuery } from '../query-hooks';
import { readDraftFiles } from './draft-files';
import { DRAFTS_QUERY_KEY, loadDraft } from './draft-use-cases';

const flattenPages = ({ pages }: InfiniteData<EntryPage>) =>
  pages.flatMap(({ entries }) => entries);

export function useEntryList(filter: EntryFilter) {
  const { database } = useAppContext();
  return useInfiniteQuery({
    queryKey: [JOURNAL_QUERY_KEY, 'entries', filter],
    queryFn: ({ pageParam }) =>
      database.read((executor) => listEntries(executor, filter, pageParam)),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export type EntryListQuery = ReturnType<typeof useEntryList>;

/** Returns null for a tombstone. */
export function useEntry(entryId: string) {
  return useJournalQuery(['entry', entryId], async (executor) => {
    const entry = await findEntry(executor, entryId);
    return entry?.isPurged ? null : entry;
  });
}

export function useAnniversaryEntry(today: CalendarDate) {
  return useJournalQuery(['anniversary', today], (executor) =>
    findAnniversaryEntry(executor, today),
  );
}

export function useDrafts() {
  const { fileStore } = useAppContext();
  return useQuery({
    queryKey: [JOURNAL_QUERY_KEY, DRAFTS_QUERY_KEY],
    queryFn: () => readDraftFiles(fileStore),
    subscribed: useIsFocused(),
  });
}

/** Loads once per mounted editor. It is never invalidated, so sync cannot replace open text. */
export function useInitialDraft(entryId: string) {
  const context = useAppContext();
  return useQuery({
    queryKey: ['initial-draft', entryId],
    queryFn: () => loadDraft(context, entryId),
    gcTime: 0,
  });
}
