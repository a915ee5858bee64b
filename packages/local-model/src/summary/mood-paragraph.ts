import { compact, sortBy, upperFirst } from 'es-toolkit';

import type { NotableDay } from './fact-selection';
import type { MonthFacts } from './month-facts';
import { MAX_LOW_SCORE, MIN_HIGH_SCORE, type MoodTurn } from './mood-facts';
import { formatCount, formatDay, formatQuotation, type VariantSelector } from './wording';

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
export function describeMoodShift(
  { mood, tone }: MonthFacts,
  selectVariant: VariantSelector,
): string {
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
            'More often than not, the mood you recorded was on the higher side.',
            'On most days, your mood held.',
          );
    case 'mixed':
      return selectVariant(
        'Your mood rose and fell without settling in one direction.',
        'Harder days and easier ones came mixed together.',
        'No one mood lasted the month.',
        'Some days were a good deal harder than others.',
        'How you felt changed from one entry to another.',
      );
    case 'steady':
      return selectVariant(
        'Your mood stayed near the middle for much of the month.',
        'Many of the days you recorded were somewhere in between.',
        'Much of the month was neither high nor low.',
      );
  }
}

/** `label` is a noun phrase, such as "one of the hardest days". */
function describeDay(
  { date, passage }: NotableDay,
  label: string,
  isFirst: boolean,
  selectVariant: VariantSelector,
): string {
  const day = formatDay(date);
  // The two days of one paragraph use opposite word orders.
  const orders = [
    `${upperFirst(label)} ${/^an? /.test(label) ? 'came on' : 'was'} ${day}`,
    `${upperFirst(day)} was ${label}`,
  ] as const;
  const statement = isFirst
    ? selectVariant(orders[0], orders[1])
    : selectVariant(orders[1], orders[0]);
  if (!passage) return `${statement}.`;
  if (statement.endsWith(day)) {
    return `${statement}, when ${passage.paraphrase ? `${passage.paraphrase}.` : `you wrote, ${formatQuotation(passage)}`}`;
  }
  return `${statement}: ${passage.paraphrase ? `${passage.paraphrase}.` : formatQuotation(passage)}`;
}

function formatLowLabel(
  { isUnique, meanScore }: NotableDay,
  selectVariant: VariantSelector,
): string {
  if (meanScore >= 2) {
    return isUnique
      ? selectVariant('your lowest day', 'the low point', 'the hardest day')
      : selectVariant('one of the lower days', 'one of the harder days', 'a low day');
  }
  return isUnique
    ? selectVariant('the hardest day', 'your lowest day', 'the heaviest day')
    : selectVariant(
        'one of the hardest days',
        'one of your lowest days',
        'one of the heaviest days',
      );
}

function formatHighLabel(
  { isUnique }: NotableDay,
  isOpen: boolean,
  selectVariant: VariantSelector,
): string {
  if (!isOpen) return selectVariant('a better day', 'a lighter day', 'an easier day');
  return isUnique
    ? selectVariant('your best day', 'the high point', 'the brightest day')
    : selectVariant('one of your best days', 'one of the high points', 'one of the brightest days');
}

/** Returns the sentences about the month's moods and its low and high days, in date order. */
export function describeMoods(facts: MonthFacts, selectVariant: VariantSelector): string[] {
  const { lowDay, highDay, tone, events } = facts;
  const days = compact([
    lowDay && { day: lowDay, label: formatLowLabel(lowDay, selectVariant) },
    highDay && { day: highDay, label: formatHighLabel(highDay, tone === 'open', selectVariant) },
  ]).filter(
    ({ day }) =>
      day.passage || day.isUnique || !events.some(({ entry }) => entry.entryDate === day.date),
  );
  return [
    describeMoodShift(facts, selectVariant),
    ...sortBy(days, [({ day }) => day.date]).map(({ day, label }, index) =>
      describeDay(day, label, index === 0, selectVariant),
    ),
  ];
}
