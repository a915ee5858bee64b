import { getThreadNameKey } from '@weft/domain';
import { maxBy } from 'es-toolkit';

import type { Task } from '../../scheduling/task-runner';
import type { Candidate } from '../candidate';
import type { Corpus } from '../corpus';
import { isKnownStory, type KnownStory } from './exclusions';
import { expandCandidate } from './expansion';
import { calculateRedundancy, MAX_REDUNDANCY } from './overlap';
import type { RankedCandidate } from './salience';

/** The remaining candidates, with the fraction of each that earlier stories tell. */
type Redundancies = Map<RankedCandidate, number>;

function* updateRedundancies(
  corpus: Corpus,
  redundancies: Redundancies,
  story: Candidate,
): Task<void> {
  for (const [candidate, previousRedundancy] of redundancies) {
    const redundancy = yield* calculateRedundancy(corpus, candidate.matches, story.matches);
    // Each topic of a domain tells another part of it.
    const totalRedundancy =
      candidate.kind === 'domain'
        ? previousRedundancy + redundancy
        : Math.max(previousRedundancy, redundancy);
    const hasSameName = getThreadNameKey(candidate.name) === getThreadNameKey(story.name);
    if (hasSameName || totalRedundancy > MAX_REDUNDANCY) redundancies.delete(candidate);
    else redundancies.set(candidate, totalRedundancy);
  }
}

/**
 * Greedily selects up to `maxCount` candidates by the part of their score that earlier stories
 * leave. A known story is not selected, but it removes its retellings like one that is.
 */
export function* selectCandidates(
  corpus: Corpus,
  candidates: readonly RankedCandidate[],
  maxCount: number,
  knownStories: readonly KnownStory[] = [],
): Task<Candidate[]> {
  const redundancies: Redundancies = new Map(candidates.map((candidate) => [candidate, 0]));
  const selectedCandidates: Candidate[] = [];
  while (selectedCandidates.length < maxCount) {
    const [best] =
      maxBy([...redundancies], ([{ score }, redundancy]) => score * (1 - redundancy)) ?? [];
    if (!best) break;
    redundancies.delete(best);
    const story = yield* expandCandidate(corpus, best);
    const isKnown = yield* isKnownStory(corpus, story, knownStories);
    if (!isKnown) selectedCandidates.push(story);
    // A known domain leaves room for a thread about one of its topics.
    if (!isKnown || story.kind !== 'domain') yield* updateRedundancies(corpus, redundancies, story);
  }
  return selectedCandidates;
}
