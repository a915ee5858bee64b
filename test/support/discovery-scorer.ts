import { deburr, intersection, sumBy } from 'es-toolkit';

const MIN_PRECISION = 0.6;
const MIN_RECALL = 0.3;

const toWords = (text) => ` ${deburr(text).toLowerCase().replace(/\W+/g, ' ')}`;

/**
 * Scores the suggestions for one journal. Pairs of a suggestion and an expected thread are assigned
 * greedily by their shared entries. A pair is a true positive when it has MIN_PRECISION, MIN_RECALL
 * and a name in which a word starts with one of the thread's aliases.
 */
export function scoreSuggestions(suggestions, expectedThreads) {
  const pairs = suggestions
    .flatMap((suggestion) =>
      expectedThreads.map((thread) => ({
        suggestion,
        thread,
        sharedCount: intersection(suggestion.matchedEntryIds, thread.entryIds).length,
      })),
    )
    .sort((first, second) => second.sharedCount - first.sharedCount);
  const assignedPairs = [];
  for (const pair of pairs) {
    const isAssigned = assignedPairs.some(
      ({ suggestion, thread }) => suggestion === pair.suggestion || thread === pair.thread,
    );
    if (!isAssigned) assignedPairs.push(pair);
  }
  const truePositives = assignedPairs.filter(
    ({ suggestion, thread, sharedCount }) =>
      sharedCount >= suggestion.matchedEntryIds.length * MIN_PRECISION &&
      sharedCount >= thread.entryIds.length * MIN_RECALL &&
      thread.aliases.some((alias) => toWords(suggestion.name).includes(toWords(alias))),
  );
  return {
    truePositiveCount: truePositives.length,
    suggestionCount: suggestions.length,
    correctTagCount: sumBy(assignedPairs, (pair) => pair.sharedCount),
    tagCount: sumBy(suggestions, (suggestion) => suggestion.matchedEntryIds.length),
  };
}
