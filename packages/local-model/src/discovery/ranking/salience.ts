import { type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Candidate } from '../candidate';
import type { CorpusEntry, Mention } from '../corpus';

export interface RankedCandidate extends Candidate {
  score: number;
}

/** The salience of an entry is the sum of these three parts, so at most 1. */
const BASE_SALIENCE = 0.35;
const POSITION_SALIENCE = 0.25;
const COVERAGE_SALIENCE = 0.4;
/** The number of words that one mention accounts for: about one sentence. */
const WORDS_PER_MENTION = 20;
/** This many mentions cover an entry of any length. */
const FULL_MENTION_COUNT = 4;
const CONTEXT_WORD_COUNT = 3;
/** The nth entry that repeats a wording counts n to the power of this. */
const REPEATED_WORDING_EXPONENT = -0.8;

/** Returns how much `entry` is about the subject of `mentions`, in (0, 1]. */
function calculateSalience(entry: CorpusEntry, mentions: readonly Mention[]): number {
  const firstWordIndex = Math.min(...mentions.map((mention) => mention.wordIndex));
  const position = WORDS_PER_MENTION / (WORDS_PER_MENTION + firstWordIndex);
  const density = (mentions.length * WORDS_PER_MENTION) / entry.words.length;
  const repetition = (mentions.length - 1) / (FULL_MENTION_COUNT - 1);
  const coverage = Math.min(1, Math.max(density, repetition));
  return BASE_SALIENCE + POSITION_SALIENCE * position + COVERAGE_SALIENCE * coverage;
}

/** Returns the words around `mention` in its sentence, without numbers. */
function getWording({ entry: { words }, wordIndex }: Mention): string {
  let wording = '';
  for (
    let index = wordIndex - CONTEXT_WORD_COUNT;
    index <= wordIndex + CONTEXT_WORD_COUNT;
    index++
  ) {
    const word = words[index];
    if (word?.separator === '.') {
      if (index > wordIndex) break;
      wording = '';
    }
    if (word && word.tag !== 'number') wording += ` ${word.form}`;
  }
  return wording;
}

function* calculateScore({ matches, weight }: Candidate): Task<number> {
  const wordingCounts = new Map<string, number>();
  let totalSalience = 0;
  yield* visitInBatches(matches, ([entry, mentions]) => {
    const wording = mentions[0] ? getWording(mentions[0]) : '';
    const wordingCount = (wordingCounts.get(wording) ?? 0) + 1;
    wordingCounts.set(wording, wordingCount);
    totalSalience += calculateSalience(entry, mentions) * wordingCount ** REPEATED_WORDING_EXPONENT;
  });
  return weight * totalSalience;
}

/** Scores each candidate by its weight and the summed salience of its entries, highest first. */
export function* rankCandidates(candidates: readonly Candidate[]): Task<RankedCandidate[]> {
  const rankedCandidates: RankedCandidate[] = [];
  for (const candidate of candidates) {
    rankedCandidates.push({ ...candidate, score: yield* calculateScore(candidate) });
  }
  return rankedCandidates.sort((first, second) => second.score - first.score);
}
