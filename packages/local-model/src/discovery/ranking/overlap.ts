import { type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Corpus } from '../corpus';
import { areInSameSentence, areOverlapping, type Matches } from '../mentions';

/** Two subjects in separate sentences of an entry overlap by this fraction of the entry. */
const SEPARATE_SENTENCE_OVERLAP = 0.5;
/** A subject with a greater redundancy is the same story, or a detail of it. */
export const MAX_REDUNDANCY = 0.55;
const ENTRIES_PER_CHECKPOINT = 8;

/** Rescales `share` so that `baseRate`, the share that chance would give, becomes 0. */
export function correctForChance(share: number, baseRate: number): number {
  return baseRate >= 1 ? 0 : Math.max(0, (share - baseRate) / (1 - baseRate));
}

/** Returns the fraction of the subject of `matches` that the story of `storyMatches` tells. */
export function* calculateRedundancy(
  corpus: Corpus,
  matches: Matches,
  storyMatches: Matches,
): Task<number> {
  if (storyMatches.size === 0) return 0;
  let sharedCount = 0;
  let sameSentenceCount = 0;
  let sameWordCount = 0;
  yield* visitInBatches(
    matches,
    ([entry, mentions]) => {
      const storyMentions = storyMatches.get(entry);
      if (!storyMentions) return;
      const hasPair = (predicate: typeof areInSameSentence) =>
        mentions.some((mention) => storyMentions.some((other) => predicate(mention, other)));
      sharedCount++;
      if (hasPair(areOverlapping)) sameWordCount++;
      if (hasPair(areInSameSentence)) sameSentenceCount++;
    },
    ENTRIES_PER_CHECKPOINT,
  );
  if (sharedCount === 0) return 0;
  const closeness =
    SEPARATE_SENTENCE_OVERLAP + (1 - SEPARATE_SENTENCE_OVERLAP) * (sameSentenceCount / sharedCount);
  const containment = correctForChance(
    sharedCount / matches.size,
    storyMatches.size / corpus.entries.length,
  );
  return Math.max(sameWordCount / matches.size, containment * closeness);
}
