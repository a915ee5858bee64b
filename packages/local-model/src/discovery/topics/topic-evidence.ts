import { clamp } from 'es-toolkit';

import { getRarity } from '../../analysis/lexicon';
import { parseWordSet } from '../../analysis/word-list';
import { type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Taxonomy, Topic } from '../../taxonomy/taxonomy';
import type { CorpusEntry } from '../corpus';
import {
  getFirstWord,
  getPreviousWord,
  hasForm,
  type Matches,
  MAX_MENTIONS_PER_ENTRY,
} from '../mentions';
import { isEverydayWord } from '../phrases/everyday-words';
import { findKeywordHits, type KeywordHit } from './keyword-hits';

/** What one entry says about one topic. */
export interface TopicEvidence {
  entry: CorpusEntry;
  topic: Topic;
  hits: KeywordHit[];
  /** `inherited` is a domain's evidence from a strong keyword of one of its topics. */
  basis: 'strong' | 'inherited' | 'weak';
  /** The summed weight of `hits`. One strong keyword has 1. */
  score: number;
  /** The score of the topic or its domain, as a fraction of the entry's highest score. */
  focus: number;
}

/** Each repeat of a keyword in an entry has this fraction of the previous one's weight. */
const REPEATED_KEYWORD_FACTOR = 0.35;
/** "After work" and "home from work" are the setting of something else. */
const SETTING_PREPOSITIONS = parseWordSet('after before until during since from');
const SETTING_FACTOR = 0.5;
/** Writers open with their subject: the first topic that an entry names gains this factor in focus. */
const OPENING_FACTOR = 1.6;
const WEAK_PHRASE_WEIGHT = 0.5;
/** A weak keyword gains this weight per unit of rarity above WEIGHTLESS_RARITY. */
const WEIGHT_PER_RARITY = 0.1;
const WEIGHTLESS_RARITY = 7;
const MIN_WEAK_WEIGHT = 0.2;
const MAX_WEAK_WEIGHT = 0.6;
/** The limit for an everyday word, such as "mug", as a keyword of a specific topic. */
const MAX_EVERYDAY_WEIGHT = 0.3;

/** The chance score grows with the square root of an entry's word count. */
const CHANCE_SCORE_PER_ROOT_WORD = 0.12;
/** Weaker evidence is discarded. */
const MIN_POSSIBLE_SCORE = 0.4;
const MIN_MATCH_SCORE = 0.95;
const MIN_FOCUS = 0.8;
/** A long entry has several subjects: this score matches whatever the focus. */
const SELF_SUFFICIENT_SCORE = 2.5;

function getWeakWeight(hit: KeywordHit, topic: Topic): number {
  const { terms } = hit.keyword;
  if (terms.length > 1) return WEAK_PHRASE_WEIGHT;
  const [term = ''] = terms;
  const weight = (getRarity(term) - WEIGHTLESS_RARITY) * WEIGHT_PER_RARITY;
  const isEveryday =
    !isBroadTopic(topic) && [term, getFirstWord(hit)?.lemma ?? term].some(isEverydayWord);
  return clamp(weight, MIN_WEAK_WEIGHT, isEveryday ? MAX_EVERYDAY_WEIGHT : MAX_WEAK_WEIGHT);
}

function isSetting(hit: KeywordHit): boolean {
  return hasForm(getPreviousWord(hit), SETTING_PREPOSITIONS);
}

function addHit(
  evidenceByTopic: Map<Topic, TopicEvidence>,
  topic: Topic,
  hit: KeywordHit,
  basis: TopicEvidence['basis'],
): void {
  let weight = basis === 'weak' ? getWeakWeight(hit, topic) : 1;
  if (isSetting(hit)) weight *= SETTING_FACTOR;
  const evidence = evidenceByTopic.get(topic);
  if (!evidence) {
    evidenceByTopic.set(topic, {
      entry: hit.entry,
      topic,
      hits: [hit],
      basis,
      score: weight,
      focus: 0,
    });
    return;
  }
  if (basis === 'strong') evidence.basis = basis;
  if (evidence.hits.length === MAX_MENTIONS_PER_ENTRY) return;
  for (const previousHit of evidence.hits) {
    if (previousHit.wordIndex === hit.wordIndex) return;
    if (previousHit.keyword === hit.keyword) weight *= REPEATED_KEYWORD_FACTOR;
  }
  // Unlike `push`, `concat` reserves no spare capacity, which matters across a whole journal.
  evidence.hits = evidence.hits.concat(hit);
  evidence.score += weight;
}

