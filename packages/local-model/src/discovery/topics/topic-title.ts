import { uniq, upperFirst } from 'es-toolkit';

import { getWordClass } from '../../analysis/lexicon';
import { type Task, visitInBatches } from '../../scheduling/task-runner';
import type { KeywordPattern, Topic } from '../../taxonomy/taxonomy';
import { type Corpus, type CorpusEntry, findMentions, type Mention } from '../corpus';
import { getDeterminerKind } from '../determiners';
import { findMode, getFirstWord, getMentionText, sampleEvenly } from '../mentions';
import { hasRequiredTag, type KeywordHit } from './keyword-hits';
import type { TopicEvidence } from './topic-evidence';

/** A variant needs this fraction of the entry count of the topic's most used strong keyword. */
const MIN_VARIANT_USAGE = 0.6;

function matchesPattern(mention: Mention, pattern: KeywordPattern): boolean {
  const hasTerms = pattern.terms.every((term, termIndex) => {
    const word = mention.entry.words[mention.wordIndex + termIndex];
    return word?.form === term || word?.lemma === term;
  });
  return hasTerms && hasRequiredTag(pattern, mention);
}

function* countEntriesWithPatterns(
  corpus: Corpus,
  entries: ReadonlySet<CorpusEntry>,
  patterns: readonly KeywordPattern[],
): Task<number> {
  const matchedEntries = new Set<CorpusEntry>();
  for (const pattern of patterns) {
    yield* visitInBatches(yield* findMentions(corpus, pattern.terms[0] ?? ''), (mention) => {
      if (entries.has(mention.entry) && matchesPattern(mention, pattern)) {
        matchedEntries.add(mention.entry);
      }
    });
  }
  return matchedEntries.size;
}

function* selectTitleVariant(
  corpus: Corpus,
  topic: Topic,
  sample: readonly TopicEvidence[],
): Task<string> {
  if (topic.titleVariants.length === 0) return topic.title;
  const entries = new Set(sample.map(({ entry }) => entry));
  const strongKeywords = sample
    .flatMap(({ hits }) => uniq(hits.map((hit) => hit.keyword)))
    .filter((keyword) => keyword.strongTopics.includes(topic));
  const minEntryCount = (findMode(strongKeywords)?.count ?? 1) * MIN_VARIANT_USAGE;
  let selected = { title: topic.title, entryCount: 0 };
  for (const { title, patterns } of topic.titleVariants) {
    const entryCount = yield* countEntriesWithPatterns(corpus, entries, patterns);
    if (entryCount >= minEntryCount && entryCount > selected.entryCount) {
      selected = { title, entryCount };
    }
  }
  return selected.title;
}

/** Returns true for "genealogy" and "bread making", and false for "a viewing". */
function namesActivity(hit: KeywordHit): boolean {
  const text = getMentionText(hit).toLowerCase();
  const isActivity = text.endsWith('ing') || getWordClass(text) === 'pursuit';
  const isNounPhrase = hit.wordCount === 1 || getFirstWord(hit)?.tag === 'noun';
  return (
    isActivity &&
    isNounPhrase &&
    hit.keyword.strongTopics.length > 0 &&
    getDeterminerKind(hit) !== 'other'
  );
}

/** Returns the activity that every entry of `sample` names, if there is one. */
function findConstantActivity(sample: readonly TopicEvidence[]): string | undefined {
  const mode = findMode(
    sample.flatMap(({ hits }) =>
      uniq(hits.filter(namesActivity).map((hit) => getMentionText(hit).toLowerCase())),
    ),
  );
  return mode?.count === sample.length ? mode.value : undefined;
}

/** Returns the title for `topic` that is closest to the words of the entries in `evidenceList`. */
export function* selectTopicTitle(
  corpus: Corpus,
  topic: Topic,
  evidenceList: readonly TopicEvidence[],
): Task<string> {
  const sample = sampleEvenly(evidenceList);
  const title = yield* selectTitleVariant(corpus, topic, sample);
  const activity = topic.domain && findConstantActivity(sample);
  return activity && !title.toLowerCase().includes(activity) ? upperFirst(activity) : title;
}
