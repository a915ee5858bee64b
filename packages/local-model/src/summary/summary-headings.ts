import { addCalendarMonths } from '@weft/domain';

import type { MonthFacts } from './month-facts';
import { MAX_LOW_SCORE, MIN_HIGH_SCORE } from './mood-facts';
import { formatDay, formatMonthName, type VariantSelector } from './wording';

export function writeQuestion(facts: MonthFacts, selectVariant: VariantSelector): string {
  const { tone, mood, moments, insight, fadedTheme, story } = facts;
  const highDay = moments.find(({ kind }) => kind === 'highDay');
  const lastTurn = mood.dip?.recovery ?? mood.turn;
  const monthName = formatMonthName(facts.month);
  const nextName = formatMonthName(addCalendarMonths(facts.month, 1));
  const hasFallen = lastTurn !== null && lastTurn.afterMean < MAX_LOW_SCORE;
  const hasIllness = moments.some(
    ({ passage, moodScore }) => passage?.cue?.kind === 'health' && (moodScore ?? 0) < MAX_LOW_SCORE,
  );
  const hasHardEvent = tone === 'solemn' || (tone === 'restrained' && hasIllness);
  if (mood.level === 'low' || hasFallen || (hasHardEvent && mood.level !== 'high')) {
    return selectVariant(
      'What, or who, helped on the hardest days, even a little?',
      `What would you say to a friend who had lived your ${monthName}?`,
      `What do you need most as ${nextName} begins?`,
      `Who would you like to have near you in ${nextName}?`,
    );
  }
  const generalQuestions = [
    `What do you remember of ${monthName} that you didn’t write down?`,
    `Which day of ${monthName} has stayed with you?`,
    `What from ${monthName} would you like to remember a year from now?`,
    `Who mattered most to you in ${monthName}?`,
    `What surprises you, reading ${monthName} back?`,
  ] as const;
  if (tone === 'solemn') return selectVariant(...generalQuestions);
  if (lastTurn && lastTurn.afterMean > lastTurn.beforeMean) {
    const day = formatDay(lastTurn.date);
    return selectVariant(
      `What, or who, helped as things began to lift around ${day}?`,
      `What do you know now that you didn’t before ${day}?`,
      `What from the days after ${day} would you like to take into ${nextName}?`,
    );
  }
  const specificQuestions = [
    story &&
      `When you think about ${story.theme.phrase} now, what feels different from a month ago?`,
    tone === 'open' &&
      highDay &&
      selectVariant(
        `What was it about ${formatDay(highDay.date)} that you would like more of in ${nextName}?`,
        `What would a day like ${formatDay(highDay.date)} look like in ${nextName}?`,
        `What made ${formatDay(highDay.date)} such a good day?`,
      ),
    insight && `Does what you wrote on ${formatDay(insight.entry.entryDate)} still feel true?`,
    fadedTheme && `Where do things stand with ${fadedTheme.phrase} now?`,
    tone === 'open' &&
      story &&
      `When you next write about ${story.theme.phrase}, what do you hope to be able to say?`,
  ].filter((candidate) => typeof candidate === 'string');
  return selectVariant(selectVariant(...generalQuestions), ...specificQuestions);
}

export function writeQuotationsHeading(
  { tone, mood, story, quotations }: MonthFacts,
  selectVariant: VariantSelector,
): string {
  if (tone !== 'open') return selectVariant('In your own words', 'As you wrote it');
  if (story?.hasImproved) return 'How far you came';
  if (
    mood.level === 'high' &&
    quotations.every(({ entry }) => (entry.moodScore ?? 0) >= MIN_HIGH_SCORE)
  )
    return 'Worth keeping';
  return story ? selectVariant('Along the way', 'As the month went on') : 'In your own words';
}
