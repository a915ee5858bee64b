import type { ModelThread } from '@weft/domain';

import { filterInBatches, type Task } from '../../scheduling/task-runner';
import { type AssociatedTerm, findAssociatedTerms } from '../associated-terms';
import type { CorpusEntry } from '../corpus';
import { correctForChance } from '../ranking/overlap';
import { isBroadTopic, isTopicMatch } from '../topics/topic-evidence';
import type { TopicIndex } from '../topics/topic-index';
import { type Facet, findFacets } from './thread-facets';

const MIN_TAGGED_ENTRY_COUNT = 2;
const MIN_BROAD_TOPIC_ENTRY_COUNT = 4;
/** A description is looser than a name: only a specific topic in it suffices by itself. */
const DESCRIPTION_WORD_FACTOR = 0.5;
/** A thread is about a topic when they share this much of each other's entries. */
const MIN_TOPIC_RECALL = 0.25;
const MIN_TOPIC_PRECISION = 0.6;
/** Or when the topic is a story that matches this share of the thread, however many are untagged. */
const MIN_STORY_RECALL = 0.75;
/** A name, or a noun with MIN_DEFINING_TERM_RECALL, suffices at this precision. */
const SUFFICIENT_TERM_PRECISION = 0.75;
const MIN_DEFINING_ENTRY_COUNT = 3;
const MIN_DEFINING_TERM_RECALL = 0.5;
const SUPPORTING_TERM_FACTOR = 0.6;

function toTermFacet({ term, isName, precision, recall, sharedEntryCount }: AssociatedTerm): Facet {
  const isDefining =
    sharedEntryCount >= MIN_DEFINING_ENTRY_COUNT && (isName || recall >= MIN_DEFINING_TERM_RECALL);
  const weight = isDefining
    ? precision / SUFFICIENT_TERM_PRECISION
    : precision * SUPPORTING_TERM_FACTOR;
  return { topics: [], terms: [term], weight };
}

function* learnFacets(
  { corpus, evidenceByTitle }: TopicIndex,
  taggedEntries: ReadonlySet<CorpusEntry>,
): Task<Facet[]> {
  if (taggedEntries.size < MIN_TAGGED_ENTRY_COUNT) return [];
  const facets = (yield* findAssociatedTerms(corpus, taggedEntries)).map(toTermFacet);
  for (const evidenceList of evidenceByTitle.values()) {
    const matched = yield* filterInBatches(evidenceList, isTopicMatch);
    const shared = yield* filterInBatches(matched, ({ entry }) => taggedEntries.has(entry));
    const topic = shared[0]?.topic;
    if (
      !topic ||
      shared.length < (isBroadTopic(topic) ? MIN_BROAD_TOPIC_ENTRY_COUNT : MIN_TAGGED_ENTRY_COUNT)
    ) {
      continue;
    }
    const recall = shared.length / taggedEntries.size;
    const precision = correctForChance(
      shared.length / matched.length,
      taggedEntries.size / corpus.entries.length,
    );
    const isShared = recall >= MIN_TOPIC_RECALL && precision >= MIN_TOPIC_PRECISION;
    const isThreadStory =
      topic.domain !== null && topic.category === 'story' && recall >= MIN_STORY_RECALL;
    if (isShared || isThreadStory) facets.push({ topics: [topic], terms: [], weight: 1 });
  }
  return facets;
}

/** Returns what `thread` is about, from its name, its description and its entries in `index`. */
export function* buildThreadProfile(index: TopicIndex, thread: ModelThread): Task<Facet[]> {
  const taggedEntries = yield* filterInBatches(index.corpus.entries, ({ threadIds }) =>
    threadIds.includes(thread.id),
  );
  const descriptionFacets = yield* findFacets(thread.description ?? '', index.taxonomy);
  return [
    ...(yield* findFacets(thread.name, index.taxonomy)),
    ...descriptionFacets.map((facet) =>
      facet.topics.length > 0
        ? facet
        : { ...facet, weight: facet.weight * DESCRIPTION_WORD_FACTOR },
    ),
    ...(yield* learnFacets(index, new Set(taggedEntries))),
  ];
}