function addStrongHit(evidenceByTopic: Map<Topic, TopicEvidence>, hit: KeywordHit): void {
  for (const topic of hit.keyword.strongTopics) {
    addHit(evidenceByTopic, topic, hit, 'strong');
    if (topic.domain) addHit(evidenceByTopic, topic.domain, hit, 'inherited');
  }
}

/** When some topics of a weak keyword have strong evidence, the keyword counts for those alone. */
function addWeakHit(evidenceByTopic: Map<Topic, TopicEvidence>, hit: KeywordHit): void {
  const { weakTopics } = hit.keyword;
  const namedTopics = weakTopics.filter(
    (topic) => (evidenceByTopic.get(topic)?.basis ?? 'weak') !== 'weak',
  );
  for (const topic of namedTopics.length > 0 ? namedTopics : weakTopics) {
    addHit(evidenceByTopic, topic, hit, 'weak');
    if (topic.domain && namedTopics.length > 0) addHit(evidenceByTopic, topic.domain, hit, 'weak');
  }
}

/** Returns the evidence for each topic that `entry` could be about. */
export function* findTopicEvidence(entry: CorpusEntry, taxonomy: Taxonomy): Task<TopicEvidence[]> {
  const hits = yield* findKeywordHits(entry, taxonomy);
  const evidenceByTopic = new Map<Topic, TopicEvidence>();
  yield* visitInBatches(hits, (hit) => addStrongHit(evidenceByTopic, hit));
  yield* visitInBatches(hits, (hit) => addWeakHit(evidenceByTopic, hit));

  const evidenceList = [...evidenceByTopic.values()].filter(
    ({ score }) => score >= MIN_POSSIBLE_SCORE,
  );
  const openingHit = hits.find((hit) => hit.keyword.strongTopics.length > 0 && !isSetting(hit));
  const getProminence = (evidence: TopicEvidence | null | undefined) =>
    evidence
      ? evidence.score * (evidence.hits.some((hit) => hit === openingHit) ? OPENING_FACTOR : 1)
      : 0;
  const maxProminence = Math.max(...evidenceList.map(getProminence));
  for (const evidence of evidenceList) {
    const domainEvidence = evidence.topic.domain && evidenceByTopic.get(evidence.topic.domain);
    evidence.focus =
      Math.max(getProminence(evidence), getProminence(domainEvidence)) / maxProminence;
  }
  return evidenceList;
}

export function isBroadTopic(topic: Topic): boolean {
  return topic.domain === null || topic.category === 'routine';
}

/** Returns the score that weak keywords seldom reach by chance in an entry of this length. */
export function getChanceScore({ words }: CorpusEntry): number {
  return CHANCE_SCORE_PER_ROOT_WORD * Math.sqrt(words.length);
}

/**
 * A specific topic matches on one strong keyword. A broad topic, or weak keywords alone, must be
 * what the entry is mainly about, so that passing mentions are not collected.
 */
export function isTopicMatch({ entry, topic, basis, score, focus }: TopicEvidence): boolean {
  if (basis === 'strong' && !isBroadTopic(topic)) return true;
  if (basis === 'weak' && score < getChanceScore(entry)) return false;
  return score >= SELF_SUFFICIENT_SCORE || (score >= MIN_MATCH_SCORE && focus >= MIN_FOCUS);
}

export function* toMatches(evidenceList: readonly TopicEvidence[]): Task<Matches> {
  const matches: Matches = new Map();
  yield* visitInBatches(evidenceList, ({ entry, hits }) =>
    matches.set(entry, matches.get(entry)?.concat(hits) ?? hits),
  );
  return matches;
}
