import { selectThreadColour } from '@weft/domain';

import {
  type CandidateEntry,
  listCandidateEntries,
  listPendingSuggestions,
  type Suggestion,
} from '@/infrastructure/database/suggestion-repository';
import { listThreads } from '@/infrastructure/database/thread-repository';

import { useJournalQuery } from '../query-hooks';
import { SUGGESTIONS_QUERY_KEY } from './suggestion-use-cases';

export type { CandidateEntry };

export interface SuggestionDetails extends Suggestion {
  /** The colour that the thread gets when accepted. */
  colour: string;
  candidates: CandidateEntry[];
}

export function usePendingSuggestions() {
  return useJournalQuery([SUGGESTIONS_QUERY_KEY, 'pending'], listPendingSuggestions);
}

export function useSuggestionDetails() {
  return useJournalQuery([SUGGESTIONS_QUERY_KEY, 'details'], async (executor) => {
    const threads = await listThreads(executor);
    const details: SuggestionDetails[] = [];
    for (const suggestion of await listPendingSuggestions(executor)) {
      const candidates = await listCandidateEntries(executor, suggestion.id);
      details.push({
        ...suggestion,
        candidates,
        colour: selectThreadColour([...threads, ...details]),
      });
    }
    return details;
  });
}
