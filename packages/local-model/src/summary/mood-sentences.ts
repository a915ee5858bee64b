import { maxBy, mean, minBy, partition } from 'es-toolkit';

import type { MonthFacts } from './month-facts';
import { MAX_LOW_SCORE, MIN_HIGH_SCORE, type MoodFacts, type MoodTurn } from './mood-facts';
import { listRecurringThemes } from './theme-paragraph';
import { formatCount, formatDay, type VariantSelector } from './wording';

const MIN_THEME_SCORE_COUNT = 3;
const MIN_THEME_MOOD_DIFFERENCE = 0.8;
/** One kind of day outnumbers the other from this ratio. */
const MIN_DAY_COUNT_RATIO = 1.5;

function describeDip(
  { fall, recovery }: NonNullable<MoodFacts['dip']>,
  isOpen: boolean,
  selectVariant: VariantSelector,
): string {
  const [fallDay, recoveryDay] = [formatDay(fall.date), formatDay(recovery.date)];
  const start = isOpen && fall.beforeMean >= MIN_HIGH_SCORE ? 'well' : 'steadily enough';
  return selectVariant(
    `The month began ${start}, turned hard around ${fallDay}, and eased again from about ${recoveryDay}.`,
    `After starting ${start}, you went through a low stretch from about ${fallDay}, and came up again around ${recoveryDay}.`,
    `Things were going ${start} until around ${fallDay}, when your mood fell; from about ${recoveryDay} it was lifting again.`,
  );
}

function describeMixedMoods({ mood, tone }: MonthFacts, selectVariant: VariantSelector): string {
  const lowCount = mood.days.filter(({ meanScore }) => meanScore < MAX_LOW_SCORE).length;
  const highCount = mood.days.filter(({ meanScore }) => meanScore >= MIN_HIGH_SCORE).length;
  const adjective = tone === 'open' ? 'good' : 'lighter';
  if (highCount >= lowCount * MIN_DAY_COUNT_RATIO) {
    return selectVariant(
      `Some days were hard, but more of them were ${adjective}.`,
      `Your mood dipped at times, though the ${adjective} days outnumbered the hard ones.`,
    );
  }
  if (lowCount >= highCount * MIN_DAY_COUNT_RATIO) {
    return selectVariant(
      'There was some relief, but the hard days came more often.',
      'You had more hard days than easy ones.',
    );
  }
  return selectVariant(
    `It was an up-and-down month, with about as many ${adjective} days as hard ones.`,
    `Hard days and ${adjective} ones came in roughly equal measure.`,
  );
}

function describeTurn(
  { date, beforeMean, afterMean }: MoodTurn,
  isOpen: boolean,
  selectVariant: VariantSelector,
): string {
  const day = formatDay(date);
  if (afterMean < beforeMean) {
    return afterMean < MAX_LOW_SCORE
      ? selectVariant(
          `From around ${day}, the days got harder.`,
          `Your mood dropped around ${day}, and the rest of the month was heavier.`,
          `The month grew heavier from about ${day}.`,
        )
      : selectVariant(
          `Your mood was higher early on, and settled lower from around ${day}.`,
          `From about ${day}, your mood came down from where it had started.`,
        );
  }
  if (!isOpen || afterMean < MIN_HIGH_SCORE) {
    return selectVariant(
      `From around ${day}, the days were easier than they had been.`,
      `Your mood was lower early on, and lifted from about ${day}.`,
      `The earlier days were the harder ones; from around ${day}, things eased.`,
    );
  }
  return beforeMean < MAX_LOW_SCORE
    ? selectVariant(
        `It was a hard start, but around ${day} your mood began to lift.`,
        `You began the month low, and from about ${day} the days were brighter.`,
        `Something turned around ${day}: the heavy days gave way to better ones.`,
        `The early days were heavy going, but from ${day} you were mostly in better spirits.`,
      )
    : selectVariant(
        `From around ${day}, your mood rose.`,
        `The month got better as it went, most clearly from about ${day}.`,
        `Your spirits picked up around ${day}.`,
      );
}

/** Returns one sentence about the recorded moods of the whole month. */
export function describeMoodShift(facts: MonthFacts, selectVariant: VariantSelector): string {
  const { mood, tone } = facts;
  if (mood.dip) return describeDip(mood.dip, tone === 'open', selectVariant);
  if (mood.turn) return describeTurn(mood.turn, tone === 'open', selectVariant);
  switch (mood.level) {
    case 'unknown':
      return mood.days.length === 0
        ? 'You didn’t record any moods this month.'
        : `You recorded a mood on ${formatCount(mood.days.length, 'day')}, too few to show a pattern.`;
    case 'low':
      return selectVariant(
        'Many of these days were hard ones.',
        'It was a heavy month, by your own account.',
        'Your mood was low for much of the month.',
        'This was not an easy month.',
      );
    case 'high':
      return tone === 'open'
        ? selectVariant(
            'Most of the days you recorded were good ones.',
            'You were in good spirits more often than not.',
            'On the whole, the month treated you kindly.',
            'The good days outnumbered the rest.',
            'By your own account, it was mostly a good month.',
          )
        : selectVariant(
            'Your mood held up on most of the days you recorded.',
            'Through it all, your spirits mostly held.',
          );
    case 'mixed':
      return describeMixedMoods(facts, selectVariant);
    case 'steady':
      return selectVariant(
        'Your mood stayed near the middle for much of the month.',
        'For much of the month, you were on a fairly even keel.',
      );
  }
}

/** Names the themes whose entries have clearly higher or lower moods than the others, if any. */
export function describeThemeMoods(
  facts: MonthFacts,
  selectVariant: VariantSelector,
): string | null {
  const contrasts = listRecurringThemes(facts).flatMap(({ phrase, entryIds }) => {
    const [scores = [], otherScores = []] = partition(facts.entries, ({ id }) =>
      entryIds.includes(id),
    ).map((entries) => entries.flatMap(({ moodScore }) => moodScore ?? []));
    if (Math.min(scores.length, otherScores.length) < MIN_THEME_SCORE_COUNT) return [];
    const difference = mean(scores) - mean(otherScores);
    return Math.abs(difference) < MIN_THEME_MOOD_DIFFERENCE
      ? []
      : { phrase, difference, meanScore: mean(scores) };
  });
  const highPhrase = maxBy(
    contrasts.filter(({ difference, meanScore }) => difference > 0 && meanScore >= MIN_HIGH_SCORE),
    ({ difference }) => difference,
  )?.phrase;
  const lowPhrase = minBy(
    contrasts.filter(({ difference, meanScore }) => difference < 0 && meanScore < MAX_LOW_SCORE),
    ({ difference }) => difference,
  )?.phrase;
  if (highPhrase && lowPhrase)
    return `You tended to feel lower on the days you wrote about ${lowPhrase}, and better when it was ${highPhrase}.`;
  const phrase = highPhrase ?? lowPhrase;
  if (!phrase) return null;
  return selectVariant(
    `The days you wrote about ${phrase} were among your ${highPhrase ? 'better' : 'harder'} ones.`,
    `You tended to feel ${highPhrase ? 'better' : 'lower'} on the days you wrote about ${phrase}.`,
  );
}
