import type { ModelEntry, TextRange } from '@weft/domain';

import type { Task } from '../scheduling/task-runner';
import { DEFAULT_TAXONOMY } from '../taxonomy/default-taxonomy';
import type { Candidate } from './candidate';
import { findCandidates } from './candidate-search';
import { createCorpus } from './corpus';
import { addEntries } from './corpus-loader';
import { selectCandidates } from './ranking/selection';
import { toRelatedEntries } from './related-entries';
import { indexTopics } from './topics/topic-index';

export interface RecurringSubject {
  /** A title in sentence case, such as "Knee recovery", "The allotment" or "Inés". */
  name: string;
  /** A `person` or `name` is a proper noun, which keeps its capital inside a sentence. */
  kind: Candidate['kind'];
  entryIds: string[];
  /** The ranges of each entry's body that mention the subject, by entry id. */
  evidence: Record<string, TextRange[]>;
}

interface RecurringSubjectOptions {
  /** The number of entries that must mention a subject. */
  minEntryCount: number;
  maxSubjectCount: number;
}

/** Returns the subjects that recur in `entries`, in descending order of confidence. */
export function* findRecurringSubjects(
  entries: readonly ModelEntry[],
  { minEntryCount, maxSubjectCount }: RecurringSubjectOptions,
): Task<RecurringSubject[]> {
  const corpus = createCorpus();
  yield* addEntries(corpus, entries);
  const candidates = yield* findCandidates(
    yield* indexTopics(corpus, DEFAULT_TAXONOMY),
    minEntryCount,
  );
  const subjects: RecurringSubject[] = [];
  for (const candidate of yield* selectCandidates(corpus, candidates, maxSubjectCount)) {
    const { matchedEntryIds, evidence } = yield* toRelatedEntries(
      corpus,
      candidate.matches,
      new Map(),
    );
    subjects.push({
      name: candidate.name,
      kind: candidate.kind,
      entryIds: matchedEntryIds,
      evidence,
    });
  }
  return subjects;
}
