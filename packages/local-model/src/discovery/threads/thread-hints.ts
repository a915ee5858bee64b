import type { ThreadHintRequest } from '@weft/domain';

import { shareTask, type Task } from '../../scheduling/task-runner';
import type { Taxonomy } from '../../taxonomy/taxonomy';
import { createCorpus } from '../corpus';
import { addEntries, createTextCorpus } from '../corpus-loader';
import { indexTopics } from '../topics/topic-index';
import { matchFacets } from './facet-matching';
import type { Facet } from './thread-facets';
import { buildThreadProfile } from './thread-profile';

type ProfilesByThreadId = Map<string, Facet[]>;

function* buildProfiles(
  { threads, entries }: ThreadHintRequest,
  taxonomy: Taxonomy,
): Task<ProfilesByThreadId> {
  const corpus = createCorpus();
  yield* addEntries(corpus, entries);
  const index = yield* indexTopics(corpus, taxonomy);
  const profiles: ProfilesByThreadId = new Map();
  for (const thread of threads) profiles.set(thread.id, yield* buildThreadProfile(index, thread));
  return profiles;
}

function getCacheKey({ threads, entries }: ThreadHintRequest): string {
  return JSON.stringify([
    threads.map(({ id, name, description }) => [id, name, description]),
    entries.map(({ id, updatedAt, threadIds }) => [id, updatedAt, threadIds]),
  ]);
}

/**
 * Returns a function that finds the ids of the threads that a text belongs to. It keeps the profiles
 * of the latest threads and entries, so a repeated call analyses the text alone, and a call that
 * follows an aborted one continues its work.
 */
export function createThreadHintFinder(
  taxonomy: Taxonomy,
): (request: ThreadHintRequest) => Task<string[]> {
  let cache: { key: string; getProfiles: () => Task<ProfilesByThreadId> } | undefined;
  return function* findThreadHints(request) {
    if (request.threads.length === 0) return [];
    const key = getCacheKey(request);
    if (cache?.key !== key) {
      cache = { key, getProfiles: shareTask(buildProfiles(request, taxonomy)) };
    }
    const profiles = yield* cache.getProfiles();
    const textIndex = yield* indexTopics(yield* createTextCorpus(request.text), taxonomy);
    const threadIds: string[] = [];
    for (const [threadId, facets] of profiles) {
      const { matches } = yield* matchFacets(textIndex, facets);
      if (matches.size > 0) threadIds.push(threadId);
    }
    return threadIds;
  };
}
