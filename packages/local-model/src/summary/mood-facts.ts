import type { CalendarDate, ModelEntry } from '@weft/domain';
import { groupBy, mean, meanBy } from 'es-toolkit';

import { getShare } from '../analysis/share';
import type { Task } from '../scheduling/task-runner';

export interface MoodDay {
  date: CalendarDate;
  meanScore: number;
  entryIds: string[];
}

export interface MoodTurn {
  date: CalendarDate;
  beforeMean: number;
  afterMean: number;
  entryIds: string[];
}

export interface MoodFacts {
  /** The days with a recorded mood, ascending by date. */
  days: MoodDay[];
  /** `unknown` when too few days have a mood to characterise the month. */
  level: 'unknown' | 'low' | 'steady' | 'mixed' | 'high';
  turn: MoodTurn | null;
  /** A run of low days between higher ones. */
  dip: { fall: MoodTurn; recovery: MoodTurn } | null;
  /** The days that share the lowest mean, when it is a low mood and other days differ. */
  lowestDays: MoodDay[];
  highestDays: MoodDay[];
}

const MIN_SEGMENT_DAY_COUNT = 3;
const MIN_MEAN_DIFFERENCE = 0.75;
const PERMUTATION_COUNT = 999;
/** The two levels sum to the 5% of months with shuffled moods that may report a shift. */
const TURN_SIGNIFICANCE_LEVEL = 0.04;
const DIP_SIGNIFICANCE_LEVEL = 0.01;
const MIN_DIP_DEPTH = 1;
/** A dip must explain this many times the variance that the best single split explains. */
const MIN_DIP_STATISTIC_RATIO = 1.3;
const PERMUTATIONS_PER_CHECKPOINT = 100;
const TIE_TOLERANCE = 1e-9;
export const MAX_LOW_SCORE = 2.5;
export const MIN_HIGH_SCORE = 3.5;

/** The Park-Miller generator, so that equal moods always give an equal result. */
function createSeededRandom(): () => number {
  let state = 20_260_101;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Returns the split of `scores` with the largest between-segment sum of squares. */
function findBestSplit(scores: readonly number[], meanScore: number) {
  const bestSplit = { index: 0, statistic: 0 };
  let deviationSum = 0;
  for (let index = 1; index <= scores.length - MIN_SEGMENT_DAY_COUNT; index++) {
    deviationSum += (scores[index - 1] ?? 0) - meanScore;
    const statistic = deviationSum ** 2 / (index * (scores.length - index));
    if (index >= MIN_SEGMENT_DAY_COUNT && statistic > bestSplit.statistic) {
      bestSplit.index = index;
      bestSplit.statistic = statistic;
    }
  }
  return bestSplit;
}

/** Returns the inner run of below-mean `scores` with the largest between-segment sum of squares. */
function findBestDip(scores: readonly number[], meanScore: number) {
  let bestDip = { startIndex: 0, endIndex: 0, statistic: 0 };
  const maxEndIndex = scores.length - MIN_SEGMENT_DAY_COUNT;
  for (let startIndex = MIN_SEGMENT_DAY_COUNT; startIndex < maxEndIndex; startIndex++) {
    let deviationSum = 0;
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      deviationSum += (scores[endIndex - 1] ?? 0) - meanScore;
      if (deviationSum >= 0) break;
      const dayCount = endIndex - startIndex;
      const statistic = deviationSum ** 2 / (dayCount * (scores.length - dayCount));
      if (dayCount >= MIN_SEGMENT_DAY_COUNT && statistic > bestDip.statistic)
        bestDip = { startIndex, endIndex, statistic };
    }
  }
  return bestDip;
}

/** A permutation test of the maximum that `findBest` returns, which accounts for its search. */
function* isSignificant(
  scores: readonly number[],
  findBest: (scores: readonly number[], meanScore: number) => { statistic: number },
  significanceLevel: number,
): Task<boolean> {
  const getRandom = createSeededRandom();
  const meanScore = mean(scores);
  const { statistic } = findBest(scores, meanScore);
  const permutation = [...scores];
  let extremeCount = 1;
  for (let count = 0; count < PERMUTATION_COUNT; count++) {
    for (let index = permutation.length - 1; index > 0; index--) {
      const otherIndex = Math.floor(getRandom() * (index + 1));
      const score = permutation[index] ?? 0;
      permutation[index] = permutation[otherIndex] ?? 0;
      permutation[otherIndex] = score;
    }
    if (findBest(permutation, meanScore).statistic >= statistic - TIE_TOLERANCE) extremeCount++;
    if (extremeCount > significanceLevel * (PERMUTATION_COUNT + 1)) return false;
    if (count % PERMUTATIONS_PER_CHECKPOINT === 0) yield;
  }
  return true;
}

