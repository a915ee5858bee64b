import { type Task, visitInBatches } from '../../scheduling/task-runner';
import type { Candidate } from '../candidate';
import type { Corpus, CorpusEntry, Mention } from '../corpus';
import { isDistinctiveSubject } from './distinctiveness';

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
/** A wording that this share of all entries repeats is a template. */
const MIN_TEMPLATE_SHARE = 0.5;
const MIN_TEMPLATE_ENTRY_COUNT = 10;

/**
 * In a short journal, a distinctive subject outranks the people and routines that are mentioned
 * more often: it gains this multiple of its score. The limit leaves a long journal to its counts.
 */
const DISTINCTIVE_BONUS_FACTOR = 1.5;
const MAX_DISTINCTIVE_BONUS = 5;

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

/** Returns 0 for a subject that is part of the writer's template. */
function* calculateScore(corpus: Corpus, { matches, weight }: Candidate): Task<number> {
  const wordingCounts = new Map<string, number>();
  let maxWordingCount = 0;
  let totalSalience = 0;
  yield* visitInBatches(matches, ([entry, mentions]) => {
    const wording = mentions[0] ? getWording(mentions[0]) : '';
    const wordingCount = (wordingCounts.get(wording) ?? 0) + 1;
    wordingCounts.set(wording, wordingCount);
    maxWordingCount = Math.max(maxWordingCount, wordingCount);
    totalSalience += calculateSalience(entry, mentions) * wordingCount ** REPEATED_WORDING_EXPONENT;
  });
  const minTemplateCount = Math.max(
    MIN_TEMPLATE_ENTRY_COUNT,
    corpus.entries.length * MIN_TEMPLATE_SHARE,
  );
  return maxWordingCount >= minTemplateCount ? 0 : weight * totalSalience;
}

/** Scores each candidate by its weight and the summed salience of its entries, highest first. */
export function* rankCandidates(
  corpus: Corpus,
  candidates: readonly Candidate[],
): Task<RankedCandidate[]> {
  const rankedCandidates: RankedCandidate[] = [];
  for (const candidate of candidates) {
    const score = yield* calculateScore(corpus, candidate);
    if (score === 0) continue;
    const bonus = isDistinctiveSubject(corpus, candidate)
      ? Math.min(MAX_DISTINCTIVE_BONUS, score * DISTINCTIVE_BONUS_FACTOR)
      : 0;
    rankedCandidates.push({ ...candidate, score: score + bonus });
  }
  return rankedCandidates.sort((first, second) => second.score - first.score);
}
