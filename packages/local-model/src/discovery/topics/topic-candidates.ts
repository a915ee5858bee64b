import { addCalendarMonths, getMonth } from '@weft/domain';
import { meanBy } from 'es-toolkit';

import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Topic } from '../../taxonomy/taxonomy';
import { type Candidate, getTopicKey } from '../candidate';
import { sampleEvenly } from '../mentions';
import { isBroadTopic, isTopicMatch, toMatches, type TopicEvidence } from './topic-evidence';
import type { TopicIndex } from './topic-index';
import { selectTopicTitle } from './topic-title';

const MIN_STRONG_ENTRY_COUNT = 2;
const WEIGHT_BY_CATEGORY = { story: 1.3, individual: 0.95, pastime: 0.75, routine: 0.35 };
const DOMAIN_WEIGHT = 0.9;
/** An entry with this score counts fully toward the weight of a broad topic. */
const FULL_SCORE = 1.5;
/** The value of an entry that does not name the topic itself, as a fraction of one that does. */
const VALUE_BY_BASIS = { strong: 1, inherited: 0.75, weak: 0.6 };
/** A topic absorbs an included topic that has at most this many times its own entries. */
const MAX_INCLUDED_RATIO = 2.5;
const NEARBY_MONTH_OFFSETS = [-2, -1, 0, 1, 2];

/** Returns how clearly an entry is about its topic, in (0, 1]. */
function calculateEntryValue({ topic, basis, score, focus }: TopicEvidence): number {
  if (isBroadTopic(topic)) return VALUE_BY_BASIS[basis] * Math.min(1, score / FULL_SCORE);
  return VALUE_BY_BASIS[basis] * (topic.category === 'story' ? 1 : (1 + focus) / 2);
}

function calculateWeight(topic: Topic, evidenceList: readonly TopicEvidence[]): number {
  const categoryWeight = WEIGHT_BY_CATEGORY[topic.category];
  const meanValue = meanBy(sampleEvenly(evidenceList), calculateEntryValue);
  return meanValue * (topic.domain ? categoryWeight : Math.min(categoryWeight, DOMAIN_WEIGHT));
}

/** Returns the evidence of the topics that `topic` includes, in the months around `strongEvidence`. */
function* findIncludedEvidence(
  topic: Topic,
  strongEvidence: readonly TopicEvidence[],
  evidenceByTitle: TopicIndex['evidenceByTitle'],
): Task<TopicEvidence[]> {
  if (topic.includedTitles.length === 0) return [];
  const strongMonths = new Set<string>();
  yield* visitInBatches(strongEvidence, ({ entry }) => strongMonths.add(getMonth(entry.entryDate)));
  const months = new Set<string>();
  for (const month of strongMonths) {
    for (const offset of NEARBY_MONTH_OFFSETS) months.add(addCalendarMonths(month, offset));
    yield;
  }

  let includedEvidence: TopicEvidence[] = [];
  for (const title of topic.includedTitles) {
    const nearby = yield* filterInBatches(evidenceByTitle.get(title) ?? [], ({ entry }) =>
      months.has(getMonth(entry.entryDate)),
    );
    const matched = yield* filterInBatches(nearby, isTopicMatch);
    if (matched.length <= strongEvidence.length * MAX_INCLUDED_RATIO) {
      includedEvidence = includedEvidence.concat(nearby);
    }
  }
  return includedEvidence;
}

function* buildCandidate(
  { corpus, evidenceByTitle }: TopicIndex,
  topic: Topic,
): Task<Candidate | null> {
  const ownEvidence = evidenceByTitle.get(topic.title) ?? [];
  const strongEvidence = yield* filterInBatches(
    ownEvidence,
    (evidence) => evidence.basis !== 'weak' && isTopicMatch(evidence),
  );
  if (strongEvidence.length < MIN_STRONG_ENTRY_COUNT) return null;

  const evidenceList = ownEvidence.concat(
    yield* findIncludedEvidence(topic, strongEvidence, evidenceByTitle),
  );
  const matched = yield* filterInBatches(evidenceList, isTopicMatch);
  const unmatched = yield* filterInBatches(evidenceList, (evidence) => !isTopicMatch(evidence));
  return {
    key: getTopicKey(topic),
    kind: topic.domain ? 'topic' : 'domain',
    name: yield* selectTopicTitle(corpus, topic, evidenceList),
    emoji: topic.emoji,
    topic,
    terms: [],
    weight: calculateWeight(topic, matched),
    matches: yield* toMatches(matched),
    possibleMatches: yield* toMatches(unmatched),
  };
}

/** Returns a candidate for each topic and domain that several entries name. */
export function* findTopicCandidates(index: TopicIndex): Task<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const topic of index.taxonomy.topics) {
    const candidate = yield* buildCandidate(index, topic);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
