import type { TextRange } from '../text';
import type { ModelEntry, ModelJournal, ModelRunOptions, ModelThread } from './model-input';

export const DISCOVERY_MIN_ENTRY_COUNT = 20;
export const DISCOVERY_MIN_DAY_COUNT = 14;
export const MAX_SUGGESTION_COUNT = 5;
export const MIN_MATCHED_ENTRY_COUNT = 3;

export interface RelatedEntries {
  matchedEntryIds: string[];
  /** Less certain entries, which are offered unselected. */
  possibleEntryIds: string[];
  /** The ranges of each entry's body that support its match, by entry id. */
  evidence: Record<string, TextRange[]>;
}

export interface DiscoveredThread extends RelatedEntries {
  /** Identifies the subject across runs, independently of `name`. */
  subjectKey: string;
  name: string;
  emoji: string | null;
}

export interface DiscoveryRequest {
  journal: ModelJournal;
  dismissedSuggestions: readonly Pick<
    DiscoveredThread,
    'subjectKey' | 'name' | 'matchedEntryIds'
  >[];
}

export interface ThreadHintRequest {
  text: string;
  threads: readonly ModelThread[];
  /** A bounded sample: the latest entries of each thread and of the whole journal. */
  entries: readonly ModelEntry[];
}

export interface RelatedEntriesRequest {
  journal: ModelJournal;
  thread: ModelThread;
}

export interface DiscoveryModel {
  /** Returns at most MAX_SUGGESTION_COUNT new threads in descending order of confidence. */
  discoverThreads(
    request: DiscoveryRequest,
    options?: ModelRunOptions,
  ): Promise<DiscoveredThread[]>;
  /** Returns the ids of the existing threads that `text` belongs to. */
  findThreadHints(request: ThreadHintRequest, options?: ModelRunOptions): Promise<string[]>;
  /** Returns the entries that belong to `thread` and are not tagged to it. */
  findRelatedEntries(
    request: RelatedEntriesRequest,
    options?: ModelRunOptions,
  ): Promise<RelatedEntries>;
}