/** Returns the change of mean at `days[index]`, or null when either side is empty. */
function createTurn(days: readonly MoodDay[], index: number): MoodTurn | null {
  const turningDay = days[index];
  if (index === 0 || !turningDay) return null;
  return {
    date: turningDay.date,
    beforeMean: meanBy(days.slice(0, index), ({ meanScore }) => meanScore),
    afterMean: meanBy(days.slice(index), ({ meanScore }) => meanScore),
    entryIds: turningDay.entryIds,
  };
}

function* findTurn(days: readonly MoodDay[], scores: readonly number[]): Task<MoodTurn | null> {
  const turn = createTurn(days, findBestSplit(scores, mean(scores)).index);
  if (!turn || Math.abs(turn.afterMean - turn.beforeMean) < MIN_MEAN_DIFFERENCE) return null;
  return (yield* isSignificant(scores, findBestSplit, TURN_SIGNIFICANCE_LEVEL)) ? turn : null;
}

function* findDip(days: readonly MoodDay[], scores: readonly number[]): Task<MoodFacts['dip']> {
  const { startIndex, endIndex, statistic } = findBestDip(scores, mean(scores));
  const fall = createTurn(days.slice(0, endIndex), startIndex);
  const recovery = createTurn(days.slice(startIndex), endIndex - startIndex);
  if (!fall || !recovery || fall.afterMean >= MAX_LOW_SCORE) return null;
  const isDip =
    Math.min(fall.beforeMean, recovery.afterMean) - fall.afterMean >= MIN_DIP_DEPTH &&
    statistic >= findBestSplit(scores, mean(scores)).statistic * MIN_DIP_STATISTIC_RATIO &&
    (yield* isSignificant(scores, findBestDip, DIP_SIGNIFICANCE_LEVEL));
  return isDip ? { fall, recovery } : null;
}

function getLevel(scores: readonly number[]): MoodFacts['level'] {
  if (scores.length < MIN_SEGMENT_DAY_COUNT) return 'unknown';
  const lowShare = getShare(scores, (score) => score < MAX_LOW_SCORE);
  const highShare = getShare(scores, (score) => score >= MIN_HIGH_SCORE);
  if (lowShare >= 0.5 && mean(scores) < 2.75) return 'low';
  if (highShare > 0.5 && lowShare <= 0.2) return 'high';
  return lowShare + highShare < 0.5 || lowShare === 0 || highShare === 0 ? 'steady' : 'mixed';
}

/** Computes the facts from recorded moods only. `entries` are ascending by date. */
export function* computeMoodFacts(
  entries: readonly Pick<ModelEntry, 'id' | 'entryDate' | 'moodScore'>[],
): Task<MoodFacts> {
  const scoredEntries = entries.filter(({ moodScore }) => moodScore !== null);
  const days = Object.entries(groupBy(scoredEntries, ({ entryDate }) => entryDate)).map(
    ([date, dayEntries]) => ({
      date,
      meanScore: meanBy(dayEntries, ({ moodScore }) => moodScore ?? 0),
      entryIds: dayEntries.map(({ id }) => id),
    }),
  );
  const scores = days.map(({ meanScore }) => meanScore);
  const [minScore, maxScore] = [Math.min(...scores), Math.max(...scores)];
  const selectDays = (score: number) =>
    minScore === maxScore ? [] : days.filter(({ meanScore }) => meanScore === score);
  return {
    days,
    level: getLevel(scores),
    turn: yield* findTurn(days, scores),
    dip: yield* findDip(days, scores),
    lowestDays: minScore < MAX_LOW_SCORE ? selectDays(minScore) : [],
    highestDays: maxScore >= MIN_HIGH_SCORE ? selectDays(maxScore) : [],
  };
}
