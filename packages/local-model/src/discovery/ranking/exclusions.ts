import {
  type DiscoveryRequest,
  getThreadNameKey,
  MIN_MATCHED_ENTRY_COUNT,
  type ModelThread,
} from '@weft/domain';

import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import { type Candidate, getTopicKey, isIndividual } from '../candidate';
import type { Corpus, CorpusEntry } from '../corpus';
import type { Matches } from '../mentions';
import { matchFacets } from '../threads/facet-matching';
import { findFacets } from '../threads/thread-facets';
import { isBroadTopic } from '../topics/topic-evidence';
import type { TopicIndex } from '../topics/topic-index';
import { calculateRedundancy, correctForChance, MAX_REDUNDANCY } from './overlap';

type DismissedSuggestion = DiscoveryRequest['dismissedSuggestions'][number];

/** A story that the user already has as a thread, or has dismissed. */
export interface KnownStory {
  nameKey: string;
  subjectKeys: string[];
  /** The entries that are tagged to the thread, or that the suggestion listed. */
  entries: Set<CorpusEntry>;
  /** The mentions of the specific subject that the story is named after. */
  nameMatches: Matches;
}

/** A candidate and a story are the same when one has this share of the other's entries. */
const MIN_SHARED_SHARE = 0.6;

function* describeStory(
  index: TopicIndex,
  name: string,
  includesEntry: (entry: CorpusEntry) => boolean,
): Task<KnownStory> {
  const facets = yield* findFacets(name, index.taxonomy);
  // A thread named "Health" covers that domain, but a knee injury only once it has its entries.
  const specificFacets = facets.filter((facet) => !facet.topics.some(isBroadTopic));
  return {
    nameKey: getThreadNameKey(name),
    subjectKeys: facets.flatMap((facet) => facet.topics.filter(isBroadTopic)).map(getTopicKey),
    entries: new Set(yield* filterInBatches(index.corpus.entries, includesEntry)),
    nameMatches: (yield* matchFacets(index, specificFacets)).matches,
  };
}

export function* findKnownStories(
  index: TopicIndex,
  threads: readonly ModelThread[],
  dismissedSuggestions: readonly DismissedSuggestion[],
): Task<KnownStory[]> {
  const stories: KnownStory[] = [];
  for (const { id, name } of threads) {
    stories.push(yield* describeStory(index, name, (entry) => entry.threadIds.includes(id)));
  }
  for (const { subjectKey, name, matchedEntryIds } of dismissedSuggestions) {
    const entryIds = new Set(matchedEntryIds);
    const story = yield* describeStory(index, name, (entry) => entryIds.has(entry.id));
    stories.push({ ...story, subjectKeys: [subjectKey] });
  }
  return stories;
}

function* hasSameEntries(
  { entries }: Corpus,
  candidate: Candidate,
  story: KnownStory,
): Task<boolean> {
  let sharedCount = 0;
  yield* visitInBatches(
    story.entries,
    (entry) => (sharedCount += Number(candidate.matches.has(entry))),
  );
  const candidateShare = correctForChance(
    sharedCount / candidate.matches.size,
    story.entries.size / entries.length,
  );
  if (candidateShare >= MIN_SHARED_SHARE) return true;
  // The story has gained entries. A domain or a person can contain a story without being it.
  const canBeGrownStory =
    candidate.kind !== 'domain' &&
    !isIndividual(candidate) &&
    sharedCount >= MIN_MATCHED_ENTRY_COUNT;
  return (
    canBeGrownStory &&
    correctForChance(sharedCount / story.entries.size, candidate.matches.size / entries.length) >=
      MIN_SHARED_SHARE
  );
}

/** Returns true when `candidate` has the name, the subject or the entries of one of `stories`. */
export function* isKnownStory(
  corpus: Corpus,
  candidate: Candidate,
  stories: readonly KnownStory[],
): Task<boolean> {
  const nameKey = getThreadNameKey(candidate.name);
  for (const story of stories) {
    if (story.nameKey === nameKey || story.subjectKeys.includes(candidate.key)) return true;
    if (yield* hasSameEntries(corpus, candidate, story)) return true;
    if (
      (yield* calculateRedundancy(corpus, candidate.matches, story.nameMatches)) > MAX_REDUNDANCY
    ) {
      return true;
    }
  }
  return false;
}
