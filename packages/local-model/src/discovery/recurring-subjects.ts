import type { ModelEntry, TextRange } from '@weft/domain';
import { upperFirst } from 'es-toolkit';

import { getRarity } from '../analysis/lexicon';
import { analyzeText } from '../analysis/text-analysis';
import type { Task } from '../scheduling/task-runner';
import { addEntry, appendToGroup, createCorpus, findMentions, getMentionRange } from './corpus';

export interface RecurringSubject {
  /** A title in sentence case, such as "Knee recovery", "The allotment" or "Inés". */
  name: string;
  /** A `person` or `name` is a proper noun, which keeps its capital inside a sentence. */
  kind: 'topic' | 'domain' | 'person' | 'name' | 'phrase';
  entryIds: string[];
  /** The ranges of each entry's body that mention the subject, by entry id. */
  evidence: Record<string, TextRange[]>;
}

interface RecurringSubjectOptions {
  /** The number of entries that must mention a subject. */
  minEntryCount: number;
  maxSubjectCount: number;
}

const MIN_RARITY = 12;

/** Returns the subjects that recur in `entries`, in descending order of confidence. */
export function* findRecurringSubjects(
  entries: readonly ModelEntry[],
  { minEntryCount, maxSubjectCount }: RecurringSubjectOptions,
): Task<RecurringSubject[]> {
  const corpus = createCorpus();
  for (const entry of entries) {
    yield* addEntry(corpus, entry, yield* analyzeText(entry.body, entry.cachedAnalysis));
    yield;
  }
  const subjects: RecurringSubject[] = [];
  for (const term of corpus.positionsByTerm.keys()) {
    if (getRarity(term) < MIN_RARITY) continue;
    const ranges = new Map<string, TextRange[]>();
    for (const mention of yield* findMentions(corpus, term)) {
      const word = mention.entry.words[mention.wordIndex];
      if (word?.tag !== 'noun' || word.lemma !== term) continue;
      appendToGroup(ranges, mention.entry.id, getMentionRange(mention));
    }
    if (ranges.size < minEntryCount) continue;
    const evidence = Object.fromEntries(ranges);
    subjects.push({
      name: upperFirst(term),
      kind: 'phrase',
      entryIds: [...ranges.keys()],
      evidence,
    });
  }
  return subjects
    .sort((first, second) => second.entryIds.length - first.entryIds.length)
    .slice(0, maxSubjectCount);
}
