import { partition } from 'es-toolkit';

import type { Task } from '../scheduling/task-runner';
import { findKeywords, type Taxonomy } from '../taxonomy/taxonomy';
import type { Candidate } from './candidate';
import { type Corpus, findMentions } from './corpus';
import { isMostlyEnglish, sampleEvenly } from './mentions';
import { findNameCandidate } from './people/name-candidates';
import { mergeNicknames } from './people/nicknames';
import { findRelativeCandidates, resolveRoles } from './people/roles';
import { mergeStoryOwners } from './people/story-owners';
import { findPhraseCandidates } from './phrases/phrase-candidates';
import { rankCandidates, type RankedCandidate } from './ranking/salience';
import { filterSupportedCandidates } from './ranking/support';
import { findTopicCandidates } from './topics/topic-candidates';
import { isBroadTopic } from './topics/topic-evidence';
import type { TopicIndex } from './topics/topic-index';

/** Returns true when the topic stage accounts for `term`, or `term` is an idiom. */
function isTaxonomyTerm(taxonomy: Taxonomy, term: string): boolean {
  return findKeywords(taxonomy, term).some(
    ({ strongTopics, weakTopics }) => strongTopics.length > 0 || weakTopics.every(isBroadTopic),
  );
}

/** Returns the names and phrases among the terms of `corpus`. */
function* findTermCandidates(
  corpus: Corpus,
  taxonomy: Taxonomy,
  minEntryCount: number,
): Task<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const term of corpus.positionsByTerm.keys()) {
    const mentions = yield* findMentions(corpus, term);
    const isEnglish = isMostlyEnglish(sampleEvenly(mentions));
    const isReserved = (phrase: string) => isEnglish && isTaxonomyTerm(taxonomy, phrase);
    const nameCandidate = isReserved(term)
      ? null
      : yield* findNameCandidate(corpus, term, mentions);
    if (nameCandidate) candidates.push(nameCandidate);
    if (nameCandidate || mentions.length < minEntryCount) continue;
    candidates.push(
      ...(yield* findPhraseCandidates(corpus, term, mentions, { minEntryCount, isReserved })),
    );
  }
  return candidates;
}

/** Returns the subjects that at least `minEntryCount` entries share, highest score first. */
export function* findCandidates(index: TopicIndex, minEntryCount: number): Task<RankedCandidate[]> {
  const { corpus, taxonomy } = index;
  const [people, namesAndPhrases] = partition(
    yield* findTermCandidates(corpus, taxonomy, minEntryCount),
    (candidate) => candidate.kind === 'person',
  );
  const candidates = yield* mergeStoryOwners([
    ...(yield* findTopicCandidates(index)),
    ...(yield* resolveRoles(corpus, yield* mergeNicknames(people))),
    ...(yield* findRelativeCandidates(corpus)),
    ...namesAndPhrases,
  ]);
  return yield* rankCandidates(yield* filterSupportedCandidates(corpus, candidates, minEntryCount));
}
