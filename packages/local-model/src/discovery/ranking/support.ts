import { exceedsGraphemeLimit, MAX_THREAD_NAME_LENGTH } from '@weft/domain';

import type { Language } from '../../analysis/language';
import { getShare } from '../../analysis/share';
import { filterInBatches, type Task, visitInBatches } from '../../scheduling/task-runner';
import { type Candidate, getSupport, selectBestSupported } from '../candidate';
import type { Corpus } from '../corpus';
import { sampleEvenly } from '../mentions';

/** In a short journal, a subject with the minimum number of entries needs this weight. */
const MIN_WEIGHT_AT_MIN_ENTRY_COUNT = 0.9;
/** A domain needs less, because it matches only the entries that are mainly about it. */
const MIN_DOMAIN_WEIGHT_AT_MIN_ENTRY_COUNT = 0.7;
const SHORT_JOURNAL_ENTRY_COUNT = 40;
/** In a longer journal, the required support grows with the entry count to this power. */
const SUPPORT_GROWTH_EXPONENT = 0.35;
/** A language with a smaller share of the entries is taken for a detection error. */
const MIN_LANGUAGE_SHARE = 0.25;
const MIN_DAY_COUNT = 2;

function* findJournalLanguages({ entries }: Corpus): Task<Set<Language>> {
  const counts = new Map<Language, number>();
  yield* visitInBatches(entries, ({ language }) =>
    counts.set(language, (counts.get(language) ?? 0) + 1),
  );
  const minCount = (entries.length - (counts.get('undetermined') ?? 0) / 2) * MIN_LANGUAGE_SHARE;
  counts.delete('undetermined');
  counts.delete('other');
  return new Set(
    [...counts].filter(([, count]) => count >= minCount).map(([language]) => language),
  );
}

/** Abstains: returns the candidates that have enough evidence, in a supported language, to suggest. */
export function* filterSupportedCandidates(
  corpus: Corpus,
  candidates: readonly Candidate[],
  minEntryCount: number,
): Task<Candidate[]> {
  const languages = yield* findJournalLanguages(corpus);
  const growth =
    Math.max(1, corpus.entries.length / SHORT_JOURNAL_ENTRY_COUNT) ** SUPPORT_GROWTH_EXPONENT;
  const supportedCandidates = yield* filterInBatches(candidates, (candidate) => {
    const minWeight =
      candidate.kind === 'domain'
        ? MIN_DOMAIN_WEIGHT_AT_MIN_ENTRY_COUNT
        : MIN_WEIGHT_AT_MIN_ENTRY_COUNT;
    const minSupport = minEntryCount * minWeight * growth;
    if (candidate.matches.size < minEntryCount || getSupport(candidate) < minSupport) return false;
    const entries = sampleEvenly([...candidate.matches.keys()]);
    const identifiedEntries = entries.filter(({ language }) => language !== 'undetermined');
    return (
      languages.size > 0 &&
      getShare(identifiedEntries, ({ language }) => !languages.has(language)) <= 0.5 &&
      new Set(entries.map((entry) => entry.entryDate)).size >=
        Math.min(MIN_DAY_COUNT, minEntryCount) &&
      !exceedsGraphemeLimit(candidate.name, MAX_THREAD_NAME_LENGTH)
    );
  });
  return selectBestSupported(supportedCandidates);
}
