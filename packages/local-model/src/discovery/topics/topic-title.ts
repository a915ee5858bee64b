import { uniq } from 'es-toolkit';

import { type Task, visitInBatches } from '../../scheduling/task-runner';
import type { KeywordPattern, Topic } from '../../taxonomy/taxonomy';
import { type Corpus, type CorpusEntry, findMentions, type Mention } from '../corpus';
import { findMode, sampleEvenly } from '../mentions';
import { hasRequiredTag } from './keyword-hits';
import type { TopicEvidence } from './topic-evidence';

/** A variant needs this fraction of the entry count of the topic's most used strong keyword. */
const MIN_VARIANT_USAGE = 0.6;

function matchesPattern({ entry, wordIndex }: Mention, pattern: KeywordPattern): boolean {
  return pattern.terms.every((term, termIndex) => {
    const word = entry.words[wordIndex + termIndex];
    return word && (word.form === term || word.lemma === term) && hasRequiredTag(pattern, word);
  });
}

function* countEntriesWithPatterns(
  corpus: Corpus,
  entries: ReadonlySet<CorpusEntry>,
  patterns: readonly KeywordPattern[],
): Task<number> {
  const matchedEntries = new Set<CorpusEntry>();
  for (const pattern of patterns) {
    yield* visitInBatches(yield* findMentions(corpus, pattern.terms[0] ?? ''), (mention) => {
      if (entries.has(mention.entry) && matchesPattern(mention, pattern))
        matchedEntries.add(mention.entry);
    });
  }
  return matchedEntries.size;
}

/** Returns the title of `topic` that is closest to the words of the entries in `evidenceList`. */
export function* selectTopicTitle(
  corpus: Corpus,
  topic: Topic,
  evidenceList: readonly TopicEvidence[],
): Task<string> {
  if (topic.titleVariants.length === 0) return topic.title;
  const sample = sampleEvenly(evidenceList);
  const entries = new Set(sample.map(({ entry }) => entry));
  const strongKeywords = sample
    .flatMap(({ hits }) => uniq(hits.map((hit) => hit.keyword)))
    .filter((keyword) => keyword.strongTopics.includes(topic));
  const minEntryCount = (findMode(strongKeywords)?.count ?? 1) * MIN_VARIANT_USAGE;
  let selected = { title: topic.title, entryCount: 0 };
  for (const { title, patterns } of topic.titleVariants) {
    const entryCount = yield* countEntriesWithPatterns(corpus, entries, patterns);
    if (entryCount >= minEntryCount && entryCount > selected.entryCount)
      selected = { title, entryCount };
  }
  return selected.title;
}
