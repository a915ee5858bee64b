import type { RelatedEntries, TextRange } from '@weft/domain';

import { filterInBatches, type Task, visitInBatches } from '../scheduling/task-runner';
import type { Corpus } from './corpus';
import { getMentionRanges, type Matches } from './mentions';

/** The user reviews possible matches one by one, so only those with the most mentions are offered. */
const MAX_POSSIBLE_ENTRY_COUNT = 20;
/** They are selected among this many, which bounds the cost of sorting. */
const MAX_SORTED_ENTRY_COUNT = 500;

/** Lists `matches`, and the `possibleMatches` that are not among them, in the order of `corpus`. */
export function* toRelatedEntries(
  corpus: Corpus,
  matches: Matches,
  possibleMatches: Matches,
): Task<RelatedEntries> {
  const unmatched = yield* filterInBatches(possibleMatches, ([entry]) => !matches.has(entry));
  const offeredMatches = new Map(
    unmatched
      .slice(0, MAX_SORTED_ENTRY_COUNT)
      .sort((first, second) => second[1].length - first[1].length)
      .slice(0, MAX_POSSIBLE_ENTRY_COUNT),
  );
  const matchedEntryIds: string[] = [];
  const possibleEntryIds: string[] = [];
  const evidence: Record<string, TextRange[]> = {};
  yield* visitInBatches(corpus.entries, (entry) => {
    const mentions = matches.get(entry) ?? offeredMatches.get(entry);
    if (!mentions) return;
    (matches.has(entry) ? matchedEntryIds : possibleEntryIds).push(entry.id);
    evidence[entry.id] = getMentionRanges(mentions);
  });
  return { matchedEntryIds, possibleEntryIds, evidence };
}
