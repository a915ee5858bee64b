import { partition } from 'es-toolkit';

import type { Task } from '../scheduling/task-runner';
import { mergeNicknames } from './people/nicknames';
import { findRelativeCandidates, resolveRoles } from './people/roles';
import { mergeStoryOwners } from './people/story-owners';
import { rankCandidates, type RankedCandidate } from './ranking/salience';
import { filterSupportedCandidates } from './ranking/support';
import { findTermCandidates } from './term-candidates';
import { findTopicCandidates } from './topics/topic-candidates';
import type { TopicIndex } from './topics/topic-index';

/** Returns the subjects that at least `minEntryCount` entries share, highest score first. */
export function* findCandidates(index: TopicIndex, minEntryCount: number): Task<RankedCandidate[]> {
  const { corpus } = index;
  const [people, namesAndPhrases] = partition(
    yield* findTermCandidates(index, minEntryCount),
    (candidate) => candidate.kind === 'person',
  );
  const candidates = yield* mergeStoryOwners([
    ...(yield* findTopicCandidates(index)),
    ...(yield* resolveRoles(corpus, yield* mergeNicknames(people))),
    ...(yield* findRelativeCandidates(corpus)),
    ...namesAndPhrases,
  ]);
  return yield* rankCandidates(
    corpus,
    yield* filterSupportedCandidates(corpus, candidates, minEntryCount),
  );
}
