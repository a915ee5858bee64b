import {
  type DiscoveredThread,
  type DiscoveryModel,
  type DiscoveryRequest,
  MAX_SUGGESTION_COUNT,
  MIN_MATCHED_ENTRY_COUNT,
  type ModelJournal,
  type ModelRunOptions,
  type ModelScheduler,
  type ModelThread,
  type RelatedEntries,
} from '@weft/domain';

import { createTaskRunner, filterInBatches, type Task } from '../scheduling/task-runner';
import { DEFAULT_TAXONOMY } from '../taxonomy/default-taxonomy';
import type { Taxonomy } from '../taxonomy/taxonomy';
import { findCandidates } from './candidate-search';
import { loadCorpus } from './corpus-loader';
import type { Matches } from './mentions';
import { findKnownStories } from './ranking/exclusions';
import { selectCandidates } from './ranking/selection';
import { toRelatedEntries } from './related-entries';
import { matchFacets } from './threads/facet-matching';
import { createThreadHintFinder } from './threads/thread-hints';
import { buildThreadProfile } from './threads/thread-profile';
import { indexTopics, type TopicIndex } from './topics/topic-index';

/** The progress of a run once the entries are analysed, and once their topics are indexed. */
const ANALYZED_PROGRESS = 0.8;
const INDEXED_PROGRESS = 0.9;

function* discoverThreads(
  index: TopicIndex,
  { journal, dismissedSuggestions }: DiscoveryRequest,
): Task<DiscoveredThread[]> {
  const knownStories = yield* findKnownStories(index, journal.threads, dismissedSuggestions);
  const candidates = yield* findCandidates(index, MIN_MATCHED_ENTRY_COUNT);
  const selectedCandidates = yield* selectCandidates(
    index.corpus,
    candidates,
    MAX_SUGGESTION_COUNT,
    knownStories,
  );
  const threads: DiscoveredThread[] = [];
  for (const { key, name, emoji, matches, possibleMatches } of selectedCandidates) {
    const relatedEntries = yield* toRelatedEntries(index.corpus, matches, possibleMatches);
    threads.push({ subjectKey: key, name, emoji, ...relatedEntries });
  }
  return threads;
}

function* findRelatedEntries(index: TopicIndex, thread: ModelThread): Task<RelatedEntries> {
  function* omitTagged(matches: Matches): Task<Matches> {
    return new Map(
      yield* filterInBatches(matches, ([entry]) => !entry.threadIds.includes(thread.id)),
    );
  }
  const { matches, possibleMatches } = yield* matchFacets(
    index,
    yield* buildThreadProfile(index, thread),
  );
  return yield* toRelatedEntries(
    index.corpus,
    yield* omitTagged(matches),
    yield* omitTagged(possibleMatches),
  );
}

/** The returned model holds the only state that derives from the journal: its thread hint cache. */
export function createDiscoveryModel(
  scheduler: ModelScheduler,
  taxonomy: Taxonomy = DEFAULT_TAXONOMY,
): DiscoveryModel {
  const findThreadHints = createThreadHintFinder(taxonomy);

  async function runOnJournal<Result>(
    journal: ModelJournal,
    createTask: (index: TopicIndex) => Task<Result>,
    { signal, onProgress }: ModelRunOptions = {},
  ): Promise<Result> {
    const runTask = createTaskRunner(scheduler, signal);
    const corpus = await loadCorpus(journal, runTask, (fraction) =>
      onProgress?.(fraction * ANALYZED_PROGRESS),
    );
    const index = await runTask(indexTopics(corpus, taxonomy));
    onProgress?.(INDEXED_PROGRESS);
    const result = await runTask(createTask(index));
    onProgress?.(1);
    return result;
  }

  return {
    discoverThreads: (request, options) =>
      runOnJournal(request.journal, (index) => discoverThreads(index, request), options),
    findRelatedEntries: ({ journal, thread }, options) =>
      runOnJournal(journal, (index) => findRelatedEntries(index, thread), options),
    findThreadHints: (request, options) =>
      createTaskRunner(scheduler, options?.signal)(findThreadHints(request)),
  };
}
