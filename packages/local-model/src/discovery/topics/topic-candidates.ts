import { getYear } from '@weft/domain';
import { meanBy } from 'es-toolkit';

import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Topic } from '../../taxonomy/taxonomy';
import { type Candidate, getTopicKey } from '../candidate';
import { findConstantMentions, sampleEvenly } from '../mentions';
import {
  getChanceScore,
  isBroadTopic,
  isTopicMatch,
  toMatches,
  type TopicEvidence,
} from './topic-evidence';
import type { TopicIndex } from './topic-index';
import { selectTopicTitle } from './topic-title';

/** A topic that this many entries name can absorb other topics. */
const MIN_ESTABLISHED_ENTRY_COUNT = 2;
/** A writer who names a story by one word in this many entries would do so in the next. */
const MIN_HABIT_ENTRY_COUNT = 4;
const WEIGHT_BY_CATEGORY = { story: 1.3, individual: 0.95, pastime: 0.75, routine: 0.35 };
const MAX_DOMAIN_WEIGHT = 0.9;
/** An entry with this score counts fully toward the weight of a broad topic. */
const FULL_SCORE = 1.5;
/** The value of an entry that does not name the topic itself, as a fraction of one that does. */
const VALUE_BY_BASIS = { strong: 1, inherited: 0.75, weak: 0.65 };
/** The value of a lone keyword in a long entry, which is often a figure of speech. */
const PASSING_MENTION_VALUE = 0.65;
/** A topic absorbs an included topic that has at most this many times its own entries. */
const MAX_INCLUDED_RATIO = 2.5;
const MAX_INCLUDED_DOMAIN_RATIO = 2;
const NEARBY_MONTH_OFFSETS = [-2, -1, 0, 1, 2];

/** Returns how clearly an entry is about its topic, in (0, 1]. */
function calculateEntryValue({ entry, topic, basis, score, focus }: TopicEvidence): number {
  if (isBroadTopic(topic)) return VALUE_BY_BASIS[basis] * Math.min(1, score / FULL_SCORE);
  if (topic.category !== 'story') return (VALUE_BY_BASIS[basis] * (1 + focus)) / 2;
  return score < getChanceScore(entry) ? PASSING_MENTION_VALUE : VALUE_BY_BASIS[basis];
}

function calculateWeight(topic: Topic, evidenceList: readonly TopicEvidence[]): number {
  const categoryWeight = WEIGHT_BY_CATEGORY[topic.category];
  const meanValue = meanBy(sampleEvenly(evidenceList), calculateEntryValue);
  return meanValue * (topic.domain ? categoryWeight : Math.min(categoryWeight, MAX_DOMAIN_WEIGHT));
}

function getMonthNumber({ entry: { entryDate } }: TopicEvidence): number {
  return getYear(entryDate) * 12 + Number(entryDate.slice(5, 7));
}

/** Returns the evidence of the topics that `topic` includes, in the months around `strongEvidence`. */
function* findIncludedEvidence(
  topic: Topic,
  strongEvidence: readonly TopicEvidence[],
  evidenceByTitle: TopicIndex['evidenceByTitle'],
): Task<TopicEvidence[]> {
  if (topic.includedTitles.length === 0 || strongEvidence.length < MIN_ESTABLISHED_ENTRY_COUNT) {
    return [];
  }
  const months = new Set<number>();
  yield* visitInBatches(strongEvidence, (evidence) => {
    for (const offset of NEARBY_MONTH_OFFSETS) months.add(getMonthNumber(evidence) + offset);
  });

  let includedEvidence: TopicEvidence[] = [];
  for (const title of topic.includedTitles) {
    const nearby = yield* filterInBatches(evidenceByTitle.get(title) ?? [], (evidence) =>
      months.has(getMonthNumber(evidence)),
    );
    const matched = yield* filterInBatches(nearby, isTopicMatch);
    const maxRatio =
      matched[0]?.topic.domain === null ? MAX_INCLUDED_DOMAIN_RATIO : MAX_INCLUDED_RATIO;
    if (matched.length <= strongEvidence.length * maxRatio) {
      includedEvidence = includedEvidence.concat(nearby);
    }
  }
  return includedEvidence;
}

/** Returns true when an entry's weak keywords exceed what chance gives an entry of its length. */
function hasDenseWeakEvidence({ entry, score, focus }: TopicEvidence): boolean {
  return focus === 1 && score >= getChanceScore(entry);
}

/** Weak keywords count for more in a story that another entry names. */
function* selectMatchRule(
  topic: Topic,
  strongEvidence: readonly TopicEvidence[],
): Task<(evidence: TopicEvidence) => boolean> {
  if (isBroadTopic(topic) || topic.category !== 'story') return isTopicMatch;
  const hasNamingHabit =
    strongEvidence.length >= MIN_HABIT_ENTRY_COUNT &&
    findConstantMentions(yield* toMatches(strongEvidence));
  if (hasNamingHabit) return isTopicMatch;
  return (evidence) =>
    (evidence.topic === topic && hasDenseWeakEvidence(evidence)) || isTopicMatch(evidence);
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
  if (strongEvidence.length === 0) return null;

  const evidenceList = ownEvidence.concat(
    yield* findIncludedEvidence(topic, strongEvidence, evidenceByTitle),
  );
  const isMatch = yield* selectMatchRule(topic, strongEvidence);
  const matched = yield* filterInBatches(evidenceList, isMatch);
  const unmatched = yield* filterInBatches(evidenceList, (evidence) => !isMatch(evidence));
  return {
    key: getTopicKey(topic),
    kind: topic.domain ? 'topic' : 'domain',
    name: yield* selectTopicTitle(corpus, topic, matched),
    emoji: topic.emoji,
    topic,
    term: null,
    weight: calculateWeight(topic, matched),
    matches: yield* toMatches(matched),
    possibleMatches: yield* toMatches(unmatched),
  };
}

/** Returns a candidate for each topic and domain that an entry names. */
export function* findTopicCandidates(index: TopicIndex): Task<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const topic of index.taxonomy.topics) {
    const candidate = yield* buildCandidate(index, topic);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
