import type { Task } from '../../scheduling/task-runner';
import type { Taxonomy } from '../../taxonomy/taxonomy';
import { appendToGroup, type Corpus } from '../corpus';
import { findTopicEvidence, type TopicEvidence } from './topic-evidence';

/** A corpus with the evidence of its entries for the topics of a taxonomy. */
export interface TopicIndex {
  corpus: Corpus;
  taxonomy: Taxonomy;
  evidenceByTitle: ReadonlyMap<string, readonly TopicEvidence[]>;
}

export function* indexTopics(corpus: Corpus, taxonomy: Taxonomy): Task<TopicIndex> {
  const evidenceByTitle = new Map<string, TopicEvidence[]>();
  for (const entry of corpus.entries) {
    for (const evidence of yield* findTopicEvidence(entry, taxonomy)) {
      appendToGroup(evidenceByTitle, evidence.topic.title, evidence);
    }
    yield;
  }
  return { corpus, taxonomy, evidenceByTitle };
}
