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
  /** The days that share the lowest mean, when it is a low mood and other days differ. */
  lowestDays: MoodDay[];
  highestDays: MoodDay[];
}

const MIN_SEGMENT_DAY_COUNT = 3;
const MIN_MEAN_DIFFERENCE = 0.75;
const PERMUTATION_COUNT = 999;
const SIGNIFICANCE_LEVEL = 0.04;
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

/** A permutation test of the best split, which accounts for the choice among all splits. */
function* isSignificant(scores: readonly number[], statistic: number): Task<boolean> {
  const getRandom = createSeededRandom();
  const meanScore = mean(scores);
  const permutation = [...scores];
  let extremeCount = 1;
  for (let count = 0; count < PERMUTATION_COUNT; count++) {
    for (let index = permutation.length - 1; index > 0; index--) {
      const otherIndex = Math.floor(getRandom() * (index + 1));
      const score = permutation[index] ?? 0;
      permutation[index] = permutation[otherIndex] ?? 0;
      permutation[otherIndex] = score;
    }
    if (findBestSplit(permutation, meanScore).statistic >= statistic - TIE_TOLERANCE)
      extremeCount++;
    if (extremeCount > SIGNIFICANCE_LEVEL * (PERMUTATION_COUNT + 1)) return false;
    if (count % PERMUTATIONS_PER_CHECKPOINT === 0) yield;
  }
  return true;
}

function* findTurn(days: readonly MoodDay[]): Task<MoodTurn | null> {
  const scores = days.map(({ meanScore }) => meanScore);
  const { index, statistic } = findBestSplit(scores, mean(scores));
  const turningDay = days[index];
  if (index === 0 || !turningDay) return null;
  const beforeMean = mean(scores.slice(0, index));
  const afterMean = mean(scores.slice(index));
  if (Math.abs(afterMean - beforeMean) < MIN_MEAN_DIFFERENCE) return null;
  if (!(yield* isSignificant(scores, statistic))) return null;
  return { date: turningDay.date, beforeMean, afterMean, entryIds: turningDay.entryIds };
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
    turn: yield* findTurn(days),
    lowestDays: minScore < MAX_LOW_SCORE ? selectDays(minScore) : [],
    highestDays: maxScore >= MIN_HIGH_SCORE ? selectDays(maxScore) : [],
  };
}
